from dev.api_client import ApiClient
from tests.support.server import SMALL_PLAN_ID, Server, get_error, invite_staff
from tillbook.sync.record_schemas import DEFAULT_STORE_ID

PHONE = "+12025550123"


def list_invited_phones(owner: ApiClient) -> list[str]:
    return [invitation["phone"] for invitation in owner.get("/staff").json()["invitations"]]


def list_sent_texts(server: Server) -> list[str]:
    return [message.text for message in server.sms_sender.messages if message.address == PHONE]


def test_free_plan_refuses_an_invitation_and_sends_nothing(
    server: Server, owner: ApiClient
) -> None:
    assert get_error(invite_staff(owner, phone=PHONE)) == (403, "plan_required")
    assert list_sent_texts(server) == []


def test_invitation_is_sent_once_by_sms(server: Server, paid_owner: ApiClient) -> None:
    invite_staff(paid_owner, phone="(202) 555-0123", region="US")
    server.run_sweeps()

    assert list_sent_texts(server) == [
        "Hill Hardware invited you to Tillbook. Install the app and sign in with this number."
    ]


def test_first_sign_in_offers_the_invitation(server: Server, paid_owner: ApiClient) -> None:
    invitation_id = invite_staff(paid_owner, phone=PHONE).json()["id"]

    assert server.sign_in(PHONE).account["invitations"] == [
        {"id": invitation_id, "shopName": "Hill Hardware", "role": "staff"}
    ]


def test_accepting_grants_the_invited_access(server: Server, paid_owner: ApiClient) -> None:
    staff = server.add_staff(paid_owner, ["void"])

    assert staff.shop_id == paid_owner.shop_id
    assert staff.account["membership"] == {
        "role": "staff",
        "isPrimaryOwner": False,
        "storeId": DEFAULT_STORE_ID,
        "permissions": ["void"],
    }
    assert list_invited_phones(paid_owner) == []


def test_only_the_invited_number_can_accept(server: Server, paid_owner: ApiClient) -> None:
    path = f"/account/invitations/{invite_staff(paid_owner).json()['id']}/accept"

    assert server.sign_in(PHONE).post(path).status_code == 404
    assert server.sign_in("maya@example.com").post(path).status_code == 404


def test_member_of_another_shop_cannot_accept(
    paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    invitation_id = invite_staff(paid_owner, phone=other_owner.address).json()["id"]

    response = other_owner.post(f"/account/invitations/{invitation_id}/accept")

    assert get_error(response) == (409, "already_member")


def test_member_cannot_be_invited(paid_owner: ApiClient) -> None:
    assert get_error(invite_staff(paid_owner, phone=paid_owner.address)) == (409, "already_member")


def test_staff_role_needs_a_store(paid_owner: ApiClient) -> None:
    assert get_error(invite_staff(paid_owner, storeId=None)) == (422, "validation_failed")


def test_limit_counts_staff_and_invitations_but_not_the_owner(server: Server) -> None:
    owner = server.create_owner(SMALL_PLAN_ID)
    server.add_staff(owner)

    assert [invite_staff(owner).status_code for _ in range(2)] == [201, 403]


def test_inviting_a_number_again_replaces_its_invitation(paid_owner: ApiClient) -> None:
    invite_staff(paid_owner, phone=PHONE)
    invite_staff(paid_owner, phone=PHONE)

    assert list_invited_phones(paid_owner) == [PHONE]


def test_invitations_are_rate_limited(server: Server, paid_owner: ApiClient) -> None:
    server.settings.daily_invitations_per_shop = 1

    assert [invite_staff(paid_owner, phone=PHONE).status_code for _ in range(2)] == [201, 429]


def test_invitation_cannot_be_accepted_after_the_plan_lapses(
    server: Server, paid_owner: ApiClient
) -> None:
    invitation_id = invite_staff(paid_owner, phone=PHONE).json()["id"]
    server.set_plan(paid_owner, None)

    response = server.sign_in(PHONE).post(f"/account/invitations/{invitation_id}/accept")

    assert get_error(response) == (403, "plan_required")


def test_cancelled_invitation_is_not_offered(server: Server, paid_owner: ApiClient) -> None:
    invitation_id = invite_staff(paid_owner, phone=PHONE).json()["id"]

    paid_owner.delete(f"/staff/invitations/{invitation_id}")

    assert server.sign_in(PHONE).account["invitations"] == []


def test_another_shop_cannot_see_or_cancel_an_invitation(
    paid_owner: ApiClient, other_owner: ApiClient
) -> None:
    invitation_id = invite_staff(paid_owner, phone=PHONE).json()["id"]

    assert other_owner.delete(f"/staff/invitations/{invitation_id}").status_code == 404
    assert list_invited_phones(other_owner) == []
    assert list_invited_phones(paid_owner) == [PHONE]
