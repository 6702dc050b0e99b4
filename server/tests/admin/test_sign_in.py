from datetime import timedelta

from sqlalchemy import func, select, update

from dev.api_client import ApiClient
from dev.back_office import Browser, read_inputs
from tests.admin.support import get_heading, get_main_text, sign_in
from tests.support.server import Server
from tillbook.admin.models import BrowserSession
from tillbook.admin.sessions import COOKIE_NAME
from tillbook.auth.models import User
from tillbook.clock import get_current_time
from tillbook.scheduler import run_cleanups


def expire_sessions(server: Server) -> None:
    with server.session_factory.begin() as session:
        expires_at = get_current_time() - timedelta(seconds=1)
        session.execute(update(BrowserSession).values(expires_at=expires_at))


def count_rows(server: Server, model: type[BrowserSession | User]) -> int:
    with server.session_factory() as session:
        return session.scalars(select(func.count()).select_from(model)).one()


def test_correct_code_opens_the_documents(server: Server, paid_owner: ApiClient) -> None:
    assert sign_in(server, paid_owner.address).url.path == "/admin/documents"


def test_cookie_is_hidden_from_scripts_and_other_paths(visitor: Browser) -> None:
    attributes = visitor.open("/admin/sign-in").headers["set-cookie"].split("; ")[1:]

    assert attributes == ["HttpOnly", "Max-Age=1209600", "Path=/admin", "SameSite=lax"]


def test_cookie_is_secure_behind_https(server: Server, visitor: Browser) -> None:
    server.settings.public_url = "https://testserver"

    assert "Secure" in visitor.open("/admin/sign-in").headers["set-cookie"].split("; ")


def test_signing_in_replaces_the_visitors_token(
    server: Server, visitor: Browser, paid_owner: ApiClient
) -> None:
    visitor_token = visitor.open("/admin/sign-in").cookies[COOKIE_NAME]

    sign_in(server, paid_owner.address)

    assert visitor.http.cookies[COOKIE_NAME] != visitor_token


def test_malformed_address_is_kept_beside_its_error(visitor: Browser) -> None:
    page = visitor.request_code("555 0100")

    assert (page.status_code, read_inputs(page)["address"]) == (422, "555 0100")
    assert "starts with + and its country code" in get_main_text(page)


def test_wrong_code_does_not_sign_in(visitor: Browser, paid_owner: ApiClient) -> None:
    page = visitor.enter_code(visitor.request_code(paid_owner.address), "wrong")

    assert "That code isn&#39;t right" in get_main_text(page)
    assert visitor.open("/admin").url.path == "/admin/sign-in"


def test_five_wrong_codes_lock_the_address(
    server: Server, visitor: Browser, paid_owner: ApiClient
) -> None:
    code_page = visitor.request_code(paid_owner.address)
    for _ in range(5):
        visitor.enter_code(code_page, "wrong")

    page = visitor.enter_code(code_page, server.get_last_code(paid_owner.address))

    assert "Too many wrong codes. Try again in 30 minutes." in get_main_text(page)


def test_app_and_back_office_share_the_send_limit(server: Server, visitor: Browser) -> None:
    server.settings.code_resend_interval_seconds = 60
    server.request_code("maya@example.com")

    page = visitor.request_code("maya@example.com")

    assert "You can ask for another code in 1 minute." in get_main_text(page)
    assert len(server.email_sender.messages) == 1


def test_resend_sends_another_code(server: Server, visitor: Browser) -> None:
    code_page = visitor.request_code("maya@example.com")

    page = visitor.submit(code_page, "/admin/sign-in", {"resend": "1"})

    assert "A new code is on its way." in get_main_text(page)
    assert len(server.email_sender.messages) == 2


def test_unknown_address_creates_no_account(server: Server) -> None:
    page = sign_in(server, "stranger@example.com")

    assert get_heading(page) == "No shop on this account"
    assert count_rows(server, User) == 0


def test_sign_out_invalidates_the_token(browser: Browser) -> None:
    token = browser.http.cookies[COOKIE_NAME]
    browser.submit(browser.open("/admin"), "/admin/sign-out")

    browser.http.cookies.clear()
    browser.http.cookies.set(COOKIE_NAME, token)

    assert browser.open("/admin").url.path == "/admin/sign-in"


def test_expired_session_asks_to_sign_in(server: Server, browser: Browser) -> None:
    expire_sessions(server)

    assert browser.open("/admin").url.path == "/admin/sign-in"


def test_cleanup_deletes_only_expired_sessions(
    server: Server, browser: Browser, paid_owner: ApiClient
) -> None:
    expire_sessions(server)
    sign_in(server, paid_owner.address)

    run_cleanups(server.session_factory)

    assert count_rows(server, BrowserSession) == 1


def test_account_deletion_deletes_the_sessions(
    server: Server, browser: Browser, paid_owner: ApiClient
) -> None:
    paid_owner.delete("/account")

    assert count_rows(server, BrowserSession) == 0
