from collections.abc import Iterator

import pytest
from httpx2 import Client

from dev.processes import run_api
from tests.support.server import SECRET_KEY


@pytest.fixture(scope="package")
def api_processes(database_url: str) -> Iterator[tuple[Client, Client]]:
    """Clients of two API processes that share the database and tokens of the `server` fixture."""
    environment = {"DATABASE_URL": database_url, "SECRET_KEY": SECRET_KEY}
    with run_api(environment) as (first_http, _), run_api(environment) as (second_http, _):
        yield first_http, second_http
