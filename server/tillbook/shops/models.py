from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillbook.auth.models import User
from tillbook.billing.plans import FREE_PLAN, PLANS_BY_ID, RECHECK_GRACE_PERIOD, Plan
from tillbook.clock import get_current_time
from tillbook.database import CreationTime, Model, ShopId, UuidPrimaryKey

Role = Literal["owner", "staff"]
Permission = Literal["reports", "funds", "settings", "void"]


class Shop(Model):
    __tablename__ = "shops"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    address: Mapped[str | None]
    currency: Mapped[str]
    first_store_name: Mapped[str]
    # Written only by billing/grants.py. Read `plan`, which is the one in force.
    paid_plan_id: Mapped[str | None]
    plan_expires_at: Mapped[datetime | None]
    registered_device_count: Mapped[int] = mapped_column(default=0)
    # The sync cursor. Every writer advances it while holding this row's lock.
    change_counter: Mapped[int] = mapped_column(BigInteger, default=0)
    # The LedgerRevision of the latest write.
    revision_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]

    @property
    def plan(self) -> Plan:
        if self.paid_plan_id is None or self.plan_expires_at is None:
            return FREE_PLAN
        is_lapsed = self.plan_expires_at + RECHECK_GRACE_PERIOD <= get_current_time()
        return FREE_PLAN if is_lapsed else PLANS_BY_ID[self.paid_plan_id]


class Membership(Model):
    """A user belongs to at most one shop."""

    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    shop_id: Mapped[ShopId]
    role: Mapped[Role] = mapped_column(Text)
    # The user who created the shop: outside the staff limit, and never removed or demoted.
    is_primary_owner: Mapped[bool] = mapped_column(default=False)
    store_id: Mapped[UUID | None]
    permissions: Mapped[list[Permission]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()

    def has_permission(self, permission: Permission) -> bool:
        return self.role == "owner" or permission in self.permissions


class Device(Model):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("shop_id", "installation_id"),)

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    installation_id: Mapped[UUID]
    # The user who signed in most recently.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    series_code: Mapped[str]
    last_synced_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    user: Mapped[User | None] = relationship()


class Invitation(Model):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("phone", "shop_id"),)

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    phone: Mapped[str]
    display_name: Mapped[str]
    language: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    store_id: Mapped[UUID | None]
    permissions: Mapped[list[Permission]] = mapped_column(ARRAY(Text))
    is_delivered: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    shop: Mapped[Shop] = relationship()
