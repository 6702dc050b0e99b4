from uuid import UUID

from tillbook.billing.plans import PlanTier
from tillbook.schemas import CurrencyCode, Name, PostalAddress, Schema, ServerTimestamp
from tillbook.shops.models import Permission, Role


class ShopUpdateRequest(Schema):
    name: Name
    address: PostalAddress | None


class ShopCreationRequest(ShopUpdateRequest):
    currency: CurrencyCode
    store_name: Name
    owner_name: Name | None = None


class AccountUpdateRequest(Schema):
    display_name: Name


class AccountUser(Schema):
    id: UUID
    phone: str | None
    email: str | None
    display_name: str


class AccountShop(Schema):
    id: UUID
    name: str
    address: str | None
    currency: str
    first_store_name: str
    plan_id: str
    plan_tier: PlanTier
    # In the past when a paid plan has lapsed, and null when the shop never had one.
    plan_expires_at: ServerTimestamp | None
    store_limit: int
    staff_limit: int
    has_other_devices: bool
    has_synced_ledger: bool


class AccountMembership(Schema):
    role: Role
    is_primary_owner: bool
    store_id: UUID | None
    permissions: list[Permission]


class AccountDevice(Schema):
    id: UUID
    series_code: str


class AccountInvitation(Schema):
    id: UUID
    shop_name: str
    role: Role


class Account(Schema):
    """`shop`, `membership` and `device` are all null until the user creates or joins a shop."""

    user: AccountUser
    shop: AccountShop | None
    membership: AccountMembership | None
    device: AccountDevice | None
    invitations: list[AccountInvitation]
    server_time: ServerTimestamp


class DeviceSummary(Schema):
    id: UUID
    name: str
    series_code: str
    user_id: UUID | None
    user_name: str | None
    last_synced_at: ServerTimestamp | None
    revoked_at: ServerTimestamp | None
    is_current: bool
