import asyncio
from collections.abc import Callable
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tillbook.dependencies import AppContext
from tillbook.errors import ApiError

# Returns the id of the caller's shop, or raises an ApiError.
Authorizer = Callable[[Session], UUID]


async def serve_signals(websocket: WebSocket, context: AppContext, authorize: Authorizer) -> None:
    """Send `{"type": "ready"}`, then `{"type": kind}` per signal, on an accepted `websocket`.

    `authorize` runs again on each `account` signal. If it fails, the socket closes with code 1008
    and the error's code as the reason.
    """
    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(wait_for_disconnect(websocket))
            tasks.create_task(forward_signals(websocket, context, authorize))
    except* WebSocketDisconnect:
        pass  # The normal end of a socket.


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    raise WebSocketDisconnect


async def forward_signals(websocket: WebSocket, context: AppContext, authorize: Authorizer) -> None:
    try:
        shop_id = await run_authorizer(context, authorize)
        with context.signal_hub.subscribe(shop_id) as subscription:
            # A revocation between the first check and the subscription was not signalled.
            await run_authorizer(context, authorize)
            await websocket.send_json({"type": "ready"})
            while True:
                for kind in await subscription.wait_for_kinds():
                    if kind == "account":
                        await run_authorizer(context, authorize)
                    await websocket.send_json({"type": kind})
    except ApiError as error:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
    except OperationalError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "service_unavailable")


async def run_authorizer(context: AppContext, authorize: Authorizer) -> UUID:
    """Use a short transaction, so that an open socket holds no database connection."""

    def authorize_in_session() -> UUID:
        with context.session_factory() as session:
            return authorize(session)

    async with context.connection_semaphore:
        return await run_in_threadpool(authorize_in_session)
