from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, LargeBinary, Text
from sqlalchemy.orm import Mapped, mapped_column

from tillbook.database import CreationTime, Model, ShopId, ShopIdPrimaryKey, UuidPrimaryKey

JobStatus = Literal["converting", "queued", "printing", "printed", "failed"]
UNFINISHED_STATUSES: tuple[JobStatus, ...] = ("converting", "queued", "printing")

PrinterFault = Literal["offline", "out_of_paper", "cover_open", "printer_error"]
JobFault = Literal[PrinterFault, "unconfirmed", "invalid_image"]


class CloudPrinter(Model):
    """Lock this row before changing the printer's jobs."""

    __tablename__ = "cloud_printers"

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    name: Mapped[str]
    dot_count: Mapped[int]
    device_code_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    last_seen_at: Mapped[datetime | None]
    reported_fault: Mapped[PrinterFault | None] = mapped_column(Text)


class PrintJob(Model):
    """A finished job keeps no picture of the receipt. A retry uploads it again."""

    __tablename__ = "print_jobs"
    __table_args__ = (Index(None, "printer_id", "status"),)

    shop_id: Mapped[ShopIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    printer_id: Mapped[UUID] = mapped_column(ForeignKey("cloud_printers.id", ondelete="CASCADE"))
    status: Mapped[JobStatus] = mapped_column(Text)
    fault: Mapped[JobFault | None] = mapped_column(Text)
    submitted_at: Mapped[datetime]
    fetched_at: Mapped[datetime | None]
    # The worker and the printer name a job by this. It is unique per attempt and page.
    token: Mapped[UUID] = mapped_column(unique=True)
    source_pngs: Mapped[list[bytes] | None] = mapped_column(ARRAY(LargeBinary), deferred=True)
    page_pngs: Mapped[list[bytes] | None] = mapped_column(ARRAY(LargeBinary), deferred=True)
    # The pages that the printer has not confirmed, which are the last ones of `page_pngs`.
    remaining_page_count: Mapped[int] = mapped_column(server_default="1")
