from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillbook.database import Model, ShopIdPrimaryKey
from tillbook.shops.models import Shop

# In rising precedence, as the app derives a status from an order's events and sales.
OrderStatus = Literal["pending", "accepted", "cancelled", "fulfilled"]
OPEN_ORDER_STATUSES: tuple[OrderStatus, ...] = ("pending", "accepted")


class Storefront(Model):
    """Lock the shop before changing this row, its products or its orders."""

    __tablename__ = "storefronts"

    shop_id: Mapped[ShopIdPrimaryKey]
    # Never changes, because it is printed in QR codes.
    slug: Mapped[str] = mapped_column(unique=True)
    is_open: Mapped[bool] = mapped_column(default=False)
    # From the ledger's settings, which can differ from the currency that the shop signed up with.
    currency: Mapped[str]
    is_tax_inclusive: Mapped[bool] = mapped_column(default=True)
    # The shop's time zone, which gives an order its business date.
    utc_offset_minutes: Mapped[int] = mapped_column(default=0)
    last_order_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Derived at each upload, so that a page never scans the listing.
    product_count: Mapped[int] = mapped_column(default=0)
    category_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    shop: Mapped[Shop] = relationship(lazy="joined", innerjoin=True)


class ListedProduct(Model):
    __tablename__ = "listed_products"
    __table_args__ = (
        Index("ix_listed_products_page", "shop_id", "is_sold_out", "sort_key", "id"),
        Index(
            "ix_listed_products_category_page",
            "shop_id",
            "category_name",
            "is_sold_out",
            "sort_key",
            "id",
        ),
    )

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    unit: Mapped[str]
    price: Mapped[int] = mapped_column(BigInteger)
    tax_rate: Mapped[int]
    category_name: Mapped[str | None]
    image_file_name: Mapped[str | None]
    is_sold_out: Mapped[bool]
    sort_key: Mapped[str]
    search_text: Mapped[str]


class OnlineOrder(Model):
    """Only `status` changes, so every device builds the same document from a row."""

    __tablename__ = "online_orders"
    __table_args__ = (
        UniqueConstraint("shop_id", "sequence"),
        Index(None, "shop_id", "business_date"),
    )

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The devices' cursor. It rises with each order of the shop.
    sequence: Mapped[int] = mapped_column(BigInteger)
    number: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[OrderStatus] = mapped_column(Text)
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    contact_name: Mapped[str]
    contact_phone: Mapped[str]
    note: Mapped[str]
    is_tax_inclusive: Mapped[bool]
    # Each has the fields of OnlineOrderLine.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
