"""Field types of the ledger. Nothing is trimmed or coerced, so every device holds one value."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, StringConstraints

from tillbook.schemas import MAX_NAME_LENGTH, WITHOUT_NUL_PATTERN, Schema

UUID_PATTERN = r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
IMAGE_FILE_NAME_PATTERN = rf"^{UUID_PATTERN}\.(jpg|png)$"


class LedgerSchema(Schema):
    """Refuses an unknown field: dropping it would leave two devices with different data."""

    model_config = ConfigDict(extra="forbid", strict=True)


def limit_length(max_length: int) -> StringConstraints:
    return StringConstraints(max_length=max_length, pattern=WITHOUT_NUL_PATTERN)


def check_calendar_date(business_date: str) -> str:
    date.fromisoformat(business_date)
    return business_date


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
