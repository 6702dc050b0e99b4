import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser, read_inputs
from dev.ledger_factories import create_id
from tests.admin.support import get_heading, sign_in
from tests.support.server import SMALL_PLAN_ID, Server

PRIVATE_PATHS = [
    "/admin/documents",
    "/admin/documents.csv",
    "/admin/documents/00000000-0000-7000-8000-000000000009",
    "/admin/products",
    "/admin/images/00000000-0000-7000-8000-000000000009.png",
    "/admin/unknown",
]
FORM_ACTIONS = ["/admin/sign-in", "/admin/verify", "/admin/sign-out", "/admin/products"]


@pytest.mark.parametrize("path", PRIVATE_PATHS)
def test_page_needs_a_session(visitor: Browser, path: str) -> None:
    assert visitor.open(path).url.path == "/admin/sign-in"


@pytest.mark.parametrize("path", PRIVATE_PATHS)
def test_lapsed_plan_is_refused_at_once(
    server: Server, browser: Browser, paid_owner: ApiClient, path: str
) -> None:
    server.set_plan(paid_owner, None)

    page = browser.open(path)

    assert (page.status_code, get_heading(page)) == (403, "Your plan has ended")


def test_saving_needs_a_session(visitor: Browser) -> None:
    page = visitor.submit(visitor.open("/admin/sign-in"), "/admin/products")

    assert page.url.path == "/admin/sign-in"


def test_free_plan_is_offered_the_upgrade(server: Server, owner: ApiClient) -> None:
    assert get_heading(sign_in(server, owner.address)) == "Use your phone and computer together"


def test_staff_are_refused_whatever_their_permissions(
    server: Server, paid_owner: ApiClient
) -> None:
    staff = server.add_staff(paid_owner, ["reports", "funds", "settings", "void"])

    assert get_heading(sign_in(server, staff.address)) == "The back office is for owners"


def test_removed_owner_is_refused_at_once(
    server: Server, visitor: Browser, paid_owner: ApiClient
) -> None:
    second_owner = server.add_staff(paid_owner, role="owner")
    assert get_heading(sign_in(server, second_owner.address)) == "Documents"

    paid_owner.delete(f"/staff/members/{second_owner.user_id}")

    assert get_heading(visitor.open("/admin")) == "No shop on this account"


def test_owner_beyond_the_staff_limit_is_refused(server: Server, paid_owner: ApiClient) -> None:
    *_, third_member = [server.add_staff(paid_owner, role="owner") for _ in range(3)]
    server.set_plan(paid_owner, SMALL_PLAN_ID)

    assert get_heading(sign_in(server, third_member.address)) == "The plan doesn&#39;t cover you"


@pytest.mark.parametrize("action", FORM_ACTIONS)
@pytest.mark.parametrize("csrf_token", ["", "é", create_id()], ids=["blank", "accent", "wrong"])
def test_form_needs_the_csrf_token(browser: Browser, action: str, csrf_token: str) -> None:
    page = browser.submit(browser.open("/admin"), action, {"csrf_token": csrf_token})

    assert (page.status_code, get_heading(page)) == (403, "This page had expired")


def test_form_from_another_origin_is_refused(browser: Browser) -> None:
    form = read_inputs(browser.open("/admin"))

    page = browser.http.post("/admin/sign-out", data=form, headers={"Origin": "http://other.test"})

    assert page.status_code == 403


def test_form_without_a_cookie_sets_none(visitor: Browser) -> None:
    response = visitor.http.post("/admin/sign-out")

    assert (response.status_code, response.headers.get("set-cookie")) == (403, None)
