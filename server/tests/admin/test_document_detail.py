from typing import get_args

import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.ledger_factories import build_correction_change, build_line, create_id
from tests.admin.support import (
    ESCAPED_MARKUP,
    MARKUP,
    get_main_text,
    push_accepted,
    push_customer,
    push_document,
    push_event,
)
from tillbook.sync.amounts import MONEY_DOCUMENT_TYPES
from tillbook.sync.document_schemas import DocumentType


def read_document(browser: Browser, document_id: str) -> str:
    return get_main_text(browser.open(f"/admin/documents/{document_id}"))


def test_amounts_are_the_stored_ones(browser: Browser, paid_owner: ApiClient) -> None:
    # The line's total is not its quantity times its price, as on a return.
    lines = [build_line(unitPrice=1999, discountShare=500, taxAmount=250)]
    amounts = {"discount": 500, "tax": 250, "total": 2750, "paid": 0, "payments": []}

    text = read_document(browser, push_document(paid_owner, "SO-1", lines=lines, **amounts))

    assert "Hex bolt M8 2 boxes $19.99 $30.00" in text
    assert "Subtotal $30.00 Discount -$5.00 Tax $2.50 Total $27.50 Paid at the time $0.00" in text


@pytest.mark.parametrize("document_type", get_args(DocumentType))
def test_every_type_has_a_page(browser: Browser, paid_owner: ApiClient, document_type: str) -> None:
    lines = [] if document_type in MONEY_DOCUMENT_TYPES else [build_line()]
    document_id = push_document(paid_owner, type=document_type, lines=lines)

    assert "Made by Maya" in read_document(browser, document_id)


def test_void_shows_who_when_and_why(browser: Browser, paid_owner: ApiClient) -> None:
    document_id = push_document(paid_owner)
    push_event(paid_owner, document_id, createdByName="Sam", reason="Rung up twice")

    text = read_document(browser, document_id)

    assert "Voided by Sam · 2025-03-14 11:00 UTC Reason: Rung up twice" in text


def test_return_shows_the_void_of_its_original(browser: Browser, paid_owner: ApiClient) -> None:
    sale_id = push_document(paid_owner)
    return_id = push_document(paid_owner, "SR-1", type="saleReturn", referenceDocumentId=sale_id)
    push_event(paid_owner, sale_id, createdByName="Sam")

    text = read_document(browser, return_id)

    assert "Its original was voided by Sam" in text
    assert "Posted" not in text


def test_corrected_document_links_to_its_replacement(
    browser: Browser, paid_owner: ApiClient
) -> None:
    original_id = push_document(paid_owner)
    push_accepted(paid_owner, build_correction_change(original_id, number="SO-2"))

    assert "SO-2 Replaces this one" in read_document(browser, original_id)


def test_return_is_shown_before_its_original_arrives(
    browser: Browser, paid_owner: ApiClient
) -> None:
    missing_ids = {"referenceDocumentId": create_id(), "partyId": create_id()}
    return_id = push_document(paid_owner, "SR-1", type="saleReturn", **missing_ids)

    assert "SR-1 Sale return" in read_document(browser, return_id)


def test_another_shops_document_is_not_found(browser: Browser, other_owner: ApiClient) -> None:
    assert browser.open(f"/admin/documents/{push_document(other_owner)}").status_code == 404


def test_malformed_id_is_not_found(browser: Browser) -> None:
    assert browser.open("/admin/documents/SO-1").status_code == 404


@pytest.mark.parametrize("path", ["/admin/documents", "/admin/documents/{document_id}"])
def test_markup_stays_text(browser: Browser, paid_owner: ApiClient, path: str) -> None:
    texts = dict.fromkeys(("note", "category", "createdByName"), MARKUP)
    party_id = push_customer(paid_owner, MARKUP)
    lines = [build_line(name=MARKUP, unit=MARKUP)]
    document_id = push_document(paid_owner, MARKUP, partyId=party_id, lines=lines, **texts)
    push_event(paid_owner, document_id, createdByName=MARKUP, reason=MARKUP)

    page = browser.open(path.format(document_id=document_id), query=MARKUP)

    assert ESCAPED_MARKUP in page.text
    assert "<img src=x" not in page.text
