"""Last write wins, per field."""

from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from tillbook.errors import describe_validation_errors
from tillbook.sync.record_schemas import RECORD_SCHEMAS
from tillbook.sync.rejection import ChangeRejectedError
from tillbook.sync.schemas import RecordChange

SERVER_FIELDS = ("id", "updatedAt")


@dataclass(frozen=True)
class RecordState:
    payload: dict[str, Any]
    field_timestamps: dict[str, int]


EMPTY_STATE = RecordState({}, {})


def merge_change(state: RecordState, change: RecordChange, now: int) -> RecordState:
    """Return `state` with the winning fields of `change`, or raise ChangeRejectedError."""
    updated_at = state.payload.get("updatedAt", 0)
    # A fast clock must not beat later edits. The cap never falls below the stored version, which
    # another API process with a slightly faster clock may have written.
    edited_at = min(change.edited_at, max(now, updated_at))
    winning_fields = {
        name: value
        for name, value in change.fields.items()
        if name not in SERVER_FIELDS and is_newer(edited_at, state.field_timestamps.get(name))
    }
    if state.payload and not winning_fields:
        return state

    payload = state.payload | winning_fields
    payload |= {"id": change.record_id, "updatedAt": max(updated_at, edited_at)}
    try:
        RECORD_SCHEMAS[change.table].model_validate(payload, by_name=False)
    except ValidationError as error:
        if all(details["type"] == "missing" for details in error.errors()):
            message = "the record does not exist, and fields is incomplete"
            raise ChangeRejectedError("record_not_found", message) from None
        message = describe_validation_errors(error.errors())
        raise ChangeRejectedError("invalid_change", message) from None
    return RecordState(payload, state.field_timestamps | dict.fromkeys(winning_fields, edited_at))


def is_newer(edited_at: int, stored_timestamp: int | None) -> bool:
    """A tie goes to the later arrival, since capping gives consecutive edits one timestamp.

    Timestamp 0 marks a default value, which never replaces anything.
    """
    return stored_timestamp is None or (edited_at > 0 and edited_at >= stored_timestamp)
