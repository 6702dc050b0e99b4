from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import SHOP_SETUP, ApiClient
from tests.support.server import Server, get_error


def test_new_user_has_no_shop(server: Server) -> None:
    account = server.sign_in("maya@example.com").account

    assert account["user"]["displayName"] == "maya"
    assert (account["shop"], account["membership"], account["device"]) == (None, None, None)


def test_new_shop_is_on_the_free_plan(server: Server) -> None:
    owner = server.sign_in()

    owner.create_shop(name=" Hill Hardware ", address="12 Hill Road", currency="KES")

    assert owner.account["shop"] == {
        "id": owner.shop_id,
        "name": "Hill Hardware",
        "address": "12 Hill Road",
        "currency": "KES",
        "firstStoreName": "Main",
        "planId": "free",
        "planTier": "free",
        "planExpiresAt": None,
        "storeLimit": 1,
        "staffLimit": 0,
        "hasOtherDevices": False,
        "hasSyncedLedger": False,
    }


def test_creator_is_the_primary_owner(owner: ApiClient) -> None:
    expected = {"role": "owner", "isPrimaryOwner": True, "storeId": None, "permissions": []}

    assert owner.account["membership"] == expected


def test_concurrent_creations_make_one_shop(server: Server) -> None:
    user = server.sign_in()

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: user.post("/shop", SHOP_SETUP), range(4)))

    assert len({response.json()["shop"]["id"] for response in responses}) == 1
    assert {response.json()["device"]["seriesCode"] for response in responses} == {""}


def test_staff_cannot_create_a_shop(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)

    assert get_error(staff.post("/shop", SHOP_SETUP)) == (409, "already_member")


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"name": "x" * 61}, {"name": "a\0b"}, {"currency": "usd"}]
)
def test_invalid_setup_creates_nothing(server: Server, fields: dict[str, str]) -> None:
    user = server.sign_in()

    assert get_error(user.post("/shop", SHOP_SETUP | fields)) == (422, "validation_failed")
    assert user.fetch_shop() is None


def test_name_length_counts_characters(server: Server) -> None:
    assert server.sign_in().post("/shop", SHOP_SETUP | {"name": "店" * 60}).status_code == 200


def test_shop_update_changes_only_the_callers_shop(
    owner: ApiClient, other_owner: ApiClient
) -> None:
    owner.put("/shop", {"name": "Hill Tools", "address": None})

    assert owner.fetch_shop()["name"] == "Hill Tools"
    assert other_owner.fetch_shop()["name"] == "Hill Hardware"


@pytest.mark.parametrize(("permissions", "expected_status"), [([], 403), (["settings"], 200)])
def test_shop_update_needs_the_settings_permission(
    server: Server, paid_owner: ApiClient, permissions: list[str], expected_status: int
) -> None:
    staff = server.add_staff(paid_owner, permissions)

    assert staff.put("/shop", {"name": "Mine", "address": None}).status_code == expected_status


def test_user_changes_their_display_name(owner: ApiClient) -> None:
    owner.request("PATCH", "/account", {"displayName": "Maya"})

    assert owner.get("/account").json()["user"]["displayName"] == "Maya"


def test_shop_is_found_by_a_device_that_signed_in_before_it_existed(server: Server) -> None:
    first_device = server.sign_in()
    second_device = server.sign_in(first_device.address)
    first_device.create_shop()

    assert second_device.get("/account").json()["device"]["seriesCode"] == "B"
