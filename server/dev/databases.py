from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow

from dev.settings import get_database_url
from tillbook.database import CONNECTION_OPTIONS, parse_database_url, to_libpq_url
from tillbook.migrating import migrate_database


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    maintenance_url = to_libpq_url(replace_database_name(database_url, "postgres"))
    return psycopg.connect(maintenance_url, autocommit=True, **CONNECTION_OPTIONS)


def create_missing_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def get_backup_url(database_url: str) -> str:
    name = parse_database_url(database_url).database
    return replace_database_name(database_url, f"{name}_backup")


def copy_database(source_url: str, target_url: str) -> None:
    """Replace the target with a copy of the source, to which nothing may be connected."""
    drop_database(target_url)
    names = (str(parse_database_url(url).database) for url in (target_url, source_url))
    with connect_to_server(source_url) as connection:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
        connection.execute(statement.format(*map(sql.Identifier, names)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name, on DATABASE_URL's server."""
    database_url = replace_database_name(get_database_url(), f"tillbook_temporary_{uuid4().hex}")
    create_missing_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
