import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from tillbook import health
from tillbook.admin.error_handlers import register_admin_error_handlers
from tillbook.admin.router import router as admin_router
from tillbook.auth.router import router as auth_router
from tillbook.billing.router import router as billing_router
from tillbook.catalog.router import router as catalog_router
from tillbook.database import create_database_engine, create_session_factory
from tillbook.dependencies import AppContext
from tillbook.error_handlers import register_error_handlers
from tillbook.errors import ErrorResponse
from tillbook.files.router import router as files_router
from tillbook.logs import RequestLogMiddleware
from tillbook.printing.cloudprnt import router as cloudprnt_router
from tillbook.printing.router import router as printing_router
from tillbook.settings import Settings
from tillbook.shops.router import router as shops_router
from tillbook.signals.hub import SignalHub
from tillbook.signals.router import router as signals_router
from tillbook.staff.router import router as staff_router
from tillbook.storefront.pages import router as storefront_pages_router
from tillbook.storefront.router import router as storefront_router
from tillbook.sync.router import router as sync_router
from tillbook.task_queue import TaskQueue
from tillbook.web import static_files
from tillbook.web.error_pages import ErrorPageMiddleware

DEFAULT_MAX_BODY_BYTES = 64 * 1024

ROUTERS = (
    health.router,
    auth_router,
    shops_router,
    staff_router,
    billing_router,
    sync_router,
    signals_router,
    files_router,
    catalog_router,
    static_files.router,
    printing_router,
    cloudprnt_router,
    admin_router,
    storefront_router,
    storefront_pages_router,
)


def create_routed_app() -> FastAPI:
    """Return the routes without their resources, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Tillbook API",
        version="1.0.0",
        lifespan=open_resources,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # The interactive documentation loads its scripts from a CDN.
        docs=None,
        # A route that takes more sets its own `max_body_size`.
        max_body_size=DEFAULT_MAX_BODY_BYTES,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, task_queue: TaskQueue) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    app.state.task_queue = task_queue
    register_error_handlers(app)
    register_admin_error_handlers(app)
    app.add_middleware(ErrorPageMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    signal_hub = SignalHub(settings.database_url)
    app.state.context = AppContext(
        settings=settings,
        task_queue=app.state.task_queue,
        session_factory=create_session_factory(engine),
        connection_semaphore=asyncio.Semaphore(settings.database_pool_size),
        signal_hub=signal_hub,
    )
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(signal_hub.listen_forever())
        yield
        listener.cancel()
    engine.dispose()
