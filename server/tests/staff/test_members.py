import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import build_document_change
from tests.support.server import SMALL_PLAN_ID, Server, get_error, invite_staff
from tillbook.sync.record_schemas import DEFAULT_STORE_ID

FUNDS_ACCESS = {"role": "staff", "storeId": DEFAULT_STORE_ID, "permissions": ["funds"]}


def test_list_holds_the_shops_members_with_their_last_sync(
    server: Server, paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    server.add_staff(paid_owner).pull()

    members = paid_owner.get("/staff").json()["members"]

    assert [(member["role"], member["lastSyncedAt"] is not None) for member in members] == [
        ("owner", False),
        ("staff", True),
    ]


def test_new_permissions_apply_to_the_next_request(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)

    paid_owner.put(f"/staff/members/{staff.user_id}", FUNDS_ACCESS)

    assert staff.get("/account").json()["membership"]["permissions"] == ["funds"]


def test_removed_member_is_refused_at_once(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)

    paid_owner.delete(f"/staff/members/{staff.user_id}")

    assert get_error(staff.get("/sync/pull", since=0)) == (401, "membership_removed")


def test_old_token_does_not_follow_a_removed_member_to_a_new_shop(
    server: Server, paid_owner: ApiClient
) -> None:
    staff = server.add_staff(paid_owner)
    paid_owner.delete(f"/staff/members/{staff.user_id}")

    server.sign_in(staff.address).create_shop()

    assert get_error(staff.get("/account")) == (401, "membership_removed")


def test_member_who_is_given_access_back_keeps_their_series_and_can_push(
    server: Server, paid_owner: ApiClient
) -> None:
    staff = server.add_staff(paid_owner)
    paid_owner.delete(f"/staff/members/{staff.user_id}")
    invitation_id = invite_staff(paid_owner, phone=staff.address).json()["id"]
    staff = server.sign_in(staff.address, staff.installation_id)

    account = staff.post(f"/account/invitations/{invitation_id}/accept").json()

    assert account["device"]["seriesCode"] == "B"
    assert staff.push(build_document_change())["results"][0]["status"] == "accepted"


def test_member_can_be_removed_after_the_plan_lapses(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner)
    server.set_plan(paid_owner, None)

    assert paid_owner.delete(f"/staff/members/{staff.user_id}").status_code == 204


def test_downgrade_pauses_sync_for_the_staff_who_joined_last(
    server: Server, paid_owner: ApiClient
) -> None:
    staff = [server.add_staff(paid_owner) for _ in range(3)]

    server.set_plan(paid_owner, SMALL_PLAN_ID)

    assert [member.get("/sync/pull", since=0).status_code for member in staff] == [200, 200, 403]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_primary_owner_cannot_be_changed(
    server: Server, paid_owner: ApiClient, method: str
) -> None:
    second_owner = server.add_staff(paid_owner, role="owner")

    response = second_owner.request(method, f"/staff/members/{paid_owner.user_id}", FUNDS_ACCESS)

    assert get_error(response) == (409, "primary_owner")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_shops_member_is_not_found(
    server: Server, paid_owner: ApiClient, other_owner: ApiClient, method: str
) -> None:
    staff = server.add_staff(paid_owner)

    response = other_owner.request(method, f"/staff/members/{staff.user_id}", FUNDS_ACCESS)

    assert response.status_code == 404
    assert staff.get("/account").json()["membership"]["permissions"] == []
