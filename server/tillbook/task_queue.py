import logging
from typing import Protocol

from celery import Celery

from tillbook.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
REDELIVERY_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)


class TaskQueue(Protocol):
    def enqueue(self, task_name: str, *arguments: str) -> None:
        """Call after the commit, with ids only: the task reads its data from the database.

        A broker failure is logged and not raised. The database row marks the work as pending, and
        a job in scheduler.py enqueues it again, so every task has to be idempotent.
        """


def create_celery(settings: Settings) -> Celery:
    celery = Celery("tillbook", broker=settings.broker_url, set_as_current=False)
    celery.conf.update(
        # Without these two, a task is acknowledged before it runs and is lost with its worker.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    if settings.broker_url.startswith("redis"):
        celery.conf.broker_transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "visibility_timeout": REDELIVERY_TIMEOUT_SECONDS,
        }
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A request does not wait for the broker to return.
        self._celery.conf.broker_transport_options["max_retries"] = 0

    def enqueue(self, task_name: str, *arguments: str) -> None:
        try:
            self._celery.send_task(task_name, args=arguments)
        except Exception as error:  # Each broker transport raises its own exception types.
            logger.error("Enqueueing failed", extra={"task": task_name}, exc_info=error)
