from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from tillbook.shops.models import Membership
from tillbook.sync.amounts import check_amounts
from tillbook.sync.bulk import copy_rows, find_stored_ids
from tillbook.sync.document_schemas import DocumentEvent, LedgerDocument
from tillbook.sync.models import Document, Event
from tillbook.sync.permissions import check_document_permission, check_event_permission
from tillbook.sync.schemas import CorrectionChange, DocumentChange, EventChange
from tillbook.sync.search_text import build_document_search_text

InsertChange = DocumentChange | EventChange | CorrectionChange


class DocumentBatch:
    """Collects a push's new documents and events, then writes them. The shop must be locked."""

    def __init__(
        self, session: Session, membership: Membership, changes: Sequence[InsertChange]
    ) -> None:
        self._session = session
        self._membership = membership
        self._documents: list[LedgerDocument] = []
        self._events: list[DocumentEvent] = []
        document_ids = [change.document.id for change in changes if change.kind != "event"]
        event_ids = [change.event.id for change in changes if change.kind != "document"]
        shop_id = membership.shop_id
        self._known_document_ids = find_stored_ids(session, Document, shop_id, document_ids)
        self._known_event_ids = find_stored_ids(session, Event, shop_id, event_ids)

    def add_change(self, change: InsertChange) -> bool:
        """Return False for a duplicate."""
        document, event = None, None
        if change.kind != "event" and change.document.id not in self._known_document_ids:
            document = change.document
            check_amounts(document)
            check_document_permission(self._membership, document)
        if change.kind != "document" and change.event.id not in self._known_event_ids:
            event = change.event
            check_event_permission(self._membership, event)

        # Both halves of a correction have passed their checks before either is kept.
        if document is not None:
            self._known_document_ids.add(document.id)
            self._documents.append(document)
        if event is not None:
            self._known_event_ids.add(event.id)
            self._events.append(event)
        return document is not None or event is not None

    def write_rows(self, counters: Iterator[int]) -> None:
        shop_id = self._membership.shop_id
        if self._documents:
            rows = (build_document_row(shop_id, next(counters), item) for item in self._documents)
            copy_rows(self._session, Document, rows)
        if self._events:
            rows = (build_event_row(shop_id, next(counters), item) for item in self._events)
            copy_rows(self._session, Event, rows)


def build_document_row(shop_id: UUID, counter: int, document: LedgerDocument) -> Sequence[object]:
    payload = document.model_dump_json(by_alias=True)
    return (
        shop_id,
        document.id,
        counter,
        document.type,
        document.number,
        document.business_date,
        document.ledger_time,
        document.store_id,
        document.party_id,
        document.member_id,
        document.reference_document_id,
        document.replaced_document_id,
        build_document_search_text(document),
        payload,
        len(payload),
    )


def build_event_row(shop_id: UUID, counter: int, event: DocumentEvent) -> Sequence[object]:
    payload = event.model_dump_json(by_alias=True)
    return (shop_id, event.id, counter, event.document_id, event.type, payload)
