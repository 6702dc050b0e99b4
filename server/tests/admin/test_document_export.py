import csv
import io

import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.ledger_factories import build_document, build_document_change, build_money_document
from tests.admin.support import push_accepted, push_customer, push_document, push_event

PATH = "/admin/documents.csv"


def export_rows(browser: Browser, **filters: str) -> list[dict[str, str]]:
    text = browser.open(PATH, **filters).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_file_has_a_byte_order_mark_and_a_row_per_document(
    browser: Browser, paid_owner: ApiClient
) -> None:
    push_document(paid_owner, partyId=push_customer(paid_owner, "Riverside Café"))

    heading, row = browser.open(PATH).content.decode().splitlines()

    assert heading.startswith('\ufeff"Number","Type","Status","Date","Name"')
    assert row == (
        '"SO-1","Sale","Posted","2025-03-14","Riverside Café","","",'
        '30.00,0.00,0.00,30.00,30.00,"Maya","2025-03-14T11:00:00Z",""'
    )


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@A1", "\t=1", " =1", "=1\n1"])
def test_formula_stays_text(browser: Browser, paid_owner: ApiClient, note: str) -> None:
    push_document(paid_owner, note=note)

    assert export_rows(browser)[0]["Note"] == f"'{note}"


@pytest.mark.parametrize(
    ("note", "expected"),
    [("a;=1", "a;'=1"), ("a\n=1", "a\n'=1"), ("\r=1", "'\r'=1"), ("a; b-c", "a; b-c")],
)
def test_formula_stays_text_where_a_semicolon_separates_cells(
    browser: Browser, paid_owner: ApiClient, note: str, expected: str
) -> None:
    push_document(paid_owner, note=note)

    assert export_rows(browser)[0]["Note"] == expected


def test_quotes_and_line_breaks_stay_in_their_cell(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner, note='2" nails,\nboxed')

    assert [row["Note"] for row in export_rows(browser)] == ['2" nails,\nboxed']


def test_negative_amount_stays_a_number(browser: Browser, paid_owner: ApiClient) -> None:
    push_accepted(paid_owner, build_document_change(build_money_document("cashCount", -250)))

    assert export_rows(browser)[0]["Total"] == "-2.50"


def test_return_of_a_void_sale_is_marked(browser: Browser, paid_owner: ApiClient) -> None:
    sale_id = push_document(paid_owner)
    push_document(paid_owner, "SR-1", type="saleReturn", referenceDocumentId=sale_id)
    push_event(paid_owner, sale_id)

    assert [row["Status"] for row in export_rows(browser, type="saleReturn")] == ["Original void"]


def test_export_spans_batches(browser: Browser, paid_owner: ApiClient) -> None:
    documents = [build_document(number=str(index), ledgerTime=index) for index in range(500)]
    push_accepted(paid_owner, *map(build_document_change, documents))

    assert [int(row["Number"]) for row in export_rows(browser)] == list(range(499, -1, -1))


def test_another_shops_documents_are_not_exported(browser: Browser, other_owner: ApiClient) -> None:
    push_document(other_owner)

    assert export_rows(browser) == []
