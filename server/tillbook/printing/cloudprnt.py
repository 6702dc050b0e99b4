"""Star's CloudPRNT: the printer polls with POST, fetches with GET, confirms with DELETE."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.errors import NotFoundError
from tillbook.printing.jobs import IS_UNFINISHED, confirm_page, fail_stalled_jobs, finish_jobs
from tillbook.printing.models import CloudPrinter, PrinterFault, PrintJob
from tillbook.printing.printers import lock_printer_by_code
from tillbook.printing.schemas import PollRequest, PollResponse

MEDIA_TYPE = "image/png"
FAULTS_BY_STATUS: dict[str, PrinterFault] = {"410": "out_of_paper", "420": "cover_open"}
# 51x is an image that the printer cannot decode, and 521 one that is too large for it.
REJECTED_IMAGE_STATUSES = ("51", "521")

# Newer printers first ask for cloudprnt-setting.json here. It is no device code, so they get the
# 404 that selects this version of the protocol.
router = APIRouter(prefix="/cloudprnt/{device_code}", include_in_schema=False)


def parse_fault(status_code: str) -> PrinterFault | None:
    """A 2xx status, such as 211 for low paper, still prints. Some models send a bare `OK`."""
    if status_code.startswith(("2", "OK")):
        return None
    return FAULTS_BY_STATUS.get(status_code[:3], "printer_error")


def get_calling_printer(
    device_code: str, session: DatabaseSession, settings: AppSettings
) -> CloudPrinter:
    printer = lock_printer_by_code(session, settings, device_code)
    # Before the printer counts as online again, so that it does not print what it has missed.
    fail_stalled_jobs(session, printer)
    printer.last_seen_at = get_current_time()
    return printer


CallingPrinter = Annotated[CloudPrinter, Depends(get_calling_printer)]


def find_current_job(session: Session, printer: CloudPrinter) -> PrintJob | None:
    """Only the oldest unfinished job is ever offered, which keeps one job in flight."""
    return session.scalar(
        select(PrintJob)
        .where(PrintJob.printer_id == printer.id, IS_UNFINISHED)
        .order_by(PrintJob.submitted_at)
        .limit(1)
    )


@router.post("", response_model_exclude_none=True)
def poll_for_job(
    body: PollRequest, printer: CallingPrinter, session: DatabaseSession
) -> PollResponse:
    printer.reported_fault = parse_fault(body.status_code)
    if printer.reported_fault:
        finish_jobs(session, printer, IS_UNFINISHED, printer.reported_fault)
    job = find_current_job(session, printer)
    # A fetched job is not offered again: its confirmation may be all that was lost.
    if job is None or job.status != "queued" or body.printing_in_progress:
        return PollResponse(job_ready=False)
    return PollResponse(job_ready=True, media_types=[MEDIA_TYPE], job_token=job.token)


@router.get("")
def download_job(
    printer: CallingPrinter, session: DatabaseSession, token: UUID | None = None
) -> Response:
    """Repeatable until the job is confirmed. Older firmware sends no `token`."""
    job = find_current_job(session, printer)
    if job is None or job.page_pngs is None or token not in (None, job.token):
        raise NotFoundError("No job is ready.")
    job.status = "printing"
    job.fetched_at = get_current_time()
    headers = {"Cache-Control": "no-store"}
    if job.remaining_page_count > 1:
        headers["X-Star-Cut"] = "none; feed=false"
    page_png = job.page_pngs[-job.remaining_page_count]
    return Response(page_png, media_type=MEDIA_TYPE, headers=headers)


@router.delete("")
def confirm_job(
    code: str, printer: CallingPrinter, session: DatabaseSession, token: UUID | None = None
) -> None:
    # With a token, a late confirmation also corrects a job that has timed out.
    condition = PrintJob.status == "printing" if token is None else PrintJob.token == token
    condition &= PrintJob.status != "printed"
    if code.startswith(REJECTED_IMAGE_STATUSES):
        finish_jobs(session, printer, condition, "invalid_image")
    elif fault := parse_fault(code):
        finish_jobs(session, printer, condition, fault)
    else:
        confirm_page(session, printer, condition)
