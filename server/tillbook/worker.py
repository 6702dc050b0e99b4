from collections.abc import Callable, Sequence

from celery import Celery, signals

from tillbook.auth.codes import DELIVER_CODE_TASK
from tillbook.auth.tasks import deliver_code
from tillbook.billing.tasks import CHECK_RECEIPT_TASK, check_receipt
from tillbook.files.tasks import DELETE_SHOP_FILES_TASK, delete_shop_files
from tillbook.printing.tasks import CONVERT_PRINT_JOB_TASK, convert_print_job
from tillbook.staff.tasks import DELIVER_INVITATION_TASK, deliver_invitation
from tillbook.task_queue import create_celery
from tillbook.worker_context import WorkerContext

# Takes the WorkerContext, then the arguments of TaskQueue.enqueue.
Task = Callable[..., None]

TASKS: dict[str, Task] = {
    DELIVER_CODE_TASK: deliver_code,
    DELIVER_INVITATION_TASK: deliver_invitation,
    CHECK_RECEIPT_TASK: check_receipt,
    DELETE_SHOP_FILES_TASK: delete_shop_files,
    CONVERT_PRINT_JOB_TASK: convert_print_job,
}


def create_worker(context: WorkerContext) -> Celery:
    celery = create_celery(context.settings)
    for name, task in TASKS.items():
        celery.task(name=name, shared=False)(bind_context(task, context))
    return celery


def bind_context(task: Task, context: WorkerContext) -> Callable[..., None]:
    def run_task(*arguments: str) -> None:
        task(context, *arguments)

    return run_task


def run_worker(context: WorkerContext, celery_options: Sequence[str]) -> None:
    # With a receiver connected, Celery leaves the process's logging as it is.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    create_worker(context).worker_main(
        ["--quiet", "worker", "--without-gossip", "--without-mingle", *celery_options]
    )
