from uuid import UUID

from fastapi import APIRouter, status

from tillbook.auth.dependencies import CurrentIdentity, OwnerActor, SettingsActor
from tillbook.dependencies import AppTaskQueue, DatabaseSession
from tillbook.shops import deletion, devices, service
from tillbook.shops.accounts import describe_shop, load_account
from tillbook.shops.schemas import (
    Account,
    AccountShop,
    AccountUpdateRequest,
    DeviceSummary,
    ShopCreationRequest,
    ShopUpdateRequest,
)
from tillbook.staff import invitations

router = APIRouter(tags=["shops"])


@router.get("/account")
def get_account(identity: CurrentIdentity, session: DatabaseSession) -> Account:
    return load_account(session, identity.auth_session)


@router.patch("/account")
def update_account(
    body: AccountUpdateRequest, identity: CurrentIdentity, session: DatabaseSession
) -> Account:
    identity.user.display_name = body.display_name
    return load_account(session, identity.auth_session)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(
    identity: CurrentIdentity, session: DatabaseSession, task_queue: AppTaskQueue
) -> None:
    """Delete the account. For the primary owner, also delete every row and file of the shop."""
    deletion.delete_account(session, task_queue, identity)


@router.post("/account/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, identity: CurrentIdentity, session: DatabaseSession
) -> Account:
    """Join the inviting shop. Errors: `already_member`, `plan_required`."""
    invitations.accept_invitation(session, identity.user, invitation_id)
    return load_account(session, identity.auth_session)


@router.post("/shop")
def create_shop(
    body: ShopCreationRequest, identity: CurrentIdentity, session: DatabaseSession
) -> Account:
    """Create the caller's shop and register this device. Repeating it returns the same shop."""
    service.create_shop(session, identity.user, body)
    return load_account(session, identity.auth_session)


@router.put("/shop")
def update_shop(body: ShopUpdateRequest, actor: SettingsActor) -> AccountShop:
    """Set the name and address that invitations and public pages show."""
    actor.shop.name = body.name
    actor.shop.address = body.address or None
    return describe_shop(actor.shop)


@router.get("/devices")
def list_devices(actor: OwnerActor, session: DatabaseSession) -> list[DeviceSummary]:
    """List the signed-in and the revoked devices."""
    return devices.list_devices(session, actor)


@router.post("/devices/{device_id}/revoke", status_code=status.HTTP_204_NO_CONTENT)
def revoke_device(device_id: UUID, actor: OwnerActor, session: DatabaseSession) -> None:
    """Refuse the device from its next request. Errors: `current_device`."""
    devices.revoke_device(session, actor, device_id)


@router.post("/devices/{device_id}/restore", status_code=status.HTTP_204_NO_CONTENT)
def restore_device(device_id: UUID, actor: OwnerActor, session: DatabaseSession) -> None:
    """Let a revoked device sign in again."""
    devices.clear_revocation(session, devices.get_device(session, actor.shop.id, device_id))
