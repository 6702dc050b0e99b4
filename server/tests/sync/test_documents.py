import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import (
    Json,
    build_correction_change,
    build_document,
    build_document_change,
    build_event,
    build_event_change,
    build_line,
    build_money_document,
    build_payments,
    create_id,
)
from tests.sync.outcomes import push_outcomes

TAXED_LINE = build_line(discountShare=300, taxRate=2000, taxAmount=540)
TAXED_AMOUNTS: Json = {
    "lines": [TAXED_LINE],
    "discount": 300,
    "tax": 540,
    "paid": 0,
    "payments": [],
}

VALID_DOCUMENTS = {
    "exclusive tax": build_document(total=3240, **TAXED_AMOUNTS),
    "inclusive tax": build_document(total=2700, isTaxInclusive=True, **TAXED_AMOUNTS),
    "part payment": build_document(paid=1000, payments=build_payments(1000)),
    "return of a fraction": build_document(type="saleReturn", lines=[build_line(unitPrice=1)]),
    "receipt": build_money_document("receipt"),
    "cash shortage": build_money_document("cashCount", -250),
    "date before 1970": build_document(businessDate="1969-12-30", ledgerTime=-86_400_001),
    "2,000 lines": build_document(2000),
    "special characters": build_document(note='\\N\t"quoted"\r\n\\.\n螺栓 🔩 '),
}
MISMATCHED_DOCUMENTS = {
    "subtotal": build_document(lines=[build_line(lineTotal=2999)]),
    "discount": build_document(lines=[build_line(discountShare=1)]),
    "tax": build_document(lines=[build_line(taxAmount=1)]),
    "total": build_document(total=3001),
    "paid": build_document(paid=2999),
    "overpayment": build_document(paid=3001, payments=build_payments(3001)),
    "negative payment": build_document(payments=build_payments(3001) + build_payments(-1)),
    "sale without lines": build_document(0),
    "receipt with lines": build_document(type="receipt"),
    "negative expense": build_money_document("expense", -1),
    "unpaid receipt": build_money_document("receipt") | {"paid": 1, "payments": build_payments(1)},
}
MALFORMED_DOCUMENTS = {
    "fractional amount": build_document(total=3000.5),
    "amount as text": build_document(total="3000"),
    "amount above the limit": build_document(cashAmount=10**12),
    "2,001 lines": build_document(2001),
    "impossible date": build_document(businessDate="2025-02-30"),
    "unknown type": build_document(type="gift"),
    "unknown field": build_document(colour="red"),
}


@pytest.mark.parametrize("document", VALID_DOCUMENTS.values(), ids=VALID_DOCUMENTS)
def test_document_is_pulled_exactly_as_pushed(paid_owner: ApiClient, document: Json) -> None:
    assert push_outcomes(paid_owner, build_document_change(document)) == ["accepted"]
    assert paid_owner.pull()["documents"] == [document]


@pytest.mark.parametrize("document", MISMATCHED_DOCUMENTS.values(), ids=MISMATCHED_DOCUMENTS)
def test_amounts_that_do_not_add_up_are_rejected(paid_owner: ApiClient, document: Json) -> None:
    assert push_outcomes(paid_owner, build_document_change(document)) == ["amounts_mismatch"]


@pytest.mark.parametrize("document", MALFORMED_DOCUMENTS.values(), ids=MALFORMED_DOCUMENTS)
def test_malformed_document_is_rejected(paid_owner: ApiClient, document: Json) -> None:
    assert push_outcomes(paid_owner, build_document_change(document)) == ["invalid_change"]


@pytest.mark.parametrize("invalid_change", [None, 7, {}, {"id": create_id(), "kind": "other"}])
def test_invalid_change_does_not_block_the_others(
    paid_owner: ApiClient, invalid_change: object
) -> None:
    outcomes = push_outcomes(
        paid_owner, build_document_change(), invalid_change, build_document_change()
    )

    assert outcomes == ["accepted", "invalid_change", "accepted"]


def test_rejection_names_the_change_and_the_field(paid_owner: ApiClient) -> None:
    change = build_document_change(build_document(note=7))

    (result,) = paid_owner.push(change)["results"]

    assert result["id"] == change["id"]
    assert result["message"] == "document.document.note: Input should be a valid string"


def test_repeated_push_changes_nothing(paid_owner: ApiClient) -> None:
    changes = [
        build_document_change(),
        build_event_change(build_event(create_id())),
        build_correction_change(create_id()),
    ]
    paid_owner.push(*changes)

    assert push_outcomes(paid_owner, *changes) == ["duplicate", "duplicate", "duplicate"]
    assert paid_owner.pull()["latestCursor"] == 4


def test_document_repeated_within_a_push_is_stored_once(paid_owner: ApiClient) -> None:
    change = build_document_change()

    assert push_outcomes(paid_owner, change, change) == ["accepted", "duplicate"]


def test_document_is_never_overwritten(paid_owner: ApiClient) -> None:
    document = build_document()
    paid_owner.push(build_document_change(document))

    paid_owner.push(build_document_change(document | {"note": "Edited"}))

    assert paid_owner.pull()["documents"] == [document]


def test_void_can_arrive_before_its_document(paid_owner: ApiClient) -> None:
    event = build_event(create_id())

    paid_owner.push(build_event_change(event))

    assert paid_owner.pull()["events"] == [event]


def test_rejected_correction_stores_neither_half(paid_owner: ApiClient) -> None:
    change = build_correction_change(create_id(), total=1)

    assert push_outcomes(paid_owner, change) == ["amounts_mismatch"]
    assert paid_owner.pull()["latestCursor"] == 0


def test_correction_must_void_the_document_that_it_replaces(paid_owner: ApiClient) -> None:
    change = build_correction_change(create_id()) | {"event": build_event(create_id())}

    assert push_outcomes(paid_owner, change) == ["invalid_change"]


def test_another_shop_cannot_block_overwrite_or_read_an_id(
    paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    other_change = build_correction_change(create_id())
    change = other_change | {"document": other_change["document"] | {"note": "Mine"}}
    other_owner.push(other_change)

    assert push_outcomes(paid_owner, change) == ["accepted"]
    assert paid_owner.pull()["documents"] == [change["document"]]
    assert other_owner.pull()["documents"] == [other_change["document"]]
    assert len(other_owner.pull()["events"]) == 1
