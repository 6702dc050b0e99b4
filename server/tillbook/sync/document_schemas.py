"""Mirrors src/domain/documents.ts."""

from typing import Annotated, Literal

from pydantic import Field

from tillbook.schemas import MAX_LINE_COUNT, Money, Quantity, Rate, SignedMoney, Timestamp
from tillbook.sync.fields import (
    BusinessDate,
    CodeText,
    Id,
    LedgerSchema,
    LedgerTime,
    NameText,
    NoteText,
    PhoneText,
)

MAX_PAYMENT_COUNT = 100

TradeDocumentType = Literal["sale", "purchase", "saleReturn", "purchaseReturn", "order"]
StockDocumentType = Literal["stocktake", "stockTransfer", "writeOff"]
MoneyDocumentType = Literal[
    "receipt", "payment", "expense", "income", "transfer", "topUp", "cashCount"
]
DocumentType = Literal[TradeDocumentType, StockDocumentType, MoneyDocumentType]


class DocumentLine(LedgerSchema):
    product_id: Id
    name: NameText
    unit: NameText
    pack_factor: Annotated[Quantity, Field(ge=1)]
    quantity: Quantity
    unit_price: Money
    line_total: Money
    discount_share: Money
    tax_rate: Rate
    tax_amount: Money
    counted_ledger_time: Timestamp | None
    original_line_index: Annotated[int, Field(ge=0, lt=MAX_LINE_COUNT)] | None


class DocumentPayment(LedgerSchema):
    fund_account_id: Id | None
    amount: SignedMoney


class Authorship(LedgerSchema):
    """The author can differ from the pusher, as in a restored backup or an online order."""

    created_at: Timestamp
    created_by: Id | None
    created_by_name: NameText


class LedgerDocument(Authorship):
    id: Id
    type: DocumentType
    number: CodeText
    source: Literal["app", "pos", "online"]
    store_id: Id
    business_date: BusinessDate
    ledger_time: LedgerTime
    party_id: Id | None
    party_kind: Literal["customer", "supplier"] | None
    member_id: Id | None
    subtotal: SignedMoney
    discount: Money
    tax: Money
    is_tax_inclusive: bool
    total: SignedMoney
    paid: SignedMoney
    cash_amount: Money | None
    destination_id: Id | None
    reference_document_id: Id | None
    replaced_document_id: Id | None
    category: NameText | None
    contact_name: NameText | None
    contact_phone: PhoneText | None
    note: NoteText
    lines: Annotated[list[DocumentLine], Field(max_length=MAX_LINE_COUNT, fail_fast=True)]
    payments: Annotated[list[DocumentPayment], Field(max_length=MAX_PAYMENT_COUNT)]


class DocumentEvent(Authorship):
    id: Id
    document_id: Id
    type: Literal["void", "accept", "cancel"]
    reason: NoteText | None
