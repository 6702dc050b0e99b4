from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, status

from tillbook.auth.dependencies import CurrentActor, SettingsActor
from tillbook.dependencies import AppSettings, AppTaskQueue, DatabaseSession
from tillbook.printing import device_codes, jobs, printers
from tillbook.printing.schemas import (
    CloudPrinterRequest,
    CloudPrinterSummary,
    IssuedDeviceCode,
    PrintJobRequest,
    PrintJobState,
)
from tillbook.printing.tasks import CONVERT_PRINT_JOB_TASK
from tillbook.rate_limits import enforce_rate_limit

MAX_JOB_BYTES = 6 * 1024 * 1024
MAX_HOURLY_JOB_COUNT = 3000

# Open to every plan.
router = APIRouter(prefix="/print", tags=["printing"])


@router.post("/device-codes")
def issue_device_code(_actor: SettingsActor, settings: AppSettings) -> IssuedDeviceCode:
    """Return a new code, and the URL to enter in the printer's CloudPRNT settings."""
    return device_codes.issue_device_code(settings)


@router.get("/printers")
def list_printers(actor: CurrentActor, session: DatabaseSession) -> list[CloudPrinterSummary]:
    return printers.list_printers(session, actor.shop.id)


@router.post("/printers", status_code=status.HTTP_201_CREATED)
def add_printer(
    body: CloudPrinterRequest, actor: SettingsActor, session: DatabaseSession, settings: AppSettings
) -> CloudPrinterSummary:
    """Errors: `invalid_device_code`, `device_code_in_use`, `printer_limit_reached`."""
    return printers.summarize_printer(printers.add_printer(session, settings, actor.shop.id, body))


@router.delete("/printers/{printer_id}", status_code=status.HTTP_204_NO_CONTENT)
def remove_printer(printer_id: UUID, actor: SettingsActor, session: DatabaseSession) -> None:
    session.delete(printers.lock_printer(session, actor.shop.id, printer_id))


@router.post("/jobs", status_code=status.HTTP_202_ACCEPTED, max_body_size=MAX_JOB_BYTES)
def submit_print_job(
    body: PrintJobRequest,
    actor: CurrentActor,
    session: DatabaseSession,
    settings: AppSettings,
    task_queue: AppTaskQueue,
) -> PrintJobState:
    """Queue a receipt, or retry the failed job with this id. Errors: `print_queue_full`."""
    enforce_rate_limit(
        session,
        settings,
        key=f"print-jobs:{actor.shop.id}",
        limit=MAX_HOURLY_JOB_COUNT,
        window=timedelta(hours=1),
    )
    job = jobs.submit_job(session, actor.shop.id, body)
    session.commit()
    if job.status == "converting":
        task_queue.enqueue(CONVERT_PRINT_JOB_TASK, str(job.token))
    return PrintJobState.model_validate(job)


@router.get("/jobs/{job_id}")
def get_print_job(job_id: UUID, actor: CurrentActor, session: DatabaseSession) -> PrintJobState:
    return PrintJobState.model_validate(jobs.get_job(session, actor.shop.id, job_id))
