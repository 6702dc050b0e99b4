"""Streams the operator's CSV file into the catalogue. Memory does not grow with the file."""

import csv
import itertools
from collections.abc import Iterable, Iterator
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.catalog.models import CatalogProduct
from tillbook.catalog.rows import CatalogFileError, parse_row

REQUIRED_COLUMNS = ("barcode", "name")
OPTIONAL_COLUMNS = ("price", "currency", "image")
DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
BATCH_SIZE = 1000


def load_catalog(session: Session, csv_path: Path, encoding: str = "utf-8-sig") -> int:
    """Add or replace the file's products, and return its row count. A later row wins."""
    statement = insert(CatalogProduct)
    upsert = statement.on_conflict_do_update(
        index_elements=[CatalogProduct.barcode_key], set_=dict(statement.excluded)
    )
    row_count = 0
    with csv_path.open(encoding=encoding, newline="") as lines:
        products = read_products(lines, image_directory=csv_path.parent)
        try:
            while batch := list(itertools.islice(products, BATCH_SIZE)):
                unique_products = {product["barcode_key"]: product for product in batch}
                session.connection().execute(upsert, list(unique_products.values()))
                row_count += len(batch)
        except UnicodeError:
            raise CatalogFileError(f"the file is not {encoding}; pass --encoding") from None
    return row_count


def read_products(lines: Iterator[str], image_directory: Path) -> Iterator[dict[str, object]]:
    header_line_number, delimiter, columns = read_header(lines)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row in reader:
            cells = [cell.strip() for cell in row]
            if not any(cells) or normalize_columns(cells) == columns:
                continue
            if any(cells[len(columns) :]):
                raise CatalogFileError(f"a cell that contains {delimiter!r} must be in quotes")
            padded_cells = itertools.chain(cells, itertools.repeat(""))
            yield parse_row(dict(zip(columns, padded_cells, strict=False)), image_directory)
    except (CatalogFileError, csv.Error) as error:
        raise CatalogFileError(f"line {header_line_number + reader.line_num}: {error}") from None


def read_header(lines: Iterator[str]) -> tuple[int, str, list[str]]:
    """Skip any title lines, and return the header's line number, delimiter and column names."""
    for line_number, line in enumerate(itertools.islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            columns = normalize_columns(cells)
            if set(REQUIRED_COLUMNS) <= set(columns):
                check_unique_columns(columns)
                return line_number, delimiter, columns
    raise CatalogFileError("the file needs a header row with the columns barcode and name")


def normalize_columns(cells: Iterable[str]) -> list[str]:
    return [cell.strip().lower() for cell in cells]


def check_unique_columns(columns: list[str]) -> None:
    for column in REQUIRED_COLUMNS + OPTIONAL_COLUMNS:
        if columns.count(column) > 1:
            raise CatalogFileError(f"the header has more than one {column} column")
