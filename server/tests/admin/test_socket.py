"""The socket is served by a second API process, which shares the `server` fixture's database."""

from collections.abc import Iterator

import pytest
from websockets.exceptions import ConnectionClosedError, InvalidStatus
from websockets.sync.client import ClientConnection, connect

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.processes import run_api
from dev.sockets import receive_type
from tests.admin.support import push_document
from tests.support.server import SECRET_KEY, Server
from tillbook.admin.sessions import COOKIE_NAME


@pytest.fixture(scope="module")
def host(database_url: str) -> Iterator[str]:
    with run_api({"DATABASE_URL": database_url, "SECRET_KEY": SECRET_KEY}) as (http, _):
        yield f"127.0.0.1:{http.base_url.port}"


@pytest.fixture
def socket(host: str, browser: Browser) -> Iterator[ClientConnection]:
    with connect_socket(host, browser, f"http://{host}") as connection:
        assert receive_type(connection) == "ready"
        yield connection


def connect_socket(host: str, browser: Browser, origin: str) -> ClientConnection:
    cookie = f"{COOKIE_NAME}={browser.http.cookies.get(COOKIE_NAME, '')}"
    headers = {"Origin": origin, "Cookie": cookie}
    return connect(f"ws://{host}/admin/socket", additional_headers=headers, proxy=None)


def receive_close_code(socket: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosedError):
        receive_type(socket)
    return socket.close_code


def test_pushed_document_is_signalled(socket: ClientConnection, paid_owner: ApiClient) -> None:
    push_document(paid_owner)

    assert receive_type(socket) == "changes"


@pytest.mark.parametrize("origin", ["http://other.test", "http://127.0.0.1", "null"])
def test_another_origin_is_refused(host: str, browser: Browser, origin: str) -> None:
    with pytest.raises(InvalidStatus, match="403"), connect_socket(host, browser, origin):
        pass


def test_visitor_is_refused(host: str, visitor: Browser) -> None:
    with connect_socket(host, visitor, f"http://{host}") as socket:
        assert receive_close_code(socket) == 1008


def test_sign_out_closes_the_socket(socket: ClientConnection, browser: Browser) -> None:
    browser.submit(browser.open("/admin"), "/admin/sign-out")

    assert receive_close_code(socket) == 1008


def test_lapsed_plan_closes_the_socket(
    socket: ClientConnection, server: Server, paid_owner: ApiClient
) -> None:
    server.set_plan(paid_owner, None)

    assert receive_close_code(socket) == 1008
