import math

from fastapi import APIRouter, Request, Response, status

from tillbook.admin.csrf import VerifiedForm
from tillbook.admin.pages import create_redirect, render_page, renderer
from tillbook.admin.paths import DOCUMENTS_PATH, SIGN_IN_PATH
from tillbook.admin.sessions import (
    end_session,
    find_session_user,
    generate_token,
    read_token,
    set_token_cookie,
    start_session,
)
from tillbook.auth import codes
from tillbook.auth.addresses import normalize_address
from tillbook.auth.service import find_user
from tillbook.dependencies import AppSettings, AppTaskQueue, ClientHost, DatabaseSession
from tillbook.errors import ApiError
from tillbook.web.locales import LANGUAGES

router = APIRouter()


def render_refusal(request: Request, template_name: str, address: str, error: ApiError) -> Response:
    localizer = renderer.create_localizer(request)
    key = f"signIn.errors.{error.code}"
    if error.retry_after_seconds is None:
        message = localizer.translate(key)
    else:
        message = localizer.translate(key, count=math.ceil(error.retry_after_seconds / 60))
    return render_page(request, template_name, error.status_code, address=address, error=message)


@router.get("/sign-in")
def show_sign_in(request: Request, session: DatabaseSession, settings: AppSettings) -> Response:
    if find_session_user(session, settings, read_token(request)):
        return create_redirect(DOCUMENTS_PATH)
    return render_page(request, "sign_in.html", address="", error=None)


@router.post("/sign-in")
def request_code(
    request: Request,
    form: VerifiedForm,
    client_host: ClientHost,
    session: DatabaseSession,
    settings: AppSettings,
    task_queue: AppTaskQueue,
) -> Response:
    """The answer is the same whether or not the address has an account."""
    typed_address = form.get("address", "").strip()
    is_resend = "resend" in form
    locale = renderer.create_localizer(request).locale
    try:
        address = normalize_address(typed_address)
        codes.request_code(
            session,
            settings,
            task_queue,
            address=address,
            client_host=client_host,
            language=next(language for language in LANGUAGES if language == locale.language),
        )
    except ApiError as error:
        # A refused request does not count towards the limits.
        session.rollback()
        template_name = "code.html" if is_resend else "sign_in.html"
        return render_refusal(request, template_name, typed_address, error)
    return render_page(request, "code.html", address=address, error=None, is_resent=is_resend)


@router.get("/verify")
def restart_sign_in() -> Response:
    return create_redirect(SIGN_IN_PATH)


@router.post("/verify")
def verify_code(
    request: Request, form: VerifiedForm, session: DatabaseSession, settings: AppSettings
) -> Response:
    typed_address = form.get("address", "")
    code = "".join(form.get("code", "").split())
    try:
        address = normalize_address(typed_address)
        codes.consume_code(session, settings, address=address, code=code)
    except ApiError as error:
        return render_refusal(request, "code.html", typed_address, error)

    user = find_user(session, address)
    if user is None:
        return render_page(
            request, "denied.html", status.HTTP_403_FORBIDDEN, reason="noShop", address=address
        )
    response = create_redirect(DOCUMENTS_PATH)
    set_token_cookie(response, settings, start_session(session, settings, user))
    return response


@router.post("/sign-out")
def sign_out(
    request: Request, _form: VerifiedForm, session: DatabaseSession, settings: AppSettings
) -> Response:
    end_session(session, settings, read_token(request))
    response = create_redirect(SIGN_IN_PATH)
    set_token_cookie(response, settings, generate_token())
    return response
