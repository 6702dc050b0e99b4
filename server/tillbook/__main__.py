"""The production entry point. It hands the real senders and verifiers to each process."""

import argparse

from tillbook.billing.apple import create_apple_verifier
from tillbook.billing.google import create_google_verifier
from tillbook.database import create_database_engine, create_session_factory
from tillbook.logs import configure_logging
from tillbook.main import create_app
from tillbook.messaging.senders import SmsGatewaySender, SmtpSender
from tillbook.migrating import migrate_database
from tillbook.scheduler import run_scheduler
from tillbook.serving import serve_app
from tillbook.settings import Settings
from tillbook.task_queue import CeleryTaskQueue
from tillbook.worker import run_worker
from tillbook.worker_context import WorkerContext


def create_worker_context(settings: Settings) -> WorkerContext:
    return WorkerContext(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        email_sender=SmtpSender(settings),
        sms_sender=SmsGatewaySender(settings),
        receipt_verifiers={
            "apple": create_apple_verifier(settings),
            "google": create_google_verifier(settings),
        },
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m tillbook")
    parser.add_argument("command", choices=["migrate", "api", "worker", "scheduler"])
    command = parser.parse_args().command
    settings = Settings()
    configure_logging()

    match command:
        case "migrate":
            migrate_database(settings.database_url)
        case "api":
            serve_app(create_app(settings, CeleryTaskQueue(settings)))
        case "worker":
            run_worker(
                create_worker_context(settings), [f"--concurrency={settings.worker_concurrency}"]
            )
        case "scheduler":
            run_scheduler(settings, CeleryTaskQueue(settings))


if __name__ == "__main__":
    main()
