import pytest

from dev.api_client import ApiClient
from tests.printing.support import Printer
from tests.support.server import Server


@pytest.fixture
def printer(server: Server, owner: ApiClient) -> Printer:
    """An online 80 mm printer of a shop on the free plan."""
    return Printer.connect(server, owner)
