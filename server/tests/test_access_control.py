"""Finds the routes in the OpenAPI document, so that a new one is covered without an edit."""

import re

import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import create_id
from tests.support.server import Server, get_error
from tillbook.main import create_routed_app

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
}
OWNER_PATH_PREFIXES = ("/staff", "/devices", "/billing/receipts")

PRIVATE_ROUTES = [
    (method.upper(), path)
    for path, operations in create_routed_app().openapi()["paths"].items()
    for method in operations
    if f"{method.upper()} {path}" not in PUBLIC_ROUTES
]
SHOP_ROUTES = [
    (method, path)
    for method, path in PRIVATE_ROUTES
    if not path.startswith("/account") and (method, path) != ("POST", "/shop")
]
OWNER_ROUTES = [route for route in PRIVATE_ROUTES if route[1].startswith(OWNER_PATH_PREFIXES)]


def fill_parameters(path: str) -> str:
    return re.sub(r"\{\w+\}", create_id(), path)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_route_needs_a_token(server: Server, method: str, path: str) -> None:
    response = server.http.request(method, fill_parameters(path))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), SHOP_ROUTES)
def test_route_needs_a_shop(server: Server, method: str, path: str) -> None:
    response = server.sign_in().request(method, fill_parameters(path))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
def test_route_needs_the_owner_role(
    server: Server, paid_owner: ApiClient, method: str, path: str
) -> None:
    staff = server.add_staff(paid_owner, ["reports", "funds", "settings", "void"])

    assert get_error(staff.request(method, fill_parameters(path))) == (403, "permission_denied")
