"""A status reports stored events only. Whether an order is fulfilled, or a sale settled, is the
app's to work out."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, select, union_all
from sqlalchemy.orm import InstrumentedAttribute, aliased

from tillbook.sync.models import Document, Event

DocumentStatus = Literal["posted", "void", "originalVoid", "cancelled"]
# `void` also selects `originalVoid`.
StatusFilter = Literal["posted", "void", "cancelled"]

RETURN_TYPES = ("saleReturn", "purchaseReturn")


def has_event(
    document_id: InstrumentedAttribute[str | None], event_type: str
) -> ColumnElement[bool]:
    return exists().where(
        Event.shop_id == Document.shop_id,
        Event.document_id == document_id,
        Event.type == event_type,
    )


DOCUMENT_STATUS = case(
    (has_event(Document.id, "void"), "void"),
    (
        Document.type.in_(RETURN_TYPES) & has_event(Document.reference_document_id, "void"),
        "originalVoid",
    ),
    (has_event(Document.id, "cancel"), "cancelled"),
    else_="posted",
)


def match_status(shop_id: UUID, status: StatusFilter) -> ColumnElement[bool]:
    """Void and cancelled documents are rare, so their conditions start from the events."""
    if status == "posted":
        return DOCUMENT_STATUS == "posted"
    if status == "cancelled":
        cancelled_ids = select_event_targets(shop_id, "cancel")
        return Document.id.in_(cancelled_ids) & (DOCUMENT_STATUS == "cancelled")
    returned = aliased(Document)
    return_ids = select(returned.id).where(
        returned.shop_id == shop_id,
        returned.type.in_(RETURN_TYPES),
        returned.reference_document_id.in_(select_event_targets(shop_id, "void")),
    )
    return Document.id.in_(union_all(select_event_targets(shop_id, "void"), return_ids))


def select_event_targets(shop_id: UUID, event_type: str) -> Select[str]:
    return select(Event.document_id).filter_by(shop_id=shop_id, type=event_type)
