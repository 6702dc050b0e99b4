from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated, get_args
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, select
from sqlalchemy.orm import Session

from tillbook.admin.document_status import (
    DOCUMENT_STATUS,
    DocumentStatus,
    StatusFilter,
    match_status,
)
from tillbook.admin.paging import BLANK_AS_NONE, Keyset, Page, PageParameters
from tillbook.admin.records import load_names, select_record_ids
from tillbook.sync.bulk import match_ids
from tillbook.sync.document_schemas import DocumentType, LedgerDocument, StockDocumentType
from tillbook.sync.fields import Id
from tillbook.sync.models import Document, MasterRecord
from tillbook.sync.record_schemas import TableName

STOCK_DOCUMENT_TYPES = frozenset(get_args(StockDocumentType))
SORT_COLUMNS = (Document.business_date, Document.ledger_time, Document.id)


class DocumentParameters(PageParameters):
    type: Annotated[DocumentType | None, BLANK_AS_NONE] = None
    status: Annotated[StatusFilter | None, BLANK_AS_NONE] = None
    store: Annotated[Id | None, BLANK_AS_NONE] = None
    start: Annotated[date | None, BLANK_AS_NONE] = None
    end: Annotated[date | None, BLANK_AS_NONE] = None


@dataclass(frozen=True)
class DocumentSummary:
    document: LedgerDocument
    status: DocumentStatus
    # The party, else the member, else whoever placed the online order.
    contact_name: str | None
    store_name: str | None

    @property
    def business_date(self) -> date:
        return date.fromisoformat(self.document.business_date)

    @property
    def has_amounts(self) -> bool:
        return self.document.type not in STOCK_DOCUMENT_TYPES


def select_document_ids(shop_id: UUID) -> Select[str]:
    return select(Document.id).filter_by(shop_id=shop_id)


def load_document_page(
    session: Session, shop_id: UUID, parameters: DocumentParameters, page_size: int
) -> Page:
    keyset = Keyset(select_document_ids(shop_id), SORT_COLUMNS, is_descending=True)
    query = keyset.scope.where(*build_conditions(shop_id, parameters))
    return keyset.load_page(session, query, parameters, page_size)


def build_conditions(shop_id: UUID, parameters: DocumentParameters) -> list[ColumnElement[bool]]:
    conditions = [match_term(shop_id, term) for term in parameters.search_terms]
    if parameters.type:
        conditions.append(Document.type == parameters.type)
    if parameters.status:
        conditions.append(match_status(shop_id, parameters.status))
    if parameters.store:
        conditions.append(Document.store_id == parameters.store)
    if parameters.start:
        conditions.append(Document.business_date >= parameters.start)
    if parameters.end:
        conditions.append(Document.business_date <= parameters.end)
    return conditions


def match_term(shop_id: UUID, term: str) -> ColumnElement[bool]:
    def select_matches(table: TableName) -> Select[str]:
        contains_term = MasterRecord.search_text.contains(term, autoescape=True)
        return select_record_ids(shop_id, table).where(contains_term)

    return (
        Document.search_text.contains(term, autoescape=True)
        | Document.party_id.in_(select_matches("parties"))
        | Document.member_id.in_(select_matches("members"))
    )


def load_summaries(session: Session, shop_id: UUID, ids: Sequence[str]) -> list[DocumentSummary]:
    """Return the newest first. An id that the shop does not have is left out."""
    query = (
        select(cast(Document.payload, Text), DOCUMENT_STATUS)
        .where(Document.shop_id == shop_id, match_ids(Document.id, ids))
        .order_by(*(column.desc() for column in SORT_COLUMNS))
    )
    rows = [
        (LedgerDocument.model_validate_json(payload), status)
        for payload, status in session.execute(query)
    ]
    record_ids = [
        record_id
        for document, _ in rows
        for record_id in (document.party_id, document.member_id, document.store_id)
    ]
    names = load_names(session, shop_id, record_ids)
    return [
        DocumentSummary(
            document,
            status,
            contact_name=names.get(document.party_id or document.member_id or "")
            or document.contact_name,
            store_name=names.get(document.store_id),
        )
        for document, status in rows
    ]
