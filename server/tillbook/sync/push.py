import itertools
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Membership
from tillbook.signals.publishing import publish_signal
from tillbook.sync.document_batch import DocumentBatch, InsertChange
from tillbook.sync.record_batch import RecordBatch
from tillbook.sync.rejection import ChangeRejectedError
from tillbook.sync.revisions import add_revision
from tillbook.sync.schemas import (
    ChangeResult,
    InvalidChange,
    PushedChange,
    PushResponse,
    RecordChange,
)


def push_changes(
    session: Session, membership: Membership, changes: Sequence[PushedChange]
) -> PushResponse:
    """Apply `changes` in order. Every write to the ledger goes through this function.

    The shop's lock is held until the commit, so counters become visible in increasing order and a
    pull cannot pass a row that commits later.
    """
    shop = lock_shop(session, membership.shop_id)
    record_changes = [change for change in changes if isinstance(change, RecordChange)]
    insert_changes = [change for change in changes if isinstance(change, InsertChange)]
    records = RecordBatch(session, shop, membership, record_changes)
    documents = DocumentBatch(session, membership, insert_changes)
    results = [apply_change(change, records, documents) for change in changes]

    previous_cursor = shop.change_counter
    counters = itertools.count(previous_cursor + 1)
    records.write_rows(counters)
    documents.write_rows(counters)
    shop.change_counter = next(counters) - 1
    if shop.change_counter > previous_cursor:
        add_revision(session, shop)
        publish_signal(session, shop.id, "changes")
    return PushResponse(
        results=results,
        records=records.get_current_records(),
        previous_cursor=previous_cursor,
        cursor=shop.change_counter,
        revision_id=shop.revision_id,
    )


def apply_change(
    change: PushedChange, records: RecordBatch, documents: DocumentBatch
) -> ChangeResult:
    try:
        if isinstance(change, InvalidChange):
            raise ChangeRejectedError("invalid_change", change.message)
        is_new = (
            records.add_change(change) if change.kind == "record" else documents.add_change(change)
        )
    except ChangeRejectedError as error:
        return ChangeResult(id=change.id, status="rejected", code=error.code, message=error.message)
    return ChangeResult(
        id=change.id, status="accepted" if is_new else "duplicate", code=None, message=None
    )
