from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tillbook.auth.addresses import normalize_phone
from tillbook.auth.models import User
from tillbook.errors import ConflictError, NotFoundError
from tillbook.messaging.templates import DEFAULT_LANGUAGE
from tillbook.rate_limits import enforce_rate_limit
from tillbook.settings import Settings
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Invitation, Membership
from tillbook.shops.service import lock_membership
from tillbook.signals.publishing import publish_signal
from tillbook.staff.limits import check_limit_for_invitation, check_limit_for_joining
from tillbook.staff.schemas import InvitationRequest


def create_invitation(
    session: Session, settings: Settings, shop_id: UUID, request: InvitationRequest
) -> Invitation:
    """Invite a phone number, replacing its pending invitation to this shop."""
    phone = normalize_phone(request.phone, request.region)
    shop = lock_shop(session, shop_id)
    member_query = select(Membership).filter_by(shop_id=shop_id).join(User).filter_by(phone=phone)
    if session.scalar(member_query) is not None:
        raise ConflictError("already_member", "The phone number belongs to a member of the shop.")
    session.execute(delete(Invitation).filter_by(shop_id=shop_id, phone=phone))
    check_limit_for_invitation(session, shop)
    enforce_rate_limit(
        session,
        settings,
        key=f"invitation:{shop_id}",
        limit=settings.daily_invitations_per_shop,
        window=timedelta(days=1),
    )

    invitation = Invitation(
        shop_id=shop_id,
        phone=phone,
        display_name=request.display_name,
        language=request.language or DEFAULT_LANGUAGE,
        role=request.role,
        store_id=request.store_id,
        permissions=request.permissions,
    )
    session.add(invitation)
    return invitation


def cancel_invitation(session: Session, shop_id: UUID, invitation_id: UUID) -> None:
    lock_shop(session, shop_id)
    session.delete(get_invitation(session, id=invitation_id, shop_id=shop_id))


def accept_invitation(session: Session, user: User, invitation_id: UUID) -> None:
    if lock_membership(session, user) is not None:
        raise ConflictError("already_member", "The user already belongs to a shop.")
    shop = lock_shop(session, get_invitation(session, id=invitation_id, phone=user.phone).shop_id)
    # Read it again under the lock, since the owner may have cancelled it meanwhile.
    invitation = get_invitation(session, id=invitation_id)
    check_limit_for_joining(session, shop)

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
    publish_signal(session, shop.id, "account")


def get_invitation(session: Session, **column_values: object) -> Invitation:
    invitation = session.scalar(select(Invitation).filter_by(**column_values))
    if invitation is None:
        raise NotFoundError("The invitation does not exist.")
    return invitation
