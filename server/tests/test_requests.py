import json
import logging
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from dev.api_client import ApiClient
from dev.databases import replace_database_name
from dev.ledger_factories import (
    build_document,
    build_document_change,
    build_line,
    build_record_change,
    create_id,
)
from tests.support.server import Server, get_error
from tillbook.logs import JsonFormatter
from tillbook.main import create_app

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok_with_a_database(server: Server) -> None:
    assert server.http.get("/health").json() == {"status": "ok"}


def test_unreachable_database_is_a_503(server: Server) -> None:
    missing_url = replace_database_name(server.settings.database_url, f"missing_{create_id()}")
    settings = server.settings.model_copy(update={"database_url": missing_url})

    with TestClient(create_app(settings, server.task_queue)) as http:
        assert get_error(http.get("/health")) == (503, "service_unavailable")


def test_unknown_path_has_an_error_code(server: Server) -> None:
    assert get_error(server.http.get("/unknown")) == (404, "not_found")


def test_production_app_has_no_development_route(server: Server) -> None:
    assert server.http.get("/dev/messages").status_code == 404


@pytest.mark.parametrize(("path", "limit"), [("/auth/code", 2**16), ("/sync/push", 2**23)])
def test_declared_oversized_body_is_refused_unread(server: Server, path: str, limit: int) -> None:
    headers = JSON_HEADERS | {"Content-Length": str(limit + 1)}

    assert server.http.post(path, content=b"{}", headers=headers).status_code == 413


def test_chunked_oversized_body_is_refused(server: Server) -> None:
    chunks = (b" " * 1024 for _ in range(65))

    assert server.http.post("/auth/code", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_push_of_501_changes_stores_nothing(paid_owner: ApiClient) -> None:
    changes = [build_document_change() for _ in range(501)]

    assert paid_owner.post("/sync/push", {"changes": changes}).status_code == 422
    assert paid_owner.pull()["latestCursor"] == 0


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"address": "\\ud800"}'])
def test_malformed_body_is_a_422(server: Server, body: bytes) -> None:
    response = server.http.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_more_requests_than_threads_and_connections_all_finish(owner: ApiClient) -> None:
    with ThreadPoolExecutor(100) as executor:
        statuses = set(executor.map(lambda _: owner.get("/account").status_code, range(100)))

    assert statuses == {200}


def test_request_log_holds_the_route_and_not_its_values(
    owner: ApiClient, caplog: pytest.LogCaptureFixture
) -> None:
    with caplog.at_level(logging.INFO, "tillbook"):
        owner.get("/lookup/barcode/6901234567890")

    line = JsonFormatter().format(caplog.records[-1])
    assert '"route": "/lookup/barcode/{code:path}", "status": 404' in line
    assert "6901234567890" not in line


def test_error_log_holds_the_type_and_not_the_message(caplog: pytest.LogCaptureFixture) -> None:
    error = ValueError("maya@example.com")
    logging.getLogger("library").error("Task raised %r", error, exc_info=error)

    line = JsonFormatter().format(caplog.records[-1])

    assert '"error": "ValueError"' in line
    assert "maya" not in line


def test_unexpected_error_has_a_code_and_no_detail(server: Server) -> None:
    app = create_app(server.settings, server.task_queue)
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "division" not in response.text


UNENCODABLE_CHANGES = {
    "surrogate in a key": build_record_change("categories", create_id(), {"\ud800": 1}),
    "surrogate in the id and kind": {"id": "\ud800", "kind": "\ud800"},
    "NaN": build_document_change(build_document(total=float("nan"))),
    "integer above 64 bits": build_document_change(build_document(ledgerTime=2**70)),
}


@pytest.mark.parametrize("change", UNENCODABLE_CHANGES.values(), ids=UNENCODABLE_CHANGES)
def test_value_that_postgresql_cannot_store_rejects_only_its_change(
    paid_owner: ApiClient, change: object
) -> None:
    body = json.dumps({"changes": [change, build_document_change()]})

    response = paid_owner.http.post(
        "/sync/push", content=body, headers=paid_owner.headers | JSON_HEADERS
    )

    assert [result["code"] for result in response.json()["results"]] == ["invalid_change", None]


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "surrogate"])
def test_text_that_postgresql_cannot_store_is_repaired(
    paid_owner: ApiClient, character: str
) -> None:
    name = f"Bolt{character}"
    changes = [
        build_record_change("categories", create_id(), {"name": name, "isDeleted": False}),
        build_document_change(build_document(lines=[build_line(name=name)])),
    ]
    body = json.dumps({"changes": changes})

    paid_owner.http.post("/sync/push", content=body, headers=paid_owner.headers | JSON_HEADERS)

    page = paid_owner.pull()
    assert page["records"]["categories"][0]["name"] == "Bolt\ufffd"
    assert page["documents"][0]["lines"][0]["name"] == "Bolt\ufffd"
