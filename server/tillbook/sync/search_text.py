"""The text by which the back office finds documents and records."""

from typing import Any

from tillbook.sync.document_schemas import LedgerDocument
from tillbook.text import normalize_text

SEARCHED_RECORD_FIELDS = ("name", "barcode", "sku", "cardNumber", "phone")
# Decomposition can multiply the length, and an index entry holds about 2,700 bytes.
MAX_RECORD_TEXT_LENGTH = 400


def build_document_search_text(document: LedgerDocument) -> str:
    texts = (document.number, document.contact_name, document.category, document.note)
    return normalize_text(" ".join(filter(None, texts)))


def build_record_search_text(payload: dict[str, Any]) -> str:
    texts = (payload.get(name) for name in SEARCHED_RECORD_FIELDS)
    return normalize_text(" ".join(filter(None, texts)))[:MAX_RECORD_TEXT_LENGTH]
