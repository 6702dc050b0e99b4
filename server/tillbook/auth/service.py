from uuid import uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tillbook.auth.addresses import is_email_address, normalize_address
from tillbook.auth.codes import consume_code
from tillbook.auth.identity import load_identity
from tillbook.auth.models import AuthSession, User
from tillbook.auth.schemas import SignInResponse, Tokens, VerificationRequest
from tillbook.auth.tokens import issue_tokens
from tillbook.clock import get_current_time
from tillbook.errors import UnauthenticatedError
from tillbook.hashing import hash_secret
from tillbook.schemas import MAX_NAME_LENGTH
from tillbook.settings import Settings
from tillbook.shops.accounts import load_account
from tillbook.shops.models import Device
from tillbook.signals.publishing import publish_signal


def sign_in(session: Session, settings: Settings, request: VerificationRequest) -> SignInResponse:
    address = normalize_address(request.address)
    consume_code(session, settings, address=address, code=request.code)
    user = find_user(session, address) or create_user(session, address)
    auth_session = AuthSession(
        id=uuid4(),
        user_id=user.id,
        installation_id=request.installation_id,
        device_name=request.device_name,
    )
    tokens = issue_tokens(settings, auth_session)
    session.add(auth_session)
    return SignInResponse(tokens=tokens, account=load_account(session, auth_session))


def find_user(session: Session, address: str) -> User | None:
    column = User.email if is_email_address(address) else User.phone
    return session.scalar(select(User).where(column == address))


def create_user(session: Session, address: str) -> User:
    if is_email_address(address):
        user = User(email=address, display_name=address.partition("@")[0][:MAX_NAME_LENGTH])
    else:
        user = User(phone=address, display_name=address)
    session.add(user)
    session.flush()
    return user


def refresh_tokens(session: Session, settings: Settings, refresh_token: str) -> Tokens:
    token_hash = hash_secret(settings, refresh_token)
    auth_session = session.scalar(
        select(AuthSession)
        .where(match_refresh_token(token_hash), AuthSession.expires_at > get_current_time())
        .with_for_update()
    )
    if auth_session is None:
        raise UnauthenticatedError("invalid_token", "The refresh token is not valid.")
    # Raises for a revoked device or a removed user.
    load_identity(session, auth_session.id)
    # The response can be lost, so this token stays valid until its successor is used.
    auth_session.previous_refresh_token_hash = token_hash
    return issue_tokens(settings, auth_session)


def sign_out(session: Session, settings: Settings, refresh_token: str) -> None:
    token_hash = hash_secret(settings, refresh_token)
    device_id = session.scalar(
        delete(AuthSession).where(match_refresh_token(token_hash)).returning(AuthSession.device_id)
    )
    device = session.get(Device, device_id) if device_id else None
    if device is not None:
        publish_signal(session, device.shop_id, "account")


def match_refresh_token(token_hash: str) -> ColumnElement[bool]:
    return (AuthSession.refresh_token_hash == token_hash) | (
        AuthSession.previous_refresh_token_hash == token_hash
    )


def delete_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))
