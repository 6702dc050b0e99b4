from fastapi import FastAPI, Request, Response

from tillbook.admin.access import AccessDeniedError
from tillbook.admin.csrf import CsrfError
from tillbook.admin.pages import create_redirect, render_page, renderer
from tillbook.admin.paths import SIGN_IN_PATH


def register_admin_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AccessDeniedError)
    async def handle_access_denied(request: Request, error: AccessDeniedError) -> Response:
        if error.reason == "signedOut":
            return create_redirect(SIGN_IN_PATH)
        return render_page(
            request, "denied.html", error.status_code, reason=error.reason, address=error.address
        )

    @app.exception_handler(CsrfError)
    async def handle_csrf_failure(request: Request, error: CsrfError) -> Response:
        # A cross-site POST carries no cookie, and issuing one would replace the owner's session.
        return renderer.render_page(request, "expired.html", error.status_code)
