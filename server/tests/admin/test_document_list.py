import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.ledger_factories import build_document, build_document_change
from tests.admin.support import (
    find_link,
    follow_link,
    get_main_text,
    list_numbers,
    push_accepted,
    push_customer,
    push_document,
    push_event,
    push_record,
)
from tillbook.schemas import MAX_SAFE_INTEGER

PATH = "/admin/documents"


def push_simultaneous_sales(owner: ApiClient, count: int) -> None:
    documents = [build_document(number=f"SO-{index}") for index in range(count)]
    push_accepted(owner, *map(build_document_change, documents))


def test_new_shop_shows_the_empty_state(browser: Browser) -> None:
    assert "No documents yet" in get_main_text(browser.open(PATH))


def test_latest_business_date_comes_first(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner, "MORNING", ledgerTime=1)
    push_document(paid_owner, "EVENING", ledgerTime=2)
    push_document(paid_owner, "BACKDATED", ledgerTime=3, businessDate="2025-03-01")

    assert list_numbers(browser.open(PATH)) == ["EVENING", "MORNING", "BACKDATED"]


def test_another_shops_documents_are_not_listed(browser: Browser, other_owner: ApiClient) -> None:
    push_document(other_owner)

    assert list_numbers(browser.open(PATH)) == []


def test_blank_filters_select_everything(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner)

    page = browser.open(PATH, query="", type="", status="", store="", start="", end="")

    assert list_numbers(page) == ["SO-1"]


def test_type_filter(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner)
    push_document(paid_owner, "PO-1", type="purchase")

    assert list_numbers(browser.open(PATH, type="purchase")) == ["PO-1"]


def test_date_filter_includes_both_ends(browser: Browser, paid_owner: ApiClient) -> None:
    for day in "1234":
        push_document(paid_owner, f"SO-{day}", businessDate=f"2025-03-0{day}")

    page = browser.open(PATH, start="2025-03-02", end="2025-03-03")

    assert list_numbers(page) == ["SO-3", "SO-2"]


def test_store_filter(browser: Browser, paid_owner: ApiClient) -> None:
    store_id = push_record(paid_owner, "stores", {"name": "Stall", "isDefault": False})
    push_document(paid_owner)
    push_document(paid_owner, "STALL", storeId=store_id)

    assert list_numbers(browser.open(PATH, store=store_id)) == ["STALL"]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("posted", {"SALE", "RETURN", "RECEIPT-OF-VOID"}),
        ("void", {"VOID", "RETURN-OF-VOID"}),
        ("cancelled", {"CANCELLED"}),
    ],
)
def test_status_filter(
    browser: Browser, paid_owner: ApiClient, status: str, expected: set[str]
) -> None:
    sale_id, void_id = push_document(paid_owner, "SALE"), push_document(paid_owner, "VOID")
    push_document(paid_owner, "RETURN", type="saleReturn", referenceDocumentId=sale_id)
    push_document(paid_owner, "RETURN-OF-VOID", type="saleReturn", referenceDocumentId=void_id)
    receipt_fields = {"type": "receipt", "lines": [], "referenceDocumentId": void_id}
    push_document(paid_owner, "RECEIPT-OF-VOID", **receipt_fields)
    push_event(paid_owner, void_id)
    push_event(paid_owner, push_document(paid_owner, "CANCELLED", type="order"), "cancel")

    assert set(list_numbers(browser.open(PATH, status=status))) == expected


def test_another_shops_void_has_no_effect(
    browser: Browser, paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    push_event(other_owner, push_document(paid_owner))

    assert list_numbers(browser.open(PATH, status="posted")) == ["SO-1"]
    assert list_numbers(browser.open(PATH, status="void")) == []


@pytest.mark.parametrize("query", ["so-7", "CAFE river", "door", "café 50%", "%"])
def test_search_matches_number_name_and_note(
    browser: Browser, paid_owner: ApiClient, query: str
) -> None:
    party_id = push_customer(paid_owner, "Riverside Café")
    push_document(paid_owner, "SO-7", partyId=party_id, note="50% at the door")
    push_document(paid_owner, "SO-8")

    assert list_numbers(browser.open(PATH, query=query)) == ["SO-7"]


def test_search_matches_a_member(browser: Browser, paid_owner: ApiClient) -> None:
    card = {"cardNumber": "000128", "phone": None, "partyId": None, "discountRate": 9000}
    member_id = push_record(paid_owner, "members", card | {"name": "Maria", "isArchived": False})
    push_document(paid_owner, "SO-7", memberId=member_id)
    push_document(paid_owner, "SO-8")

    assert list_numbers(browser.open(PATH, query="maria")) == ["SO-7"]


def test_search_without_a_match_says_so(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner)

    assert "No documents match" in get_main_text(browser.open(PATH, query="zebra"))


def test_pages_list_each_document_once(browser: Browser, paid_owner: ApiClient) -> None:
    push_simultaneous_sales(paid_owner, 101)

    pages = [browser.open(PATH)]
    while find_link(pages[-1], "next-page"):
        pages.append(follow_link(browser, pages[-1], "next-page"))

    assert [len(list_numbers(page)) for page in pages] == [50, 50, 1]
    assert len({number for page in pages for number in list_numbers(page)}) == 101


def test_previous_link_returns_to_the_same_page(browser: Browser, paid_owner: ApiClient) -> None:
    push_simultaneous_sales(paid_owner, 101)
    second_page = follow_link(browser, browser.open(PATH), "next-page")
    third_page = follow_link(browser, second_page, "next-page")

    previous_page = follow_link(browser, third_page, "previous-page")

    assert list_numbers(previous_page) == list_numbers(second_page)
    assert find_link(follow_link(browser, previous_page, "previous-page"), "previous-page") is None


def test_next_link_keeps_the_filters(browser: Browser, paid_owner: ApiClient) -> None:
    push_simultaneous_sales(paid_owner, 51)
    push_document(paid_owner, "PO-1", type="purchase", businessDate="2025-01-01")

    page = follow_link(browser, browser.open(PATH, type="sale"), "next-page")

    assert len(list_numbers(page)) == 1


def test_device_clock_past_the_year_9999_is_listed(browser: Browser, paid_owner: ApiClient) -> None:
    push_document(paid_owner, createdAt=MAX_SAFE_INTEGER)

    assert list_numbers(browser.open(PATH)) == ["SO-1"]


@pytest.mark.parametrize("query", [{"type": "x"}, {"start": "x"}, {"after": "x"}, {"query": "\0"}])
def test_malformed_filter_is_refused(browser: Browser, query: dict[str, str]) -> None:
    assert browser.open(PATH, **query).status_code == 422
