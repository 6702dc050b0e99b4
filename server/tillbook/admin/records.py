"""Reads the master records that pages name."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tillbook.sync.bulk import match_ids
from tillbook.sync.models import MasterRecord
from tillbook.sync.record_schemas import TableName

NAMED_TABLES: tuple[TableName, ...] = ("stores", "parties", "members", "fundAccounts", "categories")

RECORD_NAME = MasterRecord.payload["name"].as_string()
IS_NOT_DELETED = ~MasterRecord.payload["isDeleted"].as_boolean()


def select_record_ids(shop_id: UUID, table: TableName) -> Select[str]:
    return select(MasterRecord.id).filter_by(shop_id=shop_id, table_name=table)


def load_names(session: Session, shop_id: UUID, ids: Collection[str | None]) -> dict[str, str]:
    """Return names by id. A record that has not synced yet is absent."""
    query = select(MasterRecord.id, RECORD_NAME).where(
        MasterRecord.shop_id == shop_id,
        MasterRecord.table_name.in_(NAMED_TABLES),
        match_ids(MasterRecord.id, {record_id for record_id in ids if record_id}),
    )
    return dict(session.execute(query).all())


def load_store_names(session: Session, shop_id: UUID) -> dict[str, str]:
    """Closed stores are included, since their documents remain."""
    query = select_record_ids(shop_id, "stores").add_columns(RECORD_NAME)
    return dict(session.execute(query.order_by(MasterRecord.search_text)).all())
