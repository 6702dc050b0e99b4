from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tillbook.billing.models import ReceiptStatus
from tillbook.billing.verifiers import StoreName
from tillbook.schemas import Schema


class PaidPlan(Schema):
    id: str
    store_limit: int
    staff_limit: int


class ReceiptRequest(Schema):
    """`token` is StoreKit's signed transaction, or Google Play's purchase token."""

    store: StoreName
    token: Annotated[str, StringConstraints(pattern=r"^[\w:-][\w.:-]*$", max_length=20_000)]


class ReceiptState(Schema):
    id: UUID
    status: ReceiptStatus
