from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from tillbook.errors import PlanRequiredError
from tillbook.shops.models import Invitation, Membership, Shop


def select_staff_count(shop_id: UUID) -> Select[int]:
    return select(func.count()).where(Membership.shop_id == shop_id, ~Membership.is_primary_owner)


def check_limit_for_invitation(session: Session, shop: Shop) -> None:
    """Pending invitations count, so that each of them can be accepted."""
    invitation_query = select(func.count()).where(Invitation.shop_id == shop.id)
    invitation_count = session.scalars(invitation_query).one()
    check_limit(shop, session.scalars(select_staff_count(shop.id)).one() + invitation_count)


def check_limit_for_joining(session: Session, shop: Shop) -> None:
    check_limit(shop, session.scalars(select_staff_count(shop.id)).one())


def check_limit_for_member(session: Session, shop: Shop, membership: Membership) -> None:
    """After a downgrade, the plan covers the staff who joined first."""
    if not membership.is_primary_owner:
        query = select_staff_count(shop.id).where(Membership.created_at < membership.created_at)
        check_limit(shop, session.scalars(query).one())


def check_limit(shop: Shop, other_staff_count: int) -> None:
    if other_staff_count >= shop.plan.staff_limit:
        raise PlanRequiredError(f"The plan's staff limit is {shop.plan.staff_limit}.")
