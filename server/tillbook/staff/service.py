from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from tillbook.errors import ConflictError, NotFoundError
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Device, Invitation, Membership
from tillbook.signals.publishing import publish_signal
from tillbook.staff.schemas import StaffAccess, StaffInvitation, StaffList, StaffMember


def list_staff(session: Session, shop_id: UUID) -> StaffList:
    last_sync_query = select(func.max(Device.last_synced_at)).where(
        Device.shop_id == shop_id, Device.user_id == Membership.user_id
    )
    member_rows = session.execute(
        select(Membership, last_sync_query.scalar_subquery())
        .where(Membership.shop_id == shop_id)
        .options(joinedload(Membership.user))
        .order_by(Membership.created_at)
    )
    members = [
        StaffMember(
            user_id=membership.user_id,
            display_name=membership.user.display_name,
            phone=membership.user.phone,
            email=membership.user.email,
            role=membership.role,
            is_primary_owner=membership.is_primary_owner,
            store_id=membership.store_id,
            permissions=membership.permissions,
            last_synced_at=last_synced_at,
        )
        for membership, last_synced_at in member_rows
    ]
    invitations = session.scalars(
        select(Invitation).filter_by(shop_id=shop_id).order_by(Invitation.created_at)
    )
    return StaffList(
        members=members, invitations=[StaffInvitation.model_validate(item) for item in invitations]
    )


def update_member(session: Session, shop_id: UUID, user_id: UUID, access: StaffAccess) -> None:
    membership = lock_editable_membership(session, shop_id, user_id)
    membership.role = access.role
    membership.store_id = access.store_id
    membership.permissions = access.permissions
    publish_signal(session, shop_id, "account")


def remove_member(session: Session, shop_id: UUID, user_id: UUID) -> None:
    session.delete(lock_editable_membership(session, shop_id, user_id))
    publish_signal(session, shop_id, "account")


def lock_editable_membership(session: Session, shop_id: UUID, user_id: UUID) -> Membership:
    lock_shop(session, shop_id)
    membership = session.scalar(select(Membership).filter_by(shop_id=shop_id, user_id=user_id))
    if membership is None:
        raise NotFoundError(f"User {user_id} is not a member of the shop.")
    if membership.is_primary_owner:
        raise ConflictError("primary_owner", "The primary owner cannot be changed or removed.")
    return membership
