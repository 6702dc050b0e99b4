from pathlib import Path

from fastapi import Request, status
from fastapi.responses import HTMLResponse, RedirectResponse

from tillbook.admin.csrf import derive_csrf_token
from tillbook.admin.sessions import generate_token, read_token, set_token_cookie
from tillbook.admin.times import format_utc_time
from tillbook.settings import Settings
from tillbook.web.rendering import PageRenderer

renderer = PageRenderer(Path(__file__).parent)


def render_page(
    request: Request, template_name: str, status_code: int = 200, **values: object
) -> HTMLResponse:
    """Render with the visitor's CSRF token, and give a new visitor the cookie behind it."""
    settings: Settings = request.app.state.settings
    existing_token = read_token(request)
    token = existing_token or generate_token()
    response = renderer.render_page(
        request,
        template_name,
        status_code,
        csrf_token=derive_csrf_token(settings, token),
        format_utc_time=format_utc_time,
        **values,
    )
    if not existing_token:
        set_token_cookie(response, settings, token)
    return response


def create_redirect(url: str) -> RedirectResponse:
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
