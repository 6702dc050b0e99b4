"""Shows a browser a page where the app would get an error in JSON."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tillbook.web.rendering import WEB_DIRECTORY, PageRenderer

renderer = PageRenderer(WEB_DIRECTORY)


def get_error_name(status_code: int) -> str:
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return "unavailable"
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return "rateLimited"
    if status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.METHOD_NOT_ALLOWED):
        return "notFound"
    return "refused"


def is_error_without_page(start_message: Message) -> bool:
    content_type = Headers(raw=start_message["headers"]).get("content-type", "")
    is_error: bool = start_message["status"] >= HTTPStatus.BAD_REQUEST
    return is_error and not content_type.startswith("text/html")


class ErrorPageMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "text/html" not in Headers(scope=scope).get("accept", ""):
            await self._app(scope, receive, send)
            return

        has_started = is_replaced = False

        async def send_error_page(status_code: int) -> None:
            error_name = get_error_name(status_code)
            request = HTTPConnection(scope)
            page = renderer.render_page(request, "error.html", status_code, error_name=error_name)
            await page(scope, receive, send)

        async def send_or_replace(message: Message) -> None:
            nonlocal has_started, is_replaced
            if message["type"] == "http.response.start":
                has_started, is_replaced = True, is_error_without_page(message)
                if is_replaced:
                    await send_error_page(message["status"])
            if not is_replaced:
                await send(message)

        try:
            await self._app(scope, receive, send_or_replace)
        except Exception:
            if not has_started:
                await send_error_page(HTTPStatus.INTERNAL_SERVER_ERROR)
            raise
