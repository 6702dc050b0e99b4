"""The development entry point. It hands fake senders and verifiers to the production code."""

import argparse
import contextlib
import logging
import shutil
import sys
from pathlib import Path

import psycopg
from alembic import command

from dev.app import create_development_app, create_development_worker_context
from dev.databases import (
    copy_database,
    create_missing_database,
    create_temporary_database,
    drop_database,
    get_backup_url,
)
from dev.settings import DATA_DIRECTORY, create_development_settings, get_database_url
from tillbook.catalog.loading import load_catalog
from tillbook.database import create_database_engine, create_session_factory, parse_database_url
from tillbook.migrating import create_alembic_config, migrate_database
from tillbook.scheduler import run_scheduler
from tillbook.serving import serve_app
from tillbook.settings import Settings
from tillbook.task_queue import CeleryTaskQueue, create_celery
from tillbook.worker import run_worker

SAMPLE_CATALOG_PATH = Path(__file__).parent / "catalog" / "products.csv"


def prepare_database(settings: Settings) -> None:
    create_missing_database(settings.database_url)
    migrate_database(settings.database_url)
    with create_session_factory(create_database_engine(settings.database_url)).begin() as session:
        load_catalog(session, SAMPLE_CATALOG_PATH)
    # The broker creates its tables on first use, and processes that start together would race.
    celery = create_celery(settings)
    with celery.connection_for_write() as connection:
        connection.SimpleQueue(celery.conf.task_default_queue).close()


def reset_database(settings: Settings) -> None:
    drop_database(settings.database_url)
    if settings.files_directory.parent == DATA_DIRECTORY:
        shutil.rmtree(settings.files_directory, ignore_errors=True)
    prepare_database(settings)


def back_up_database(settings: Settings) -> None:
    copy_database(settings.database_url, get_backup_url(settings.database_url))


def restore_database(settings: Settings) -> None:
    backup_url = get_backup_url(settings.database_url)
    copy_database(backup_url, settings.database_url)
    drop_database(backup_url)


def check_migrations(_settings: Settings) -> None:
    with create_temporary_database() as database_url:
        command.check(create_alembic_config(database_url))


def start_api(settings: Settings) -> None:
    serve_app(create_development_app(settings))


def start_worker(settings: Settings) -> None:
    run_worker(create_development_worker_context(settings), ["--pool=solo"])


def start_scheduler(settings: Settings) -> None:
    with contextlib.suppress(KeyboardInterrupt):
        run_scheduler(settings, CeleryTaskQueue(settings))


COMMANDS = {
    "prepare": prepare_database,
    "reset": reset_database,
    "back-up": back_up_database,
    "restore": restore_database,
    "check-migrations": check_migrations,
    "api": start_api,
    "worker": start_worker,
    "scheduler": start_scheduler,
}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("command", choices=COMMANDS)
    run_command = COMMANDS[parser.parse_args().command]
    logging.basicConfig(level=logging.WARNING)
    database_url = get_database_url()
    try:
        run_command(create_development_settings(database_url))
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        url = parse_database_url(database_url)
        sys.exit(f"Cannot use PostgreSQL at {url}. Start it, or set DATABASE_URL ({reason}).")


if __name__ == "__main__":
    main()
