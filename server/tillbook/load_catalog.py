"""Load the barcode catalogue at DATABASE_URL from a CSV file, completely or not at all.

Columns: barcode, name, and optionally price, currency and image (a path relative to the file).
"""

import argparse
import os
import sys
from pathlib import Path

from tillbook.catalog.loading import load_catalog
from tillbook.catalog.rows import CatalogFileError
from tillbook.database import create_database_engine, create_session_factory


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m tillbook.load_catalog", description=__doc__)
    parser.add_argument("csv_path", type=Path)
    parser.add_argument("--encoding", default="utf-8-sig", help="default: UTF-8")
    arguments = parser.parse_args()
    database_url = os.environ.get("DATABASE_URL") or sys.exit("DATABASE_URL is required.")

    try:
        with create_session_factory(create_database_engine(database_url)).begin() as session:
            row_count = load_catalog(session, arguments.csv_path, arguments.encoding)
    except (CatalogFileError, OSError, LookupError) as error:
        sys.exit(f"Nothing was loaded: {error}")
    print(f"Loaded {row_count} rows.")


if __name__ == "__main__":
    main()
