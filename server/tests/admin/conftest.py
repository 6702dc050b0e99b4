import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser
from tests.admin.support import sign_in
from tests.support.server import Server


@pytest.fixture
def visitor(server: Server) -> Browser:
    """Not signed in."""
    return Browser(server.http)


@pytest.fixture
def browser(server: Server, paid_owner: ApiClient, visitor: Browser) -> Browser:
    """Signed in as `paid_owner`."""
    sign_in(server, paid_owner.address)
    return visitor
