import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import Json
from dev.storefronts import build_entry, open_storefront, upload_listing
from tests.storefront.support import Customer
from tests.support.server import Server


@pytest.fixture
def customer(server: Server, owner: ApiClient) -> Customer:
    """Visits the open storefront of `owner`, who is on the free plan."""
    return Customer(server.http, open_storefront(owner))


@pytest.fixture
def bolt(owner: ApiClient) -> Json:
    """A listed product at 15.00 a box."""
    entry = build_entry()
    upload_listing(owner, entry)
    return entry
