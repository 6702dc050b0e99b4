from uuid import UUID

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_sender import FakeSender, SentMessage
from dev.fake_verifier import FakeVerifier
from dev.plans import set_plan
from tillbook.billing.plans import PLANS_BY_ID
from tillbook.database import create_database_engine, create_session_factory
from tillbook.dependencies import DatabaseSession
from tillbook.errors import NotFoundError
from tillbook.main import create_app
from tillbook.schemas import Schema
from tillbook.settings import Settings
from tillbook.task_queue import CeleryTaskQueue
from tillbook.worker_context import WorkerContext

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
MAX_LISTED_MESSAGE_COUNT = 50


class PlanOverride(Schema):
    plan_id: str | None


def create_development_app(settings: Settings) -> FastAPI:
    """Return the production app, plus what the browser preview needs."""
    app = create_app(settings, CeleryTaskQueue(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.get("/dev/messages", include_in_schema=False)
    def list_messages(address: str | None = None) -> list[SentMessage]:
        return FakeSender(settings).list_messages(address)[:MAX_LISTED_MESSAGE_COUNT]

    @app.put("/dev/shops/{shop_id}/plan", include_in_schema=False)
    def override_plan(shop_id: UUID, body: PlanOverride, session: DatabaseSession) -> None:
        if body.plan_id is not None and body.plan_id not in PLANS_BY_ID:
            raise NotFoundError(f"Plan {body.plan_id} does not exist.")
        set_plan(session, shop_id, body.plan_id)

    return app


def create_development_worker_context(settings: Settings) -> WorkerContext:
    return WorkerContext(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        email_sender=FakeSender(settings),
        sms_sender=FakeSender(settings),
        receipt_verifiers={"apple": FakeVerifier(), "google": FakeVerifier()},
    )
