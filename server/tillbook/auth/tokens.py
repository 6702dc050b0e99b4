import secrets
from datetime import timedelta
from uuid import UUID

import jwt

from tillbook.auth.models import AuthSession
from tillbook.auth.schemas import Tokens
from tillbook.clock import get_current_time
from tillbook.errors import UnauthenticatedError
from tillbook.hashing import hash_secret
from tillbook.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "tillbook-api"
# Each refresh extends the session by this much.
SESSION_LIFETIME = timedelta(days=180)


def issue_tokens(settings: Settings, auth_session: AuthSession) -> Tokens:
    """Replace the refresh token of `auth_session`, and sign an access token for it."""
    now = get_current_time()
    refresh_token = secrets.token_urlsafe(32)
    auth_session.refresh_token_hash = hash_secret(settings, refresh_token)
    auth_session.expires_at = now + SESSION_LIFETIME
    claims = {
        "aud": AUDIENCE,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": now + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    access_token = jwt.encode(claims, load_signing_key(settings), ALGORITHM)
    return Tokens(access_token=access_token, refresh_token=refresh_token)


def read_auth_session_id(settings: Settings, access_token: str) -> UUID:
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("invalid_token", "The access token is not valid.") from None
    return UUID(claims["sid"])


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
