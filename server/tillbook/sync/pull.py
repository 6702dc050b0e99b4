import json
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy import Select, Text, case, cast, exists, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from tillbook.auth.identity import Actor
from tillbook.clock import get_current_time, to_timestamp
from tillbook.sync.models import Document, Event, MasterRecord
from tillbook.sync.permissions import FUNDS_DOCUMENT_TYPES, WITHHELD_ACCOUNT_FIELDS, get_access_key
from tillbook.sync.record_schemas import RECORD_SCHEMAS

# A page ends with the document that reaches this many characters.
MAX_PAGE_SIZE = 4 * 1024 * 1024


def render_page(session: Session, actor: Actor, since: int, limit: int) -> str:
    """Return a PullResponse as JSON. Payloads were validated on push, and are passed through."""
    # Every row up to this counter had committed when the shop was read.
    latest_cursor = actor.shop.change_counter
    start = min(since, latest_cursor)
    # Counters are unique in a shop, so this range holds at most `limit` rows.
    end = find_page_end(session, actor, start, min(start + limit, latest_cursor))

    payloads: dict[str, list[str]] = defaultdict(list)
    query = union_all(
        select_records(actor, start, end),
        select_documents(actor, start, end),
        select_events(actor, start, end),
    )
    for collection_name, payload in session.execute(query).all():
        payloads[collection_name].append(payload)

    return join_object(
        {
            "records": join_object({name: join_array(payloads[name]) for name in RECORD_SCHEMAS}),
            "documents": join_array(payloads["documents"]),
            "events": join_array(payloads["events"]),
            "cursor": json.dumps(end),
            "latestCursor": json.dumps(latest_cursor),
            "revisionId": json.dumps(actor.shop.revision_id, default=str),
            "hasMore": json.dumps(end < latest_cursor),
            "accessKey": json.dumps(get_access_key(actor.membership)),
            "isFundsWithheld": json.dumps(not actor.membership.has_permission("funds")),
            "serverTime": json.dumps(to_timestamp(get_current_time())),
        }
    )


def find_page_end(session: Session, actor: Actor, start: int, max_end: int) -> int:
    running_sizes = (
        select(
            Document.counter,
            func.sum(Document.payload_size).over(order_by=Document.counter).label("size"),
        )
        .where(Document.shop_id == actor.shop.id, Document.counter.between(start + 1, max_end))
        .subquery()
    )
    size_limited_end: int | None = session.scalar(
        select(func.min(running_sizes.c.counter)).where(running_sizes.c.size >= MAX_PAGE_SIZE)
    )
    return size_limited_end or max_end


def select_records(actor: Actor, start: int, end: int) -> Select[str, str]:
    withheld_fields = {} if actor.membership.has_permission("funds") else WITHHELD_ACCOUNT_FIELDS
    account_payload = MasterRecord.payload.concat(literal(withheld_fields, JSONB))
    payload = case(
        (MasterRecord.table_name == "fundAccounts", account_payload), else_=MasterRecord.payload
    )
    return select(cast(MasterRecord.table_name, Text), cast(payload, Text)).where(
        MasterRecord.shop_id == actor.shop.id, MasterRecord.counter.between(start + 1, end)
    )


def select_documents(actor: Actor, start: int, end: int) -> Select[str, str]:
    query = select(literal("documents"), cast(Document.payload, Text)).where(
        Document.shop_id == actor.shop.id, Document.counter.between(start + 1, end)
    )
    if actor.membership.has_permission("funds"):
        return query
    return query.where(Document.type.not_in(FUNDS_DOCUMENT_TYPES))


def select_events(actor: Actor, start: int, end: int) -> Select[str, str]:
    query = select(literal("events"), cast(Event.payload, Text)).where(
        Event.shop_id == actor.shop.id, Event.counter.between(start + 1, end)
    )
    if actor.membership.has_permission("funds"):
        return query
    is_withheld = exists().where(
        Document.shop_id == Event.shop_id,
        Document.id == Event.document_id,
        Document.type.in_(FUNDS_DOCUMENT_TYPES),
    )
    return query.where(~is_withheld)


def join_array(json_values: Iterable[str]) -> str:
    return f"[{','.join(json_values)}]"


def join_object(json_values: dict[str, str]) -> str:
    members = ",".join(f'"{name}":{value}' for name, value in json_values.items())
    return f"{{{members}}}"
