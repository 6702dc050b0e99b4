import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import (
    Json,
    build_correction_change,
    build_document,
    build_document_change,
    build_event,
    build_event_change,
    build_money_document,
    build_product_fields,
    build_record_change,
    create_id,
)
from tests.support.server import Server
from tests.sync.outcomes import push_outcomes
from tillbook.sync.record_schemas import CASH_ACCOUNT_ID, DEFAULT_STORE_ID

ALL_PERMISSIONS = {"reports", "funds", "settings", "void"}
PRODUCT_ID = create_id()
OTHER_STORE_ID = create_id()
ACCOUNT_FIELDS = {
    "name": "Bank",
    "kind": "bank",
    "openingBalance": 50_000,
    "isArchived": False,
    "isDeleted": False,
}
PARTY_ID = create_id()
PARTY_FIELDS: Json = {
    "kind": "customer",
    "name": "Oak Builders",
    "phone": None,
    "address": None,
    "priceLevelId": None,
    "openingBalance": 0,
    "openingDate": "2025-03-14",
    "creditLimit": None,
    "isArchived": False,
    "isDeleted": False,
}
LEVEL_FIELDS = {"name": "VIP", "partyId": None, "isDeleted": False}

RESTRICTED_CHANGES = {
    "expense": ("funds", build_document_change(build_money_document("expense"))),
    "income": ("funds", build_document_change(build_money_document("income"))),
    "transfer": ("funds", build_document_change(build_money_document("transfer"))),
    "cash count": ("funds", build_document_change(build_money_document("cashCount"))),
    "fund account": ("funds", build_record_change("fundAccounts", create_id(), ACCOUNT_FIELDS)),
    "void": ("void", build_event_change(build_event(create_id()))),
    "correction": ("void", build_correction_change(create_id())),
    "price level": ("settings", build_record_change("priceLevels", create_id(), LEVEL_FIELDS)),
    "credit limit": ("settings", build_record_change("parties", PARTY_ID, {"creditLimit": 1})),
    "new party with a balance": (
        "settings",
        build_record_change("parties", create_id(), PARTY_FIELDS | {"openingBalance": -1}),
    ),
    "publishing": (
        "settings",
        build_record_change("products", PRODUCT_ID, {"isPublishedOnline": True}),
    ),
    "new published product": (
        "settings",
        build_record_change("products", create_id(), build_product_fields(isPublishedOnline=True)),
    ),
    "price edit": ("settings", build_record_change("products", PRODUCT_ID, {"retailPrice": 1})),
}
UNRESTRICTED_CHANGES = {
    "sale": build_document_change(),
    "sale in another store": build_document_change(build_document(storeId=OTHER_STORE_ID)),
    "purchase": build_document_change(build_document(type="purchase")),
    "receipt": build_document_change(build_money_document("receipt")),
    "order acceptance": build_event_change(build_event(create_id(), "accept")),
    "new product with a price": build_record_change(
        "products", create_id(), build_product_fields()
    ),
    "new party": build_record_change("parties", create_id(), PARTY_FIELDS),
    "product name": build_record_change("products", PRODUCT_ID, {"name": "Bolt"}),
    "default record": build_record_change("fundAccounts", CASH_ACCOUNT_ID, ACCOUNT_FIELDS, 0),
}


@pytest.fixture
def shop_owner(paid_owner: ApiClient) -> ApiClient:
    paid_owner.push(
        build_record_change("products", PRODUCT_ID, build_product_fields(), 1),
        build_record_change("parties", PARTY_ID, PARTY_FIELDS, 1),
    )
    return paid_owner


@pytest.mark.parametrize(
    ("permission", "change"), RESTRICTED_CHANGES.values(), ids=RESTRICTED_CHANGES
)
def test_change_needs_exactly_its_permission(
    server: Server, shop_owner: ApiClient, permission: str, change: Json
) -> None:
    staff_without_permission = server.add_staff(shop_owner, sorted(ALL_PERMISSIONS - {permission}))
    staff_with_permission = server.add_staff(shop_owner, [permission])

    assert push_outcomes(staff_without_permission, change) == ["permission_denied"]
    assert push_outcomes(staff_with_permission, change) == ["accepted"]


@pytest.mark.parametrize("change", UNRESTRICTED_CHANGES.values(), ids=UNRESTRICTED_CHANGES)
def test_change_needs_no_permission(server: Server, shop_owner: ApiClient, change: Json) -> None:
    assert push_outcomes(server.add_staff(shop_owner), change) == ["accepted"]


def test_staff_cannot_receive_stock_in_another_store(server: Server, paid_owner: ApiClient) -> None:
    change = build_document_change(build_document(type="purchase", storeId=OTHER_STORE_ID))

    assert push_outcomes(server.add_staff(paid_owner), change) == ["permission_denied"]


@pytest.mark.parametrize(("permissions", "expected_count"), [([], 0), (["funds"], 1)])
def test_funds_documents_and_their_voids_are_pulled_only_with_the_permission(
    server: Server, paid_owner: ApiClient, permissions: list[str], expected_count: int
) -> None:
    expense = build_money_document("expense")
    paid_owner.push(build_document_change(expense), build_event_change(build_event(expense["id"])))

    page = server.add_staff(paid_owner, permissions).pull()

    assert (len(page["documents"]), len(page["events"])) == (expected_count, expected_count)
    assert (page["cursor"], page["hasMore"]) == (2, False)
    assert page["isFundsWithheld"] is (expected_count == 0)


@pytest.mark.parametrize(("permissions", "expected_balance"), [([], 0), (["funds"], 50_000)])
def test_opening_balance_is_shown_only_with_the_permission(
    server: Server, paid_owner: ApiClient, permissions: list[str], expected_balance: int
) -> None:
    change = build_record_change("fundAccounts", create_id(), ACCOUNT_FIELDS)
    paid_owner.push(change)
    staff = server.add_staff(paid_owner, permissions)

    for response in (staff.pull(), staff.push(change)):
        (account,) = response["records"]["fundAccounts"]
        assert (account["name"], account["openingBalance"]) == ("Bank", expected_balance)


def test_permission_change_changes_the_access_key(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)
    previous_key = staff.pull()["accessKey"]

    access = {"role": "staff", "storeId": DEFAULT_STORE_ID, "permissions": ["funds"]}
    paid_owner.put(f"/staff/members/{staff.user_id}", access)

    assert staff.pull()["accessKey"] != previous_key


def test_repeating_a_stored_record_needs_no_permission(
    server: Server, paid_owner: ApiClient
) -> None:
    level_id = create_id()
    paid_owner.push(build_record_change("priceLevels", level_id, LEVEL_FIELDS, 1))
    paid_owner.push(build_record_change("priceLevels", level_id, {"name": "VIP"}, 2))

    change = build_record_change("priceLevels", level_id, LEVEL_FIELDS, 2)

    assert push_outcomes(server.add_staff(paid_owner), change) == ["accepted"]
