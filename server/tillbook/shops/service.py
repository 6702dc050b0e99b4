from sqlalchemy.orm import Session

from tillbook.auth.models import User
from tillbook.errors import ConflictError
from tillbook.shops.models import Membership, Shop
from tillbook.shops.schemas import ShopCreationRequest


def lock_membership(session: Session, user: User) -> Membership | None:
    """Return the user's membership, and stop other requests from creating one meanwhile."""
    session.refresh(user, with_for_update={"key_share": True})
    return session.get(Membership, user.id)


def create_shop(session: Session, user: User, request: ShopCreationRequest) -> None:
    membership = lock_membership(session, user)
    if membership is not None:
        # An owner is repeating a request whose response was lost.
        if membership.is_primary_owner:
            return
        raise ConflictError("already_member", "The user already belongs to a shop.")

    shop = Shop(
        name=request.name,
        address=request.address or None,
        currency=request.currency,
        first_store_name=request.store_name,
    )
    session.add(shop)
    session.flush()
    session.add(Membership(user_id=user.id, shop_id=shop.id, role="owner", is_primary_owner=True))
    user.display_name = request.owner_name or user.display_name
