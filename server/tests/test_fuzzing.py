"""Schemathesis sends valid and invalid requests to every operation, as a paying owner."""

from collections.abc import Iterator
from typing import Any

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import APIOperation, GenerationMode

from dev.api_client import ApiClient
from dev.processes import run_api
from tests.support.server import SECRET_KEY
from tillbook.main import create_routed_app

DOCUMENT = create_routed_app().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [
    SCHEMA[path][method] for path, methods in DOCUMENT["paths"].items() for method in methods
]


@pytest.fixture(scope="module")
def api_url(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "BROKER_URL": "memory://",
        "FILES_DIRECTORY": str(tmp_path_factory.mktemp("files")),
    }
    with run_api(environment) as (http, _):
        yield str(http.base_url)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_no_request_causes_a_server_error(
    api_url: str,
    paid_owner: ApiClient,
    operation: APIOperation[Any, Any, Any, Any],
    data: st.DataObject,
) -> None:
    case = data.draw(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))

    response = case.call(base_url=api_url, headers=paid_owner.headers)

    assert response.status_code < 500
