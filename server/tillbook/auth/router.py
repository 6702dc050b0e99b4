from fastapi import APIRouter, status

from tillbook.auth import codes, service
from tillbook.auth.addresses import normalize_address
from tillbook.auth.schemas import (
    CodeRequest,
    CodeResponse,
    RefreshRequest,
    SignInResponse,
    Tokens,
    VerificationRequest,
)
from tillbook.dependencies import AppSettings, AppTaskQueue, ClientHost, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=status.HTTP_202_ACCEPTED)
def request_code(
    body: CodeRequest,
    client_host: ClientHost,
    session: DatabaseSession,
    settings: AppSettings,
    task_queue: AppTaskQueue,
) -> CodeResponse:
    """Send a six-digit code. Errors: `invalid_address`, `rate_limited`, `too_many_attempts`."""
    address = normalize_address(body.address, body.region)
    codes.request_code(
        session,
        settings,
        task_queue,
        address=address,
        client_host=client_host,
        language=body.language,
    )
    return CodeResponse(address=address, resend_after_seconds=settings.code_resend_interval_seconds)


@router.post("/verify")
def verify_code(
    body: VerificationRequest, session: DatabaseSession, settings: AppSettings
) -> SignInResponse:
    """Sign in. Errors: `invalid_code`, `code_expired`, `too_many_attempts`, `device_revoked`."""
    return service.sign_in(session, settings, body)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, session: DatabaseSession, settings: AppSettings) -> Tokens:
    """Rotate both tokens. Errors: `invalid_token`, `device_revoked`, `membership_removed`."""
    return service.refresh_tokens(session, settings, body.refresh_token)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(body: RefreshRequest, session: DatabaseSession, settings: AppSettings) -> None:
    """End the session of `refreshToken`. An unknown token is not an error."""
    service.sign_out(session, settings, body.refresh_token)
