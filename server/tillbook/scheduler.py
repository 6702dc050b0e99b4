"""Scheduled jobs. Run one scheduler process: inside the API they would run once per process."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, timedelta
from uuid import UUID

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy.orm import Session

from tillbook.admin.sessions import delete_expired_browser_sessions
from tillbook.auth.codes import DELIVER_CODE_TASK, delete_expired_codes
from tillbook.auth.service import delete_expired_sessions
from tillbook.auth.tasks import list_undelivered_codes
from tillbook.billing.tasks import CHECK_RECEIPT_TASK, list_due_receipts
from tillbook.database import SessionFactory, create_database_engine, create_session_factory
from tillbook.files.tasks import DELETE_SHOP_FILES_TASK, list_orphaned_directories
from tillbook.printing.jobs import delete_expired_jobs
from tillbook.printing.tasks import CONVERT_PRINT_JOB_TASK, list_unconverted_jobs
from tillbook.rate_limits import delete_expired_windows
from tillbook.settings import Settings
from tillbook.staff.tasks import DELIVER_INVITATION_TASK, list_undelivered_invitations
from tillbook.task_queue import TaskQueue


@dataclass(frozen=True)
class Sweep:
    """Enqueues a task for each row that is due, which also recovers lost and failed tasks."""

    task_name: str
    list_due_ids: Callable[[Session], list[UUID]]
    interval: timedelta


SWEEPS = (
    Sweep(DELIVER_CODE_TASK, list_undelivered_codes, timedelta(seconds=15)),
    Sweep(DELIVER_INVITATION_TASK, list_undelivered_invitations, timedelta(minutes=5)),
    Sweep(CHECK_RECEIPT_TASK, list_due_receipts, timedelta(minutes=1)),
    Sweep(CONVERT_PRINT_JOB_TASK, list_unconverted_jobs, timedelta(seconds=15)),
    Sweep(DELETE_SHOP_FILES_TASK, list_orphaned_directories, timedelta(minutes=5)),
)

CLEANUPS: tuple[Callable[[Session], None], ...] = (
    delete_expired_browser_sessions,
    delete_expired_codes,
    delete_expired_jobs,
    delete_expired_sessions,
    delete_expired_windows,
)
CLEANUP_INTERVAL = timedelta(minutes=10)


def run_sweep(session_factory: SessionFactory, task_queue: TaskQueue, sweep: Sweep) -> None:
    with session_factory() as session:
        due_ids = sweep.list_due_ids(session)
    for due_id in due_ids:
        task_queue.enqueue(sweep.task_name, str(due_id))


def run_cleanups(session_factory: SessionFactory) -> None:
    for cleanup in CLEANUPS:
        with session_factory.begin() as session:
            cleanup(session)


def run_scheduler(settings: Settings, task_queue: TaskQueue) -> None:
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    # By default APScheduler skips a run that is more than one second late.
    scheduler = BlockingScheduler(
        timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True}
    )
    for sweep in SWEEPS:
        arguments = (session_factory, task_queue, sweep)
        scheduler.add_job(run_sweep, "interval", arguments, seconds=sweep.interval.total_seconds())
    scheduler.add_job(
        run_cleanups, "interval", (session_factory,), seconds=CLEANUP_INTERVAL.total_seconds()
    )
    scheduler.start()
