from typing import Any

import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import Json, build_product_fields, build_record_change, create_id
from tests.support.server import SMALL_PLAN_ID, Server
from tests.sync.outcomes import push_outcomes
from tillbook.sync.record_schemas import DEFAULT_STORE_ID, SHOP_SETTINGS_ID

PRODUCT_ID = create_id()
FUTURE_TIME = 9_000_000_000_000
STORE_FIELDS = {"name": "Branch", "isDefault": False, "isDeleted": False}
SHOP_SETTINGS_FIELDS = {
    "name": "Hill Tools",
    "address": "12 Hill Road",
    "currency": "EUR",
    "isPacksEnabled": False,
    "isTaxEnabled": False,
    "isTaxInclusive": True,
    "defaultTaxRate": 0,
    "printFormat": "receipt58",
    "isQrCodePrinted": False,
    "isAddressPrinted": True,
    "isNotePrinted": True,
    "qrCodeContent": None,
    "scaleLabelLayout": None,
    "isDeleted": False,
}


def build_creation() -> Json:
    return build_record_change("products", PRODUCT_ID, build_product_fields(), edited_at=1000)


def build_edit(edited_at: int, **fields: object) -> Json:
    return build_record_change("products", PRODUCT_ID, fields, edited_at)


def pull_product(client: ApiClient) -> Any:
    (product,) = client.pull()["records"]["products"]
    return product


def test_record_is_pulled_with_its_id_and_update_time(paid_owner: ApiClient) -> None:
    paid_owner.push(build_creation())

    assert pull_product(paid_owner) == build_product_fields(id=PRODUCT_ID, updatedAt=1000)


def test_edits_of_different_fields_both_survive(paid_owner: ApiClient) -> None:
    paid_owner.push(build_creation(), build_edit(3000, retailPrice=1800))
    paid_owner.push(build_edit(2000, name="Bolt"))

    product = pull_product(paid_owner)

    assert (product["retailPrice"], product["name"], product["updatedAt"]) == (1800, "Bolt", 3000)


def test_losing_edit_is_answered_with_the_current_record(paid_owner: ApiClient) -> None:
    paid_owner.push(build_creation(), build_edit(3000, retailPrice=1800))

    response = paid_owner.push(build_edit(2000, retailPrice=1600))

    assert response["results"][0]["status"] == "accepted"
    assert response["records"]["products"][0]["retailPrice"] == 1800


def test_future_timestamp_is_capped_at_the_servers_clock(paid_owner: ApiClient) -> None:
    paid_owner.push(build_creation(), build_edit(FUTURE_TIME, name="Fast clock"))

    assert pull_product(paid_owner)["updatedAt"] <= paid_owner.pull()["serverTime"]


def test_later_of_two_capped_edits_wins(paid_owner: ApiClient) -> None:
    first_edit = build_edit(FUTURE_TIME, name="First")
    paid_owner.push(build_creation(), first_edit, build_edit(FUTURE_TIME + 1, name="Second"))

    assert pull_product(paid_owner)["name"] == "Second"


def test_repeated_capped_edit_does_not_undo_a_later_one(paid_owner: ApiClient) -> None:
    capped_edit = build_edit(FUTURE_TIME, name="First")
    paid_owner.push(build_creation(), capped_edit)
    paid_owner.push(build_edit(pull_product(paid_owner)["updatedAt"] + 1, name="Second"))

    assert push_outcomes(paid_owner, capped_edit) == ["duplicate"]
    assert pull_product(paid_owner)["name"] == "Second"


def test_default_record_never_replaces_a_stored_one(paid_owner: ApiClient) -> None:
    paid_owner.push(build_record_change("stores", DEFAULT_STORE_ID, STORE_FIELDS, edited_at=0))
    fields = STORE_FIELDS | {"name": "Principal"}

    response = paid_owner.push(build_record_change("stores", DEFAULT_STORE_ID, fields, edited_at=0))

    assert response["records"]["stores"][0]["name"] == "Branch"


def test_edit_does_not_revive_a_deleted_record(paid_owner: ApiClient) -> None:
    paid_owner.push(build_creation(), build_edit(2000, isDeleted=True), build_edit(3000, name="B"))

    assert pull_product(paid_owner)["isDeleted"] is True


def test_edit_of_an_unknown_record_is_rejected_and_can_be_retried(paid_owner: ApiClient) -> None:
    edit = build_edit(2000, name="Bolt")

    assert push_outcomes(paid_owner, edit) == ["record_not_found"]
    assert push_outcomes(paid_owner, build_creation(), edit) == ["accepted", "accepted"]


@pytest.mark.parametrize(
    "fields",
    [
        {"retailPrice": -1},
        {"name": None},
        {"isArchived": 1},
        {"imageFileName": "../secret.jpg"},
        {"retail_price": 1},
        {"colour": "red"},
    ],
)
def test_invalid_edit_is_rejected_and_answered_with_the_unchanged_record(
    paid_owner: ApiClient, fields: Json
) -> None:
    response = paid_owner.push(build_creation(), build_edit(2000, **fields))

    assert response["results"][1]["code"] == "invalid_change"
    assert response["records"]["products"] == [build_product_fields(id=PRODUCT_ID, updatedAt=1000)]


def test_shop_settings_update_the_account(paid_owner: ApiClient) -> None:
    paid_owner.push(build_record_change("shopSettings", SHOP_SETTINGS_ID, SHOP_SETTINGS_FIELDS))

    shop = paid_owner.fetch_shop()

    assert (shop["name"], shop["address"], shop["currency"]) == (
        "Hill Tools",
        "12 Hill Road",
        "EUR",
    )


def test_store_beyond_the_plans_limit_is_rejected(paid_owner: ApiClient) -> None:
    changes = [build_record_change("stores", create_id(), STORE_FIELDS) for _ in range(3)]

    assert push_outcomes(paid_owner, *changes) == ["accepted", "accepted", "plan_required"]


def test_deleted_store_counts_again_when_it_is_restored(paid_owner: ApiClient) -> None:
    deleted_store_id = create_id()
    paid_owner.push(
        build_record_change("stores", deleted_store_id, STORE_FIELDS | {"isDeleted": True}),
        build_record_change("stores", create_id(), STORE_FIELDS),
        build_record_change("stores", create_id(), STORE_FIELDS),
    )

    restoration = build_record_change("stores", deleted_store_id, {"isDeleted": False}, 2000)

    assert push_outcomes(paid_owner, restoration) == ["plan_required"]


def test_store_stays_editable_after_a_downgrade(server: Server, paid_owner: ApiClient) -> None:
    store_id = create_id()
    paid_owner.push(build_record_change("stores", store_id, STORE_FIELDS))
    server.set_plan(paid_owner, SMALL_PLAN_ID)

    edit = build_record_change("stores", store_id, {"name": "Depot"}, 2000)

    assert push_outcomes(paid_owner, edit) == ["accepted"]


def test_another_shop_cannot_read_or_edit_a_record(
    paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    paid_owner.push(build_creation())

    response = other_owner.push(build_edit(2000, name="Taken"))

    assert response["results"][0]["code"] == "record_not_found"
    assert response["records"]["products"] == other_owner.pull()["records"]["products"] == []


def test_another_shop_cannot_block_a_change_id(
    paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    change = build_creation()
    other_owner.push(change)

    assert push_outcomes(paid_owner, change) == ["accepted"]
