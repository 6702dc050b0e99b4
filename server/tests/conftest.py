from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from dev.api_client import ApiClient
from dev.databases import create_temporary_database
from tests.support.fakes import InlineTaskQueue, RecordingSender, ScriptedVerifier
from tests.support.http_stub import HttpStub, run_http_stub
from tests.support.server import MEDIUM_PLAN_ID, SECRET_KEY, Server
from tillbook.database import (
    Model,
    SessionFactory,
    create_database_engine,
    create_session_factory,
)
from tillbook.main import create_app
from tillbook.settings import Settings
from tillbook.worker_context import WorkerContext


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def session_factory(database_url: str) -> Iterator[SessionFactory]:
    """Tests commit for real, so each one empties the tables afterwards."""
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    """Production's defaults, but for the resend interval. A test may assign to any field."""
    return Settings(
        _env_file=None,
        secret_key=SecretStr(SECRET_KEY),
        database_url=database_url,
        broker_url="memory://",
        public_url="http://testserver",
        files_directory=tmp_path / "files",
        code_resend_interval_seconds=0,
    )


@pytest.fixture
def server(settings: Settings, session_factory: SessionFactory) -> Iterator[Server]:
    email_sender, sms_sender, verifier = RecordingSender(), RecordingSender(), ScriptedVerifier()
    task_queue = InlineTaskQueue(
        WorkerContext(
            settings,
            session_factory,
            email_sender,
            sms_sender,
            {"apple": verifier, "google": verifier},
        )
    )
    with TestClient(create_app(settings, task_queue)) as http:
        yield Server(
            http, settings, session_factory, task_queue, email_sender, sms_sender, verifier
        )


@pytest.fixture
def owner(server: Server) -> ApiClient:
    """The owner of a shop on the free plan."""
    return server.create_owner()


@pytest.fixture
def paid_owner(server: Server) -> ApiClient:
    return server.create_owner(MEDIUM_PLAN_ID)


@pytest.fixture
def other_owner(server: Server) -> ApiClient:
    """The owner of a second shop, on a paid plan so that only tenancy can refuse them."""
    return server.create_owner(MEDIUM_PLAN_ID)


@pytest.fixture
def http_stub() -> Iterator[HttpStub]:
    with run_http_stub() as stub:
        yield stub
