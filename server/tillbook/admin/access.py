"""Session, role and plan are read on each request, so a change to any of them is immediate."""

from dataclasses import dataclass
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from tillbook.admin.sessions import find_session_user, read_token
from tillbook.auth.models import User
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.errors import ApiError, PlanRequiredError
from tillbook.settings import Settings
from tillbook.shops.models import Membership, Shop
from tillbook.staff.limits import check_limit_for_member

DenialReason = Literal["signedOut", "noShop", "notOwner", "freePlan", "lapsedPlan", "staffLimit"]


class AccessDeniedError(ApiError):
    status_code = 403

    def __init__(self, reason: DenialReason, user: User | None = None) -> None:
        super().__init__("access_denied", f"The back office is refused with reason={reason}.")
        self.reason = reason
        # Copied now, because the rollback that this error causes expires `user`.
        self.address = (user.email or user.phone) if user else None


@dataclass(frozen=True)
class Owner:
    user: User
    shop: Shop
    membership: Membership


def load_owner(session: Session, settings: Settings, token: str) -> Owner:
    """Return the owner of a paid shop, or raise AccessDeniedError."""
    user = find_session_user(session, settings, token)
    if user is None:
        raise AccessDeniedError("signedOut")
    membership = session.get(Membership, user.id)
    if membership is None:
        raise AccessDeniedError("noShop", user)
    if membership.role != "owner":
        raise AccessDeniedError("notOwner", user)
    shop = session.get_one(Shop, membership.shop_id)
    if shop.plan.tier == "free":
        raise AccessDeniedError("lapsedPlan" if shop.plan_expires_at else "freePlan", user)
    try:
        check_limit_for_member(session, shop, membership)
    except PlanRequiredError:
        raise AccessDeniedError("staffLimit", user) from None
    return Owner(user, shop, membership)


def get_owner(request: Request, session: DatabaseSession, settings: AppSettings) -> Owner:
    return load_owner(session, settings, read_token(request))


CurrentOwner = Annotated[Owner, Depends(get_owner)]
