"""Fixed-window counters in PostgreSQL, shared by all API processes."""

import math
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from tillbook.clock import get_current_time
from tillbook.database import Model
from tillbook.errors import RateLimitedError
from tillbook.hashing import hash_secret
from tillbook.settings import Settings


class RateLimitWindow(Model):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def enforce_rate_limit(
    session: Session, settings: Settings, *, key: str, limit: int, window: timedelta
) -> None:
    """Count one request for `key`, and raise RateLimitedError above `limit` per `window`.

    The count is part of the caller's transaction, so a request that rolls back is not counted.
    """
    now = get_current_time()
    is_expired = RateLimitWindow.expires_at <= now
    request_count, expires_at = session.execute(
        insert(RateLimitWindow)
        .values(key_hash=hash_secret(settings, key), request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    ).one()
    if request_count > limit:
        raise RateLimitedError(
            "rate_limited",
            f"The limit of {limit} requests per {window} is exceeded.",
            count_seconds_until(expires_at),
        )


def count_seconds_until(moment: datetime) -> int:
    return max(1, math.ceil((moment - get_current_time()).total_seconds()))


def delete_expired_windows(session: Session) -> None:
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at < get_current_time()))
