"""Who is calling. It is read from the database on each request, so revocation is immediate."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.auth.models import AuthSession, User
from tillbook.errors import PermissionDeniedError, UnauthenticatedError
from tillbook.shops.models import Device, Membership, Shop


@dataclass(frozen=True)
class Actor:
    """A signed-in user in their shop."""

    user: User
    shop: Shop
    membership: Membership
    device: Device


@dataclass(frozen=True)
class Identity:
    """A signed-in user, whose `actor` is None until they create or join a shop."""

    auth_session: AuthSession
    user: User
    actor: Actor | None

    def require_actor(self) -> Actor:
        if self.actor is None:
            raise PermissionDeniedError("The user has no shop.")
        return self.actor


IDENTITY_QUERY = (
    select(AuthSession, User, Device, Shop, Membership)
    .join(User, User.id == AuthSession.user_id)
    .outerjoin(Device, Device.id == AuthSession.device_id)
    .outerjoin(Shop, Shop.id == Device.shop_id)
    .outerjoin(Membership, (Membership.user_id == User.id) & (Membership.shop_id == Shop.id))
)


def load_identity(session: Session, auth_session_id: UUID) -> Identity:
    row = session.execute(IDENTITY_QUERY.where(AuthSession.id == auth_session_id)).one_or_none()
    if row is None:
        raise UnauthenticatedError("invalid_token", "The session has ended.")
    auth_session, user, device, shop, membership = row
    if device is None:
        return Identity(auth_session, user, actor=None)
    if membership is None:
        raise UnauthenticatedError("membership_removed", "The user was removed from the shop.")
    if device.revoked_at is not None:
        raise UnauthenticatedError("device_revoked", "The device was revoked.")
    return Identity(auth_session, user, Actor(user, shop, membership, device))
