from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.admin.document_list import DocumentSummary, load_summaries, select_document_ids
from tillbook.admin.records import load_names
from tillbook.sync.document_schemas import DocumentEvent, LedgerDocument
from tillbook.sync.models import Document, Event


@dataclass(frozen=True)
class DocumentDetail:
    summary: DocumentSummary
    events: list[DocumentEvent]
    # The document's own void, or its original's.
    void_event: DocumentEvent | None
    related_summaries: list[DocumentSummary]
    names_by_id: dict[str, str]


def find_document_detail(
    session: Session, shop_id: UUID, document_id: str
) -> DocumentDetail | None:
    summaries = load_summaries(session, shop_id, [document_id])
    if not summaries:
        return None
    summary = summaries[0]
    document = summary.document
    events = list_events(session, shop_id, document_id)
    status_events = events
    if summary.status == "originalVoid" and document.reference_document_id:
        status_events = list_events(session, shop_id, document.reference_document_id)
    record_ids = [document.party_id, document.member_id, document.destination_id]
    record_ids += [payment.fund_account_id for payment in document.payments]
    return DocumentDetail(
        summary,
        events,
        void_event=next((event for event in status_events if event.type == "void"), None),
        related_summaries=load_summaries(
            session, shop_id, list_related_ids(session, shop_id, document)
        ),
        names_by_id=load_names(session, shop_id, record_ids),
    )


def list_events(session: Session, shop_id: UUID, document_id: str) -> list[DocumentEvent]:
    query = select(Event.payload).filter_by(shop_id=shop_id, document_id=document_id)
    events = [DocumentEvent.model_validate(payload) for payload in session.scalars(query)]
    return sorted(events, key=lambda event: event.created_at)


def list_related_ids(session: Session, shop_id: UUID, document: LedgerDocument) -> list[str]:
    """Return the documents that `document` names, and those that name it."""
    query = select_document_ids(shop_id).where(
        (Document.reference_document_id == document.id)
        | (Document.replaced_document_id == document.id)
    )
    named_ids = filter(None, (document.reference_document_id, document.replaced_document_id))
    return [*named_ids, *session.scalars(query)]
