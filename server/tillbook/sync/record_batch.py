from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time, to_timestamp
from tillbook.shops.models import Membership, Shop
from tillbook.sync.bulk import copy_rows, find_stored_ids, match_ids
from tillbook.sync.merging import EMPTY_STATE, RecordState, merge_change
from tillbook.sync.models import AppliedRecordChange, MasterRecord
from tillbook.sync.permissions import WITHHELD_ACCOUNT_FIELDS, check_record_permission
from tillbook.sync.record_schemas import (
    DEFAULT_STORE_ID,
    RECORD_SCHEMAS,
    SHOP_SETTINGS_ID,
    RecordsByTable,
    TableName,
)
from tillbook.sync.rejection import ChangeRejectedError
from tillbook.sync.schemas import RecordChange
from tillbook.sync.search_text import build_record_search_text

RecordKey = tuple[TableName, str]


class RecordBatch:
    """Merges a push's record changes in memory, then writes them. The shop must be locked."""

    def __init__(
        self, session: Session, shop: Shop, membership: Membership, changes: Sequence[RecordChange]
    ) -> None:
        self._session = session
        self._shop = shop
        self._membership = membership
        self._now = to_timestamp(get_current_time())
        self._named_keys = dict.fromkeys((change.table, change.record_id) for change in changes)
        self._states = load_states(session, shop.id, changes)
        self._changed_states: dict[RecordKey, RecordState] = {}
        self._stored_change_ids = find_stored_ids(
            session, AppliedRecordChange, shop.id, [change.id for change in changes]
        )
        self._new_change_ids: set[str] = set()

    def add_change(self, change: RecordChange) -> bool:
        """Return False for a duplicate."""
        if change.id in self._stored_change_ids or change.id in self._new_change_ids:
            return False
        key = (change.table, change.record_id)
        state = self._states.get(key, EMPTY_STATE)
        merged_state = merge_change(state, change, self._now)
        # Repeating what the server holds needs no permission, and gives no device a row to pull.
        if merged_state.payload != state.payload:
            self._check_change(change, state, merged_state)
            self._states[key] = self._changed_states[key] = merged_state
        self._new_change_ids.add(change.id)
        return True

    def write_rows(self, counters: Iterator[int]) -> None:
        shop = self._shop
        if self._new_change_ids:
            rows = [(shop.id, change_id) for change_id in self._new_change_ids]
            copy_rows(self._session, AppliedRecordChange, rows)
        if self._changed_states:
            upsert_states(self._session, shop.id, self._changed_states, counters)
        if settings := self._changed_states.get(("shopSettings", SHOP_SETTINGS_ID)):
            shop.name = settings.payload["name"]
            shop.address = settings.payload["address"]
            shop.currency = settings.payload["currency"]

    def get_current_records(self) -> RecordsByTable:
        payloads: dict[TableName, list[dict[str, Any]]] = {table: [] for table in RECORD_SCHEMAS}
        for table, record_id in self._named_keys:
            if state := self._states.get((table, record_id)):
                payloads[table].append(state.payload)
        if not self._membership.has_permission("funds"):
            accounts = payloads["fundAccounts"]
            payloads["fundAccounts"] = [account | WITHHELD_ACCOUNT_FIELDS for account in accounts]
        return RecordsByTable.model_validate(payloads)

    def _check_change(self, change: RecordChange, state: RecordState, merged: RecordState) -> None:
        changed_fields = {name for name, _ in merged.payload.items() - state.payload.items()}
        check_record_permission(
            self._membership, change, changed_fields, is_creation=state is EMPTY_STATE
        )
        is_store_opened = (
            change.table == "stores"
            and "isDeleted" in changed_fields
            and not merged.payload["isDeleted"]
        )
        if is_store_opened:
            self._check_store_limit(change.record_id)

    def _check_store_limit(self, new_store_id: str) -> None:
        # The default store counts even before its record has arrived.
        store_ids = {DEFAULT_STORE_ID, new_store_id} | {
            record_id
            for (table, record_id), state in self._states.items()
            if table == "stores" and not state.payload["isDeleted"]
        }
        limit = self._shop.plan.store_limit
        if new_store_id != DEFAULT_STORE_ID and len(store_ids) > limit:
            raise ChangeRejectedError("plan_required", f"the plan's store limit is {limit}")


def load_states(
    session: Session, shop_id: UUID, changes: Sequence[RecordChange]
) -> dict[RecordKey, RecordState]:
    """Load the records that `changes` name, and every store if they name one, for the limit."""
    ids_by_table: dict[TableName, list[str]] = defaultdict(list)
    for change in changes:
        ids_by_table[change.table].append(change.record_id)

    states: dict[RecordKey, RecordState] = {}
    for table, record_ids in ids_by_table.items():
        query = select(
            MasterRecord.id, MasterRecord.payload, MasterRecord.field_timestamps
        ).filter_by(shop_id=shop_id, table_name=table)
        if table != "stores":
            query = query.where(match_ids(MasterRecord.id, record_ids))
        for record_id, payload, field_timestamps in session.execute(query):
            states[table, record_id] = RecordState(payload, field_timestamps)
    return states


def upsert_states(
    session: Session, shop_id: UUID, states: dict[RecordKey, RecordState], counters: Iterator[int]
) -> None:
    statement = insert(MasterRecord)
    updated_columns = ("counter", "payload", "field_timestamps", "search_text")
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[MasterRecord.shop_id, MasterRecord.table_name, MasterRecord.id],
            set_={name: statement.excluded[name] for name in updated_columns},
        ),
        [
            {
                "shop_id": shop_id,
                "table_name": table,
                "id": record_id,
                "counter": next(counters),
                "payload": state.payload,
                "field_timestamps": state.field_timestamps,
                "search_text": build_record_search_text(state.payload),
            }
            for (table, record_id), state in states.items()
        ],
    )
