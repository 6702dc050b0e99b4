from datetime import datetime
from typing import Literal

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillbook.billing.verifiers import StoreName
from tillbook.database import Model, ShopId, UuidPrimaryKey

# `checking` lasts until the worker has a verdict. `pending` means that the store awaits payment.
ReceiptStatus = Literal["checking", "pending", "active", "expired", "invalid", "wrong_shop"]


class Receipt(Model):
    __tablename__ = "receipts"
    __table_args__ = (UniqueConstraint("shop_id", "store", "token_hash"),)

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    store: Mapped[StoreName] = mapped_column(Text)
    token: Mapped[str]
    # Apple's token is too long for an index.
    token_hash: Mapped[str]
    status: Mapped[ReceiptStatus] = mapped_column(Text)
    # Set while the latest verdict grants a plan.
    granted_plan_id: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
