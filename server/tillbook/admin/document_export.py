import csv
import io
import re
from collections.abc import AsyncIterator, Iterable
from decimal import Decimal
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from tillbook.admin.document_list import (
    DocumentParameters,
    DocumentSummary,
    load_document_page,
    load_summaries,
)
from tillbook.admin.paging import Page
from tillbook.admin.prices import to_decimal
from tillbook.admin.times import format_utc_time
from tillbook.dependencies import AppContext
from tillbook.web.localizer import Localizer

BATCH_SIZE = 250
COLUMN_NAMES = (
    "number",
    "type",
    "status",
    "date",
    "contact",
    "store",
    "category",
    "subtotal",
    "discount",
    "tax",
    "total",
    "paid",
    "author",
    "recordedUtc",
    "note",
)
# Where Excel's list separator is a semicolon, it ignores our quotes, and starts a cell after each
# semicolon and line break in the text.
FORMULA_START_PATTERN = re.compile(r"""(?:^|(?<=[;\r\n]))(?=[ "]*[=+\-@\t])|^(?=\r)""")
# Without it, Excel reads UTF-8 as the system code page.
BYTE_ORDER_MARK = "\ufeff"

# A string is text, a Decimal is a spreadsheet number, and None is a blank cell.
Cell = str | Decimal | None


async def stream_csv(
    context: AppContext, shop_id: UUID, parameters: DocumentParameters, localizer: Localizer
) -> AsyncIterator[str]:
    """Each batch has its own short transaction, so a slow download holds no connection."""

    def format_batch(after_id: str | None) -> tuple[Page, str]:
        batch_parameters = parameters.model_copy(update={"after": after_id, "before": None})
        with context.session_factory() as session:
            page = load_document_page(session, shop_id, batch_parameters, BATCH_SIZE)
            summaries = load_summaries(session, shop_id, page.ids)
        return page, format_rows(build_row(summary, localizer) for summary in summaries)

    headings = [localizer.translate(f"columns.{name}") for name in COLUMN_NAMES]
    yield BYTE_ORDER_MARK + format_rows([headings])
    after_id = None
    while True:
        async with context.connection_semaphore:
            page, text = await run_in_threadpool(format_batch, after_id)
        yield text
        if not page.has_next:
            return
        after_id = page.ids[-1]


def build_row(summary: DocumentSummary, localizer: Localizer) -> list[Cell]:
    document = summary.document
    amounts = (document.subtotal, document.discount, document.tax, document.total, document.paid)
    return [
        document.number,
        localizer.translate(f"types.{document.type}"),
        localizer.translate(f"statuses.{summary.status}"),
        document.business_date,
        summary.contact_name,
        summary.store_name,
        document.category,
        *(to_decimal(amount) if summary.has_amounts else None for amount in amounts),
        document.created_by_name,
        format_utc_time(document.created_at),
        document.note,
    ]


def format_rows(rows: Iterable[Iterable[Cell]]) -> str:
    """Text is always quoted, and amounts never are."""
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_formula(cell) for cell in row] for row in rows)
    return buffer.getvalue()


def escape_formula(cell: Cell) -> Cell:
    """Text that a spreadsheet would evaluate gets an apostrophe before it. Numbers never do."""
    return FORMULA_START_PATTERN.sub("'", cell) if isinstance(cell, str) else cell
