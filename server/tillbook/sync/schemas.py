from contextlib import suppress
from dataclasses import dataclass
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import (
    BeforeValidator,
    Field,
    PlainValidator,
    TypeAdapter,
    ValidationError,
    model_validator,
)

from tillbook.errors import describe_validation_errors
from tillbook.schemas import Schema, Timestamp
from tillbook.sync.document_schemas import DocumentEvent, LedgerDocument
from tillbook.sync.fields import Id, replace_unstorable_characters
from tillbook.sync.record_schemas import RecordsByTable, TableName

MAX_CHANGE_COUNT = 500

RejectionCode = Literal[
    "invalid_change", "amounts_mismatch", "record_not_found", "permission_denied", "plan_required"
]


class RecordChange(Schema):
    """`fields` holds the changed fields only, and every field but `id` on creation."""

    id: Id
    kind: Literal["record"]
    table: TableName
    record_id: Id
    fields: Annotated[
        dict[str, Any],
        Field(min_length=1, max_length=50),
        BeforeValidator(replace_unstorable_characters),
    ]
    edited_at: Timestamp


class DocumentChange(Schema):
    id: Id
    kind: Literal["document"]
    document: LedgerDocument


class EventChange(Schema):
    id: Id
    kind: Literal["event"]
    event: DocumentEvent


class CorrectionChange(Schema):
    """A void and its replacement, which are stored together or not at all."""

    id: Id
    kind: Literal["correction"]
    event: DocumentEvent
    document: LedgerDocument

    @model_validator(mode="after")
    def check_replaced_document(self) -> Self:
        event = self.event
        if event.type != "void" or event.document_id != self.document.replaced_document_id:
            raise ValueError("event must void document.replacedDocumentId")
        return self


@dataclass(frozen=True)
class InvalidChange:
    id: str | None
    message: str


Change = Annotated[
    RecordChange | DocumentChange | EventChange | CorrectionChange, Field(discriminator="kind")
]
CHANGE_ADAPTER: TypeAdapter[Change] = TypeAdapter(Change)


def parse_change(value: object) -> Change | InvalidChange:
    """Keep a validation failure as a value, so that it does not fail the whole request."""
    with suppress(ValidationError):
        return CHANGE_ADAPTER.validate_python(value)
    try:
        # Copying every change would slow a push, so only one that failed is repaired.
        return CHANGE_ADAPTER.validate_python(replace_unstorable_characters(value))
    except ValidationError as error:
        change_id = value.get("id") if isinstance(value, dict) else None
        return InvalidChange(
            id=change_id if isinstance(change_id, str) and change_id.isascii() else None,
            message=describe_validation_errors(error.errors()),
        )


PushedChange = Annotated[
    Change | InvalidChange, PlainValidator(parse_change, json_schema_input_type=Change)
]


class PushRequest(Schema):
    """`revisionId` is the last one that the device received from a push or a pull."""

    changes: Annotated[list[PushedChange], Field(max_length=MAX_CHANGE_COUNT)]
    revision_id: UUID | None = None


class ChangeResult(Schema):
    """`code` and `message` are set when `status` is `rejected`."""

    id: str | None
    status: Literal["accepted", "duplicate", "rejected"]
    code: RejectionCode | None
    message: str | None


class PushResponse(Schema):
    """`results` follows the order of the changes.

    `records` holds the current state of each record that a change named, whatever its result. A
    record that is absent does not exist on the server.

    The push moved the shop from `previousCursor` to `cursor`, so a device at `previousCursor` can
    skip pulling its own changes.
    """

    results: list[ChangeResult]
    records: RecordsByTable
    previous_cursor: int
    cursor: int
    revision_id: UUID | None


class PullResponse(Schema):
    """Store the page with `cursor`, the next `since`. When `accessKey` changes, pull from 0."""

    records: RecordsByTable
    documents: list[LedgerDocument]
    events: list[DocumentEvent]
    cursor: int
    latest_cursor: int
    revision_id: UUID | None
    has_more: bool
    access_key: str
    is_funds_withheld: bool
    server_time: int
