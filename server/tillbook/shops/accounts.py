from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tillbook.auth.identity import load_identity
from tillbook.auth.models import AuthSession, User
from tillbook.clock import get_current_time
from tillbook.shops.devices import register_device
from tillbook.shops.models import Invitation, Membership, Shop
from tillbook.shops.schemas import (
    Account,
    AccountDevice,
    AccountInvitation,
    AccountMembership,
    AccountShop,
    AccountUser,
)


def load_account(session: Session, auth_session: AuthSession) -> Account:
    """Describe the session, after registering its device if the user has gained a shop."""
    if auth_session.device_id is None:
        membership = session.get(Membership, auth_session.user_id)
        if membership is not None:
            register_device(session, auth_session, membership)

    identity = load_identity(session, auth_session.id)
    actor = identity.actor
    return Account(
        user=AccountUser.model_validate(identity.user),
        shop=describe_shop(actor.shop) if actor else None,
        membership=AccountMembership.model_validate(actor.membership) if actor else None,
        device=AccountDevice.model_validate(actor.device) if actor else None,
        invitations=[] if actor else list_received_invitations(session, identity.user),
        server_time=get_current_time(),
    )


def describe_shop(shop: Shop) -> AccountShop:
    plan = shop.plan
    return AccountShop(
        id=shop.id,
        name=shop.name,
        address=shop.address,
        currency=shop.currency,
        first_store_name=shop.first_store_name,
        plan_id=plan.id,
        plan_tier=plan.tier,
        plan_expires_at=shop.plan_expires_at,
        store_limit=plan.store_limit,
        staff_limit=plan.staff_limit,
        has_other_devices=shop.registered_device_count > 1,
        has_synced_ledger=shop.change_counter > 0,
    )


def list_received_invitations(session: Session, user: User) -> list[AccountInvitation]:
    invitations = session.scalars(
        select(Invitation)
        .where(Invitation.phone == user.phone)
        .options(joinedload(Invitation.shop))
        .order_by(Invitation.created_at)
    )
    return [
        AccountInvitation(id=invitation.id, shop_name=invitation.shop.name, role=invitation.role)
        for invitation in invitations
    ]
