"""The session cookie holds a random token.

A visitor gets one before signing in, so that the sign-in forms have a CSRF token too. Signing in
replaces it, and only then does the database know it.
"""

import secrets
from datetime import timedelta
from urllib.parse import urlsplit

from fastapi import Response
from fastapi.requests import HTTPConnection
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tillbook.admin.models import BrowserSession
from tillbook.admin.paths import ROOT_PATH
from tillbook.auth.models import User
from tillbook.clock import get_current_time
from tillbook.hashing import hash_secret
from tillbook.settings import Settings
from tillbook.shops.models import Membership
from tillbook.signals.publishing import publish_signal

COOKIE_NAME = "tillbook_session"
SESSION_LIFETIME = timedelta(days=14)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def read_token(connection: HTTPConnection) -> str:
    """Return an empty string if the cookie is missing."""
    return connection.cookies.get(COOKIE_NAME, "")


def set_token_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=ROOT_PATH,
        secure=urlsplit(settings.public_url).scheme == "https",
        httponly=True,
        samesite="lax",
    )


def start_session(session: Session, settings: Settings, user: User) -> str:
    """Return the new session's token."""
    token = generate_token()
    session.add(
        BrowserSession(
            token_hash=hash_secret(settings, token),
            user_id=user.id,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return token


def find_session_user(session: Session, settings: Settings, token: str) -> User | None:
    return session.scalar(
        select(User)
        .join(BrowserSession)
        .where(
            BrowserSession.token_hash == hash_secret(settings, token),
            BrowserSession.expires_at > get_current_time(),
        )
    )


def end_session(session: Session, settings: Settings, token: str) -> None:
    user_id = session.scalar(
        delete(BrowserSession)
        .filter_by(token_hash=hash_secret(settings, token))
        .returning(BrowserSession.user_id)
    )
    membership = session.get(Membership, user_id) if user_id else None
    if membership is not None:
        # Makes the session's open sockets authorize again, which closes them.
        publish_signal(session, membership.shop_id, "account")


def delete_expired_browser_sessions(session: Session) -> None:
    session.execute(delete(BrowserSession).where(BrowserSession.expires_at < get_current_time()))
