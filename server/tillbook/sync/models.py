"""The server's copy of the ledger. `payload` is the wire form, and the other columns index it.

`counter` is the value of the shop's change counter when the row was last written. No foreign key
links these tables, since a document can arrive before its product and a void before its document.
"""

from datetime import date
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tillbook.database import Model, ShopIdPrimaryKey
from tillbook.sync.document_schemas import DocumentType
from tillbook.sync.record_schemas import TableName

ClientId = Annotated[str, mapped_column(Uuid(as_uuid=False))]
LargeInteger = Annotated[int, mapped_column(BigInteger)]


def create_partial_index(column_name: str) -> Index:
    """For a column that is NULL in most rows."""
    return Index(None, "shop_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL"))


class MasterRecord(Model):
    __tablename__ = "master_records"
    __table_args__ = (
        Index(None, "shop_id", "counter", unique=True),
        Index(None, "shop_id", "table_name", "search_text"),
    )

    shop_id: Mapped[ShopIdPrimaryKey]
    table_name: Mapped[TableName] = mapped_column(Text, primary_key=True)
    id: Mapped[ClientId] = mapped_column(primary_key=True)
    counter: Mapped[LargeInteger]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)
    search_text: Mapped[str]


class AppliedRecordChange(Model):
    """Makes a repeated record change a duplicate. Documents and events have ids of their own."""

    __tablename__ = "applied_record_changes"

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[ClientId] = mapped_column(primary_key=True)


class LedgerRevision(Model):
    """One row for each transaction that changed the ledger. See revisions.py."""

    __tablename__ = "ledger_revisions"

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)


class Document(Model):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "shop_id", "counter", unique=True),
        Index(None, "shop_id", "business_date", "ledger_time"),
        Index(None, "shop_id", "type", "business_date", "ledger_time"),
        create_partial_index("reference_document_id"),
        create_partial_index("replaced_document_id"),
    )

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[ClientId] = mapped_column(primary_key=True)
    counter: Mapped[LargeInteger]
    type: Mapped[DocumentType] = mapped_column(Text)
    number: Mapped[str]
    business_date: Mapped[date]
    ledger_time: Mapped[LargeInteger]
    store_id: Mapped[ClientId]
    party_id: Mapped[ClientId | None]
    member_id: Mapped[ClientId | None]
    reference_document_id: Mapped[ClientId | None]
    replaced_document_id: Mapped[ClientId | None]
    search_text: Mapped[str]
    # JSON keeps the text as it was written, so a pull returns it without parsing it.
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    # Lets a pull bound the size of its page without reading the payloads.
    payload_size: Mapped[int]


class Event(Model):
    __tablename__ = "document_events"
    __table_args__ = (
        Index(None, "shop_id", "counter", unique=True),
        Index(None, "shop_id", "document_id"),
    )

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[ClientId] = mapped_column(primary_key=True)
    counter: Mapped[LargeInteger]
    document_id: Mapped[ClientId]
    type: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
