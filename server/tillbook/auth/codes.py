"""One-time sign-in codes. The app and the back office both sign in through these functions."""

import hmac
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.auth.models import SignInCode
from tillbook.clock import get_current_time
from tillbook.errors import InvalidInputError, RateLimitedError
from tillbook.hashing import hash_secret
from tillbook.messaging.templates import DEFAULT_LANGUAGE, Language
from tillbook.rate_limits import count_seconds_until, enforce_rate_limit
from tillbook.settings import Settings
from tillbook.task_queue import TaskQueue

DELIVER_CODE_TASK = "auth.deliver_code"
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=30)


def request_code(
    session: Session,
    settings: Settings,
    task_queue: TaskQueue,
    *,
    address: str,
    client_host: str,
    language: Language | None = None,
) -> None:
    """Commit a request for the normalized `address`, and enqueue its delivery.

    The worker generates the code, so that it is never stored in the broker.
    """
    enforce_send_limits(session, settings, address, client_host)
    request_id = uuid4()
    new_values = {
        "request_id": request_id,
        "language": language or DEFAULT_LANGUAGE,
        "requested_at": get_current_time(),
        "code_hash": None,
    }
    sign_in_code = session.scalars(
        insert(SignInCode)
        .values(address=address, **new_values)
        .on_conflict_do_update(index_elements=[SignInCode.address], set_=new_values)
        .returning(SignInCode)
    ).one()
    enforce_lockout(sign_in_code)
    session.commit()
    task_queue.enqueue(DELIVER_CODE_TASK, str(request_id))


def enforce_send_limits(
    session: Session, settings: Settings, address: str, client_host: str
) -> None:
    hour = timedelta(hours=1)
    limits = (
        (f"code-interval:{address}", 1, timedelta(seconds=settings.code_resend_interval_seconds)),
        (f"code-address:{address}", settings.hourly_codes_per_address, hour),
        (f"code-client:{client_host}", settings.hourly_codes_per_client, hour),
    )
    for key, limit, window in limits:
        enforce_rate_limit(session, settings, key=key, limit=limit, window=window)


def consume_code(session: Session, settings: Settings, *, address: str, code: str) -> None:
    """Use up the code of the normalized `address`, or raise an ApiError."""
    now = get_current_time()
    sign_in_code = session.get(SignInCode, address, with_for_update=True)
    if sign_in_code is None or sign_in_code.requested_at + CODE_LIFETIME <= now:
        raise InvalidInputError("code_expired", "The address has no current code.")
    enforce_lockout(sign_in_code)

    code_hash = hash_code(settings, sign_in_code.request_id, code)
    if not hmac.compare_digest(code_hash, sign_in_code.code_hash or ""):
        sign_in_code.failure_count += 1
        sign_in_code.last_failed_at = now
        # The error rolls the request's transaction back, and the count has to survive that.
        session.commit()
        raise InvalidInputError("invalid_code", "The code does not match.")
    session.delete(sign_in_code)


def enforce_lockout(sign_in_code: SignInCode) -> None:
    if sign_in_code.last_failed_at is None:
        return
    lockout_end = sign_in_code.last_failed_at + LOCKOUT_DURATION
    if lockout_end <= get_current_time():
        sign_in_code.failure_count = 0
    elif sign_in_code.failure_count >= MAX_FAILURE_COUNT:
        raise RateLimitedError(
            "too_many_attempts",
            f"The address is locked after {MAX_FAILURE_COUNT} wrong codes.",
            count_seconds_until(lockout_end),
        )


def hash_code(settings: Settings, request_id: UUID, code: str) -> str:
    return hash_secret(settings, f"{request_id}:{code}")


def delete_expired_codes(session: Session) -> None:
    cutoff = get_current_time() - CODE_LIFETIME - LOCKOUT_DURATION
    session.execute(delete(SignInCode).where(SignInCode.requested_at < cutoff))
