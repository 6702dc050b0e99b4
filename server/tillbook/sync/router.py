from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from tillbook.auth.dependencies import PAID_PLAN, CurrentActor
from tillbook.dependencies import DatabaseSession
from tillbook.schemas import MAX_SAFE_INTEGER
from tillbook.shops.devices import record_sync_time
from tillbook.sync import pull, push
from tillbook.sync.revisions import check_revision
from tillbook.sync.schemas import PullResponse, PushRequest, PushResponse

# Several times the largest document, so that a push of one change always fits.
MAX_PUSH_BYTES = 8 * 1024 * 1024
MAX_PAGE_LIMIT = 2000

router = APIRouter(prefix="/sync", tags=["sync"], dependencies=[PAID_PLAN])


@router.post("/push", max_body_size=MAX_PUSH_BYTES)
def push_changes(body: PushRequest, actor: CurrentActor, session: DatabaseSession) -> PushResponse:
    """Apply up to 500 changes in a body of up to 8 MiB. Repeating a push changes nothing."""
    check_revision(session, actor.shop.id, body.revision_id)
    response = push.push_changes(session, actor.membership, body.changes)
    record_sync_time(session, actor.device)
    return response


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    actor: CurrentActor,
    session: DatabaseSession,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)],
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_LIMIT)] = 500,
    revision_id: Annotated[UUID | None, Query(alias="revisionId")] = None,
) -> Response:
    """Return what changed after the cursor `since`. A page can be empty while `hasMore` is true."""
    check_revision(session, actor.shop.id, revision_id)
    page = pull.render_page(session, actor, since, limit)
    record_sync_time(session, actor.device)
    return Response(page, media_type="application/json")
