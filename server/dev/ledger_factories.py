"""Builds records, documents and changes in their wire form, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

from tillbook.sync.record_schemas import CASH_ACCOUNT_ID, DEFAULT_STORE_ID

Json = dict[str, Any]

CREATION_TIME = 1_741_950_000_000
AUTHORSHIP = {"createdAt": CREATION_TIME, "createdBy": None, "createdByName": "Maya"}


def create_id() -> str:
    return str(uuid4())


def build_line(**overrides: object) -> Json:
    return {
        "productId": create_id(),
        "name": "Hex bolt M8",
        "unit": "box",
        "packFactor": 1000,
        "quantity": 2000,
        "unitPrice": 1500,
        "lineTotal": 3000,
        "discountShare": 0,
        "taxRate": 0,
        "taxAmount": 0,
        "countedLedgerTime": None,
        "originalLineIndex": None,
        **overrides,
    }


def build_payments(amount: int) -> list[Json]:
    return [{"fundAccountId": CASH_ACCOUNT_ID, "amount": amount}]


def build_document(line_count: int = 1, **overrides: object) -> Json:
    """Return a cash sale of 30.00 a line."""
    total = 3000 * line_count
    return {
        "id": create_id(),
        "type": "sale",
        "number": "SO-20250314-001",
        "source": "app",
        "storeId": DEFAULT_STORE_ID,
        "businessDate": "2025-03-14",
        "ledgerTime": CREATION_TIME,
        "partyId": None,
        "partyKind": None,
        "memberId": None,
        "subtotal": total,
        "discount": 0,
        "tax": 0,
        "isTaxInclusive": False,
        "total": total,
        "paid": total,
        "cashAmount": None,
        "destinationId": None,
        "referenceDocumentId": None,
        "replacedDocumentId": None,
        "category": None,
        "contactName": None,
        "contactPhone": None,
        "note": "",
        "lines": [build_line() for _ in range(line_count)],
        "payments": build_payments(total),
        **AUTHORSHIP,
        **overrides,
    }


def build_money_document(document_type: str, amount: int = 500) -> Json:
    amounts = {"subtotal": amount, "total": amount, "paid": amount}
    return build_document(0, type=document_type, payments=build_payments(amount), **amounts)


def build_event(document_id: str, event_type: str = "void") -> Json:
    event = {"id": create_id(), "documentId": document_id, "type": event_type, "reason": None}
    return {**event, **AUTHORSHIP}


def build_product_fields(**overrides: object) -> Json:
    return {
        "name": "Hex bolt M8",
        "barcode": None,
        "sku": None,
        "unit": "box",
        "categoryId": None,
        "imageFileName": None,
        "retailPrice": 1500,
        "wholesalePrice": None,
        "purchasePrice": None,
        "taxRate": None,
        "safeMin": None,
        "safeMax": None,
        "openingStoreId": DEFAULT_STORE_ID,
        "openingQuantity": 0,
        "openingUnitCost": None,
        "isArchived": False,
        "isPublishedOnline": False,
        "isDeleted": False,
        **overrides,
    }


def build_record_change(table: str, record_id: str, fields: Json, edited_at: int = 1000) -> Json:
    record = {"table": table, "recordId": record_id, "fields": fields, "editedAt": edited_at}
    return {"id": create_id(), "kind": "record", **record}


def build_document_change(document: Json | None = None) -> Json:
    return {"id": create_id(), "kind": "document", "document": document or build_document()}


def build_event_change(event: Json) -> Json:
    return {"id": create_id(), "kind": "event", "event": event}


def build_correction_change(original_id: str, **overrides: object) -> Json:
    return {
        "id": create_id(),
        "kind": "correction",
        "event": build_event(original_id),
        "document": build_document(1, replacedDocumentId=original_id, **overrides),
    }
