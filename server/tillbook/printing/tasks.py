from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.files.images import DECODING_ERRORS
from tillbook.printing.conversion import convert_receipt
from tillbook.printing.jobs import finish_jobs
from tillbook.printing.models import CloudPrinter, PrintJob
from tillbook.worker_context import WorkerContext

CONVERT_PRINT_JOB_TASK = "convert_print_job"


def convert_print_job(context: WorkerContext, token: str) -> None:
    with context.session_factory.begin() as session:
        job = session.scalar(
            select(PrintJob).filter_by(token=UUID(token), status="converting").with_for_update()
        )
        if job is None or job.source_pngs is None:
            return
        printer = session.get_one(CloudPrinter, job.printer_id)
        try:
            job.page_pngs = convert_receipt(job.source_pngs, printer.dot_count)
        except DECODING_ERRORS:
            finish_jobs(session, printer, PrintJob.token == job.token, "invalid_image")
        else:
            job.status = "queued"
            job.remaining_page_count = len(job.page_pngs)
            job.source_pngs = None


def list_unconverted_jobs(session: Session) -> list[UUID]:
    return list(session.scalars(select(PrintJob.token).filter_by(status="converting")))
