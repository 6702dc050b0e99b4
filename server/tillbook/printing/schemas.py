from typing import Annotated, Literal
from uuid import UUID

from pydantic import Base64Bytes, Field

from tillbook.printing.models import JobFault, JobStatus, PrinterFault
from tillbook.schemas import Name, Schema, constrain_text

MAX_STRIP_COUNT = 16


class IssuedDeviceCode(Schema):
    device_code: str
    server_url: str


class CloudPrinterRequest(Schema):
    device_code: Annotated[str, constrain_text(40)]
    name: Name
    dot_count: Literal[384, 576]


class CloudPrinterSummary(Schema):
    id: UUID
    name: str
    dot_count: int
    fault: PrinterFault | None


class PrintJobRequest(Schema):
    id: UUID
    printer_id: UUID
    # PNG images that make one receipt, top to bottom.
    strips: Annotated[list[Base64Bytes], Field(min_length=1, max_length=MAX_STRIP_COUNT)]


class PrintJobState(Schema):
    status: JobStatus
    fault: JobFault | None


class PollRequest(Schema):
    """CloudPRNT guarantees only `statusCode`, such as `200%20OK`."""

    status_code: str
    printing_in_progress: bool | None = None


class PollResponse(Schema):
    job_ready: bool
    media_types: list[str] | None = None
    job_token: UUID | None = None
