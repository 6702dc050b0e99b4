import pytest

from dev.api_client import ApiClient
from tests.support.server import Server, get_error
from tillbook.shops.devices import get_series_code


@pytest.mark.parametrize(
    ("device_number", "expected_code"),
    [(1, ""), (2, "B"), (22, "V"), (23, "X"), (25, "Z"), (26, "AA"), (27, "AB")],
)
def test_series_codes_skip_w(device_number: int, expected_code: str) -> None:
    assert get_series_code(device_number) == expected_code


def test_second_installation_gets_a_series_and_learns_of_the_first(
    server: Server, owner: ApiClient
) -> None:
    account = server.sign_in(owner.address).account

    assert account["device"]["seriesCode"] == "B"
    assert account["shop"]["hasOtherDevices"] is True


def test_same_installation_keeps_its_device(server: Server, owner: ApiClient) -> None:
    account = server.sign_in(owner.address, owner.installation_id).account

    assert account["device"] == {"id": owner.device_id, "seriesCode": ""}


def test_list_holds_the_shops_signed_in_devices(
    server: Server, owner: ApiClient, other_owner: ApiClient
) -> None:
    signed_out_device = server.sign_in(owner.address)
    server.sign_in(owner.address)
    signed_out_device.post("/auth/sign-out", signed_out_device.tokens)

    devices = owner.get("/devices").json()

    assert [(item["seriesCode"], item["isCurrent"]) for item in devices] == [
        ("", True),
        ("C", False),
    ]


def test_list_shows_which_devices_have_synced(server: Server, paid_owner: ApiClient) -> None:
    server.sign_in(paid_owner.address).pull()

    devices = paid_owner.get("/devices").json()

    assert [device["lastSyncedAt"] is not None for device in devices] == [False, True]


def test_revoked_device_is_refused_at_once(server: Server, owner: ApiClient) -> None:
    device = server.sign_in(owner.address)

    owner.post(f"/devices/{device.device_id}/revoke")

    assert get_error(device.get("/account")) == (401, "device_revoked")
    assert get_error(device.post("/auth/refresh", device.tokens)) == (401, "device_revoked")


def test_staff_cannot_sign_in_on_a_revoked_device(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)
    paid_owner.post(f"/devices/{staff.device_id}/revoke")
    server.request_code(staff.address)

    code = server.get_last_code(staff.address)
    response = server.verify_code(staff.address, code, staff.installation_id)

    assert get_error(response) == (401, "device_revoked")


def test_restored_device_needs_a_new_sign_in(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)
    paid_owner.post(f"/devices/{staff.device_id}/revoke")

    paid_owner.post(f"/devices/{staff.device_id}/restore")

    assert get_error(staff.get("/account")) == (401, "invalid_token")
    assert server.sign_in(staff.address, staff.installation_id).device_id == staff.device_id


def test_owner_restores_a_device_by_signing_in_on_it(server: Server, owner: ApiClient) -> None:
    device = server.sign_in(owner.address)
    owner.post(f"/devices/{device.device_id}/revoke")

    assert server.sign_in(owner.address, device.installation_id).device_id == device.device_id


def test_device_cannot_revoke_itself(owner: ApiClient) -> None:
    assert get_error(owner.post(f"/devices/{owner.device_id}/revoke")) == (409, "current_device")


@pytest.mark.parametrize("action", ["revoke", "restore"])
def test_another_shops_device_is_not_found(
    owner: ApiClient, other_owner: ApiClient, action: str
) -> None:
    assert other_owner.post(f"/devices/{owner.device_id}/{action}").status_code == 404
    assert owner.get("/account").status_code == 200
