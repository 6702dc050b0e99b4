from uuid import UUID

from fastapi import APIRouter, Request, Response, WebSocket, status
from sqlalchemy.orm import Session

from tillbook.admin import documents_router, products_router, sign_in_router
from tillbook.admin.access import CurrentOwner, load_owner
from tillbook.admin.pages import create_redirect, render_page
from tillbook.admin.paths import DOCUMENTS_PATH, ROOT_PATH
from tillbook.admin.sessions import read_token
from tillbook.dependencies import Context
from tillbook.signals.sockets import serve_signals
from tillbook.web.origins import is_same_origin

router = APIRouter(prefix=ROOT_PATH, include_in_schema=False)
router.include_router(sign_in_router.router)
router.include_router(documents_router.router)
router.include_router(products_router.router)


@router.get("")
@router.get("/")
def open_back_office() -> Response:
    return create_redirect(DOCUMENTS_PATH)


@router.websocket("/socket")
async def open_browser_socket(websocket: WebSocket, context: Context) -> None:
    # The same-origin policy does not cover WebSockets.
    if not is_same_origin(websocket, context.settings):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    def authorize(session: Session) -> UUID:
        return load_owner(session, context.settings, read_token(websocket)).shop.id

    await websocket.accept()
    await serve_signals(websocket, context, authorize)


@router.get("/{_path:path}")
def show_not_found(request: Request, owner: CurrentOwner) -> Response:
    return render_page(request, "not_found.html", status.HTTP_404_NOT_FOUND, owner=owner)
