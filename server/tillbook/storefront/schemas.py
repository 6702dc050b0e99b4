from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillbook.schemas import CurrencyCode, Money, Rate, Schema, ServerTimestamp
from tillbook.storefront.models import OrderStatus
from tillbook.sync.fields import ImageFileName, NameText

MAX_BATCH_SIZE = 500
MAX_UTC_OFFSET_MINUTES = 14 * 60


class StorefrontSummary(Schema):
    url: str
    is_open: bool
    product_count: int


class StorefrontUpdate(Schema):
    is_open: bool


class ListingEntry(Schema):
    id: UUID
    name: NameText
    unit: NameText
    price: Money
    tax_rate: Rate
    category_name: NameText | None
    image_file_name: ImageFileName | None
    is_sold_out: bool


class ListingPricing(Schema):
    currency: CurrencyCode
    is_tax_inclusive: bool


class ListingProfile(Schema):
    utc_offset_minutes: Annotated[int, Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)]
    pricing: Annotated[ListingPricing | None, Field(description="Null keeps the stored values.")]


class ListingChanges(Schema):
    profile: ListingProfile
    entries: Annotated[list[ListingEntry], Field(max_length=MAX_BATCH_SIZE)]
    removed_product_ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]


class OnlineOrderLine(Schema):
    product_id: UUID
    name: str
    unit: str
    unit_count: int
    unit_price: int
    tax_rate: int

    @property
    def line_total(self) -> int:
        """`unit_count` is whole, so nothing is rounded."""
        return self.unit_count * self.unit_price


class OnlineOrderDetail(Schema):
    id: UUID
    number: str
    status: OrderStatus
    business_date: date
    created_at: ServerTimestamp
    contact_name: str
    contact_phone: str
    note: str
    is_tax_inclusive: bool
    lines: list[OnlineOrderLine]


class OnlineOrderPage(Schema):
    shop_id: UUID
    orders: list[OnlineOrderDetail]
    cursor: int
    has_more: bool


class OrderStatusReport(Schema):
    status: OrderStatus
    previous_status: Annotated[OrderStatus, Field(description="What this device last reported.")]
