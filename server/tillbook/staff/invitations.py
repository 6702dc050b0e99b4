from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillbook.auth.models import User
from tillbook.errors import ConflictError, NotFoundError, PlanRequiredError
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Invitation, Membership
from tillbook.shops.service import lock_membership


def accept_invitation(session: Session, user: User, invitation_id: UUID) -> None:
    if lock_membership(session, user) is not None:
        raise ConflictError("already_member", "The user already belongs to a shop.")
    invitation = session.scalar(select(Invitation).filter_by(id=invitation_id, phone=user.phone))
    if invitation is None:
        raise NotFoundError(f"Invitation {invitation_id} does not exist.")
    shop = lock_shop(session, invitation.shop_id)
    if count_staff(session, shop.id) >= shop.plan.staff_limit:
        raise PlanRequiredError(f"The plan's staff limit is {shop.plan.staff_limit}.")

    session.add(
        Membership(
            user_id=user.id,
            shop_id=shop.id,
            role=invitation.role,
            store_id=invitation.store_id,
            permissions=invitation.permissions,
        )
    )
    user.display_name = invitation.display_name
    session.delete(invitation)


def count_staff(session: Session, shop_id: UUID) -> int:
    return session.scalars(
        select(func.count()).where(Membership.shop_id == shop_id, ~Membership.is_primary_owner)
    ).one()
