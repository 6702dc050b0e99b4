import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket, status
from pydantic import ValidationError
from sqlalchemy.orm import Session

from tillbook.auth.identity import load_identity
from tillbook.auth.tokens import read_auth_session_id
from tillbook.dependencies import Context
from tillbook.errors import ApiError
from tillbook.schemas import Schema
from tillbook.signals.sockets import serve_signals

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class AuthenticationFrame(Schema):
    access_token: str


@router.websocket("/sync/socket")
async def open_socket(websocket: WebSocket, context: Context) -> None:
    """Available on every plan. The token comes in the first frame, since URLs reach proxy logs."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        frame = AuthenticationFrame.model_validate_json(message.get("text") or "")
        auth_session_id = read_auth_session_id(context.settings, frame.access_token)
    except (TimeoutError, ValidationError, ApiError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "invalid_token")
        return

    def authorize(session: Session) -> UUID:
        return load_identity(session, auth_session_id).require_actor().shop.id

    await serve_signals(websocket, context, authorize)
