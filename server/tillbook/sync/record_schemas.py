"""Mirrors src/domain/masterRecords.ts."""

from typing import Annotated, Literal

from pydantic import Field

from tillbook.schemas import (
    CurrencyCode,
    Money,
    Quantity,
    Rate,
    Schema,
    SignedMoney,
    SignedQuantity,
    Timestamp,
)
from tillbook.sync.fields import (
    AddressText,
    BusinessDate,
    CodeText,
    Id,
    ImageFileName,
    LedgerSchema,
    NameText,
    NoteText,
    PhoneText,
)

SHOP_SETTINGS_ID = "00000000-0000-7000-8000-000000000001"
DEFAULT_STORE_ID = "00000000-0000-7000-8000-000000000002"
CASH_ACCOUNT_ID = "00000000-0000-7000-8000-000000000003"
RETAIL_LEVEL_ID = "00000000-0000-7000-8000-000000000004"
WHOLESALE_LEVEL_ID = "00000000-0000-7000-8000-000000000005"


class VersionedRecord(LedgerSchema):
    id: Id
    is_deleted: bool
    # The latest of the fields' timestamps.
    updated_at: Timestamp


class ShopSettingsRecord(VersionedRecord):
    name: NameText
    address: AddressText | None
    currency: CurrencyCode
    is_packs_enabled: bool
    is_tax_enabled: bool
    is_tax_inclusive: bool
    default_tax_rate: Rate
    print_format: Literal["receipt58", "receipt80", "label", "A4", "threePart"]
    is_qr_code_printed: bool
    is_address_printed: bool
    is_note_printed: bool
    qr_code_content: NoteText | None
    scale_label_layout: CodeText | None


class StoreRecord(VersionedRecord):
    name: NameText
    is_default: bool


class CategoryRecord(VersionedRecord):
    name: NameText


class PricedRecord(VersionedRecord):
    retail_price: Money | None
    wholesale_price: Money | None
    purchase_price: Money | None


class ProductRecord(PricedRecord):
    name: NameText
    barcode: CodeText | None
    sku: CodeText | None
    unit: NameText
    category_id: Id | None
    image_file_name: ImageFileName | None
    tax_rate: Rate | None
    safe_min: SignedQuantity | None
    safe_max: SignedQuantity | None
    opening_store_id: Id
    opening_quantity: SignedQuantity
    opening_unit_cost: Money | None
    is_archived: bool
    is_published_online: bool


class PackRecord(PricedRecord):
    product_id: Id
    name: NameText
    factor: Annotated[Quantity, Field(ge=1)]
    barcode: CodeText | None


class PriceLevelRecord(VersionedRecord):
    name: NameText
    party_id: Id | None


class ProductPriceRecord(VersionedRecord):
    product_id: Id
    price_level_id: Id
    price: Money | None


class PartyRecord(VersionedRecord):
    kind: Literal["customer", "supplier"]
    name: NameText
    phone: PhoneText | None
    address: AddressText | None
    price_level_id: Id | None
    opening_balance: SignedMoney
    opening_date: BusinessDate
    credit_limit: Money | None
    is_archived: bool


class MemberRecord(VersionedRecord):
    card_number: CodeText
    name: NameText
    phone: PhoneText | None
    party_id: Id | None
    discount_rate: Rate
    is_archived: bool


class FundAccountRecord(VersionedRecord):
    name: NameText
    kind: Literal["cash", "bank", "wallet"]
    opening_balance: SignedMoney
    is_archived: bool


class RecordsByTable(Schema):
    shop_settings: list[ShopSettingsRecord]
    stores: list[StoreRecord]
    categories: list[CategoryRecord]
    products: list[ProductRecord]
    packs: list[PackRecord]
    price_levels: list[PriceLevelRecord]
    product_prices: list[ProductPriceRecord]
    parties: list[PartyRecord]
    members: list[MemberRecord]
    fund_accounts: list[FundAccountRecord]


TableName = Literal[
    "shopSettings",
    "stores",
    "categories",
    "products",
    "packs",
    "priceLevels",
    "productPrices",
    "parties",
    "members",
    "fundAccounts",
]

RECORD_SCHEMAS: dict[TableName, type[VersionedRecord]] = {
    "shopSettings": ShopSettingsRecord,
    "stores": StoreRecord,
    "categories": CategoryRecord,
    "products": ProductRecord,
    "packs": PackRecord,
    "priceLevels": PriceLevelRecord,
    "productPrices": ProductPriceRecord,
    "parties": PartyRecord,
    "members": MemberRecord,
    "fundAccounts": FundAccountRecord,
}
