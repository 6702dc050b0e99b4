import hmac
from typing import Annotated

from fastapi import Depends, Request

from tillbook.admin.sessions import read_token
from tillbook.dependencies import AppSettings
from tillbook.errors import ApiError
from tillbook.hashing import hash_secret
from tillbook.settings import Settings
from tillbook.web.origins import has_foreign_origin


class CsrfError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("csrf_failed", message)


def derive_csrf_token(settings: Settings, session_token: str) -> str:
    return hash_secret(settings, f"csrf:{session_token}")


async def read_verified_form(request: Request, settings: AppSettings) -> dict[str, str]:
    """Return the form's fields, or raise CsrfError unless one of our pages submitted it."""
    if has_foreign_origin(request, settings):
        raise CsrfError("The Origin header names another site.")
    async with request.form(max_files=0) as form:
        # PostgreSQL text cannot hold NUL.
        fields = {name: str(value).replace("\x00", "") for name, value in form.items()}
    session_token = read_token(request)
    expected = derive_csrf_token(settings, session_token).encode()
    actual = fields.get("csrf_token", "").encode(errors="replace")
    if not session_token or not hmac.compare_digest(actual, expected):
        raise CsrfError("csrf_token does not match the session cookie.")
    return fields


# List it before the parameters that use the database, so that a slow upload holds no connection.
VerifiedForm = Annotated[dict[str, str], Depends(read_verified_form)]
