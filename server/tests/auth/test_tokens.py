import jwt
from httpx2 import Response
from sqlalchemy import update

from dev.api_client import ApiClient
from tests.support.server import Server, get_error
from tillbook.auth.models import AuthSession
from tillbook.clock import get_current_time


def refresh_tokens(server: Server, refresh_token: str) -> Response:
    return server.http.post("/auth/refresh", json={"refreshToken": refresh_token})


def test_second_sign_in_finds_the_same_user_and_shop(server: Server, owner: ApiClient) -> None:
    second_device = server.sign_in(owner.address)

    assert (second_device.user_id, second_device.shop_id) == (owner.user_id, owner.shop_id)


def test_expired_access_token_is_refused(server: Server) -> None:
    server.settings.access_token_lifetime_seconds = -1

    assert get_error(server.sign_in().get("/account")) == (401, "invalid_token")


def test_access_token_signed_with_another_key_is_refused(owner: ApiClient) -> None:
    claims = jwt.decode(owner.tokens["accessToken"], options={"verify_signature": False})
    owner.tokens["accessToken"] = jwt.encode(
        claims, jwt.Key.load("another-key" * 4, "HS256"), "HS256"
    )

    assert get_error(owner.get("/account")) == (401, "invalid_token")


def test_refresh_returns_a_working_access_token(server: Server, owner: ApiClient) -> None:
    owner.tokens = refresh_tokens(server, owner.tokens["refreshToken"]).json()

    assert owner.get("/account").status_code == 200


def test_refresh_token_survives_lost_responses(server: Server, owner: ApiClient) -> None:
    statuses = [refresh_tokens(server, owner.tokens["refreshToken"]).status_code for _ in range(3)]

    assert statuses == [200, 200, 200]


def test_refresh_token_ends_when_its_successor_is_used(server: Server, owner: ApiClient) -> None:
    first_token = owner.tokens["refreshToken"]
    refresh_tokens(server, refresh_tokens(server, first_token).json()["refreshToken"])

    assert get_error(refresh_tokens(server, first_token)) == (401, "invalid_token")


def test_expired_session_cannot_refresh(server: Server, owner: ApiClient) -> None:
    with server.session_factory.begin() as session:
        session.execute(update(AuthSession).values(expires_at=get_current_time()))

    assert get_error(refresh_tokens(server, owner.tokens["refreshToken"])) == (401, "invalid_token")


def test_sign_out_ends_both_tokens(server: Server, owner: ApiClient) -> None:
    server.http.post("/auth/sign-out", json={"refreshToken": owner.tokens["refreshToken"]})

    assert owner.get("/account").status_code == 401
    assert refresh_tokens(server, owner.tokens["refreshToken"]).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(server: Server, owner: ApiClient) -> None:
    second_device = server.sign_in(owner.address)

    server.http.post("/auth/sign-out", json={"refreshToken": owner.tokens["refreshToken"]})

    assert second_device.get("/account").status_code == 200
