"""What a route can ask for, apart from the caller's identity (see auth/dependencies.py)."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tillbook.database import SessionFactory
from tillbook.settings import Settings
from tillbook.signals.hub import SignalHub
from tillbook.task_queue import TaskQueue


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    task_queue: TaskQueue
    session_factory: SessionFactory
    connection_semaphore: asyncio.Semaphore
    signal_hub: SignalHub


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: Context) -> Settings:
    return context.settings


async def get_task_queue(context: Context) -> TaskQueue:
    return context.task_queue


async def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def reserve_connection(context: Context) -> AsyncIterator[None]:
    """Queue requests on the event loop.

    If they waited for the pool in worker threads, they could take every thread from the requests
    that hold the connections, and deadlock.
    """
    async with context.connection_semaphore:
        yield


def open_session(
    context: Context, _reservation: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    """One transaction per request: committed before the response, rolled back on an exception."""
    with context.session_factory() as session:
        yield session
        session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppTaskQueue = Annotated[TaskQueue, Depends(get_task_queue)]
ClientHost = Annotated[str, Depends(get_client_host)]
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
