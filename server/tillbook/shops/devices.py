from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session, joinedload

from tillbook.auth.identity import Actor
from tillbook.auth.models import AuthSession
from tillbook.clock import get_current_time
from tillbook.errors import ConflictError, NotFoundError
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Device, Membership
from tillbook.shops.schemas import DeviceSummary
from tillbook.signals.publishing import publish_signal

# W is reserved for online orders.
SERIES_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVXYZ"


def get_series_code(device_number: int) -> str:
    """Return no code for device 1, then B, C, … Z, AA, AB and so on."""
    if device_number == 1:
        return ""
    series_code = ""
    while device_number > 0:
        device_number, letter_index = divmod(device_number - 1, len(SERIES_LETTERS))
        series_code = SERIES_LETTERS[letter_index] + series_code
    return series_code


def register_device(session: Session, auth_session: AuthSession, membership: Membership) -> None:
    """Bind `auth_session` to the shop. A known installation keeps its series code."""
    shop = lock_shop(session, membership.shop_id)
    device = session.scalar(
        select(Device).filter_by(shop_id=shop.id, installation_id=auth_session.installation_id)
    )
    if device is None:
        shop.registered_device_count += 1
        device = Device(
            shop_id=shop.id,
            installation_id=auth_session.installation_id,
            series_code=get_series_code(shop.registered_device_count),
        )
        session.add(device)
    elif membership.role == "owner":
        # An owner has no one else to ask, and has just proved their address with a code.
        clear_revocation(session, device)
    device.user_id = membership.user_id
    device.name = auth_session.device_name
    session.flush()
    auth_session.device_id = device.id


def list_devices(session: Session, actor: Actor) -> list[DeviceSummary]:
    is_signed_in = exists().where(
        AuthSession.device_id == Device.id,
        AuthSession.user_id == Membership.user_id,
        Membership.shop_id == Device.shop_id,
    )
    devices = session.scalars(
        select(Device)
        .where(Device.shop_id == actor.shop.id, is_signed_in | Device.revoked_at.is_not(None))
        .options(joinedload(Device.user))
        .order_by(Device.created_at)
    )
    return [
        DeviceSummary(
            id=device.id,
            name=device.name,
            series_code=device.series_code,
            user_id=device.user_id,
            user_name=device.user.display_name if device.user else None,
            last_synced_at=device.last_synced_at,
            revoked_at=device.revoked_at,
            is_current=device.id == actor.device.id,
        )
        for device in devices
    ]


def revoke_device(session: Session, actor: Actor, device_id: UUID) -> None:
    device = get_device(session, actor.shop.id, device_id)
    if device.id == actor.device.id:
        raise ConflictError("current_device", "A device cannot revoke itself.")
    device.revoked_at = device.revoked_at or get_current_time()
    publish_signal(session, device.shop_id, "account")


def clear_revocation(session: Session, device: Device) -> None:
    """Allow a new sign-in. The tokens from before the revocation never work again."""
    if device.revoked_at is not None:
        device.revoked_at = None
        session.execute(delete(AuthSession).where(AuthSession.device_id == device.id))


def get_device(session: Session, shop_id: UUID, device_id: UUID) -> Device:
    device = session.scalar(select(Device).filter_by(shop_id=shop_id, id=device_id))
    if device is None:
        raise NotFoundError(f"Device {device_id} does not exist.")
    return device


def record_sync_time(session: Session, device: Device) -> None:
    session.execute(
        update(Device).filter_by(id=device.id).values(last_synced_at=get_current_time())
    )
