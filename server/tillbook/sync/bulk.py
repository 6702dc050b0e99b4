from collections.abc import Collection, Iterable, Sequence
from typing import cast
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import QueryableAttribute, Session

from tillbook.database import Model
from tillbook.sync.models import AppliedRecordChange, Document, Event


def match_ids(column: QueryableAttribute[str], ids: Collection[str]) -> ColumnElement[bool]:
    """Like IN, with one array parameter, so that the statement is the same for every batch."""
    return column == any_(literal(list(ids), ARRAY(Uuid(as_uuid=False))))


def find_stored_ids(
    session: Session,
    model: type[Document | Event | AppliedRecordChange],
    shop_id: UUID,
    ids: Collection[str],
) -> set[str]:
    if not ids:
        return set()
    query = select(model.id).where(model.shop_id == shop_id, match_ids(model.id, ids))
    return set(session.scalars(query))


def copy_rows(session: Session, model: type[Model], rows: Iterable[Sequence[object]]) -> None:
    """Insert `rows`, whose values follow the order of the model's columns, with one COPY."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(sql.Identifier(column.name) for column in model.__table__.columns),
    )
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
