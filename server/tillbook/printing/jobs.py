"""A fault fails a job for good, so that no receipt comes out by surprise hours later."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time
from tillbook.errors import ConflictError, NotFoundError
from tillbook.printing.models import UNFINISHED_STATUSES, CloudPrinter, JobFault, PrintJob
from tillbook.printing.printers import get_printer_fault, lock_printer
from tillbook.printing.schemas import PrintJobRequest
from tillbook.signals.publishing import publish_signal

MAX_UNFINISHED_JOB_COUNT = 50
CONFIRMATION_TIMEOUT = timedelta(seconds=60)
RETENTION_PERIOD = timedelta(days=7)

IS_UNFINISHED = PrintJob.status.in_(UNFINISHED_STATUSES)


def finish_jobs(
    session: Session, printer: CloudPrinter, condition: ColumnElement[bool], fault: JobFault | None
) -> None:
    """Mark the printer's jobs that match `condition` as printed, or as failed with `fault`."""
    finished_ids = session.scalars(
        update(PrintJob)
        .where(PrintJob.printer_id == printer.id, condition)
        .values(
            status="failed" if fault else "printed",
            fault=fault,
            source_pngs=None,
            page_pngs=None,
        )
        .returning(PrintJob.id)
    ).all()
    if finished_ids:
        publish_signal(session, printer.shop_id, "printJobs")


def confirm_page(session: Session, printer: CloudPrinter, condition: ColumnElement[bool]) -> None:
    """Finish the job that matches `condition`, or queue its next page under a new token."""
    finish_jobs(session, printer, condition & (PrintJob.remaining_page_count == 1), None)
    session.execute(
        update(PrintJob)
        .where(PrintJob.printer_id == printer.id, PrintJob.status == "printing", condition)
        .values(
            status="queued",
            remaining_page_count=PrintJob.remaining_page_count - 1,
            fetched_at=None,
            token=uuid4(),
        )
    )


def fail_stalled_jobs(session: Session, printer: CloudPrinter) -> None:
    """Timeouts apply whenever the app or the printer asks, so they need no timer."""
    is_overdue = PrintJob.fetched_at < get_current_time() - CONFIRMATION_TIMEOUT
    finish_jobs(session, printer, IS_UNFINISHED & is_overdue, "unconfirmed")
    if get_printer_fault(printer) == "offline":
        finish_jobs(session, printer, IS_UNFINISHED, "offline")


def submit_job(session: Session, shop_id: UUID, request: PrintJobRequest) -> PrintJob:
    """Repeating an id restarts the job only if it failed, so a lost response prints one copy."""
    printer = lock_printer(session, shop_id, request.printer_id)
    attempt = {
        "printer_id": printer.id,
        "status": "converting",
        "fault": None,
        "submitted_at": get_current_time(),
        "fetched_at": None,
        "token": uuid4(),
        "source_pngs": request.strips,
    }
    session.execute(
        insert(PrintJob)
        .values(shop_id=shop_id, id=request.id, **attempt)
        .on_conflict_do_update(
            index_elements=[PrintJob.shop_id, PrintJob.id],
            set_=attempt,
            where=PrintJob.status == "failed",
        )
    )
    fail_stalled_jobs(session, printer)
    count_query = select(func.count()).where(PrintJob.printer_id == printer.id, IS_UNFINISHED)
    if session.scalars(count_query).one() > MAX_UNFINISHED_JOB_COUNT:
        message = f"The printer already has {MAX_UNFINISHED_JOB_COUNT} unfinished jobs."
        raise ConflictError("print_queue_full", message)
    return session.get_one(PrintJob, (shop_id, request.id))


def get_job(session: Session, shop_id: UUID, job_id: UUID) -> PrintJob:
    printer_id = session.scalar(select(PrintJob.printer_id).filter_by(shop_id=shop_id, id=job_id))
    if printer_id is None:
        raise NotFoundError(f"Print job {job_id} does not exist.")
    fail_stalled_jobs(session, lock_printer(session, shop_id, printer_id))
    return session.get_one(PrintJob, (shop_id, job_id))


def delete_expired_jobs(session: Session) -> None:
    expiry_time = get_current_time() - RETENTION_PERIOD
    session.execute(delete(PrintJob).where(PrintJob.submitted_at < expiry_time))
