"""Field types of the ledger. Nothing is trimmed or coerced, so every device holds one value."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from tillbook.schemas import MAX_NAME_LENGTH, MAX_SAFE_INTEGER, WITHOUT_NUL_PATTERN, Schema

UUID_PATTERN = r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
IMAGE_FILE_NAME_PATTERN = rf"^{UUID_PATTERN}\.(jpg|png)$"
# NUL and lone surrogates, which pasted or scanned text can hold and PostgreSQL cannot.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
# A line's name is the deepest text: change, document, lines, line.
MAX_TEXT_DEPTH = 4


class LedgerSchema(Schema):
    """Refuses an unknown field: dropping it would leave two devices with different data."""

    model_config = ConfigDict(extra="forbid", strict=True)


def limit_length(max_length: int) -> StringConstraints:
    return StringConstraints(max_length=max_length, pattern=WITHOUT_NUL_PATTERN)


def replace_unstorable_characters(value: object, depth: int = 0) -> object:
    """Return the JSON `value` with U+FFFD for each, so that no sale is rejected over its text."""
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.sub("\ufffd", value)
    if isinstance(value, list) and depth < MAX_TEXT_DEPTH:
        return [replace_unstorable_characters(item, depth + 1) for item in value]
    if isinstance(value, dict) and depth < MAX_TEXT_DEPTH:
        return {key: replace_unstorable_characters(item, depth + 1) for key, item in value.items()}
    return value


def check_calendar_date(business_date: str) -> str:
    date.fromisoformat(business_date)
    return business_date


# Negative on a document that is dated before 1970.
LedgerTime = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Id = Annotated[str, StringConstraints(pattern=rf"^{UUID_PATTERN}$")]
ImageFileName = Annotated[str, StringConstraints(pattern=IMAGE_FILE_NAME_PATTERN)]
BusinessDate = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"),
    AfterValidator(check_calendar_date),
]
NameText = Annotated[str, limit_length(MAX_NAME_LENGTH)]
CodeText = Annotated[str, limit_length(64)]
PhoneText = Annotated[str, limit_length(30)]
AddressText = Annotated[str, limit_length(200)]
NoteText = Annotated[str, limit_length(500)]
