"""The base model and field types of every request and response. Limits match src/domain."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from tillbook.clock import to_timestamp

MAX_AMOUNT = 999_999_999_999
MAX_QUANTITY = 9_999_999_999
MAX_LINE_COUNT = 2000
MAX_NAME_LENGTH = 60
MAX_SAFE_INTEGER = 2**53 - 1
RATE_SCALE = 10_000

# PostgreSQL text cannot hold NUL.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=WITHOUT_NUL_PATTERN,
    )


def convert_datetime(value: object) -> object:
    return to_timestamp(value) if isinstance(value, datetime) else value


Name = Annotated[str, constrain_text(MAX_NAME_LENGTH, min_length=1)]
Unit = Annotated[str, constrain_text(20, min_length=1)]
Barcode = Annotated[str, constrain_text(64, min_length=1)]
Phone = Annotated[str, constrain_text(30)]
PostalAddress = Annotated[str, constrain_text(200)]
Note = Annotated[str, constrain_text(500)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
RegionCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]

Money = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
SignedMoney = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT, le=MAX_AMOUNT)]
Quantity = Annotated[int, Field(strict=True, ge=0, le=MAX_QUANTITY)]
SignedQuantity = Annotated[int, Field(strict=True, ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
Rate = Annotated[int, Field(strict=True, ge=0, le=RATE_SCALE)]
Timestamp = Annotated[int, Field(strict=True, ge=0, le=MAX_SAFE_INTEGER)]

# A Timestamp in a response, which also accepts a model's datetime column.
ServerTimestamp = Annotated[int, BeforeValidator(convert_datetime)]
