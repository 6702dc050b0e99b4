from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from tillbook.auth.dependencies import CurrentActor, SettingsActor
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.schemas import MAX_SAFE_INTEGER
from tillbook.storefront import listing, orders
from tillbook.storefront.schemas import (
    ListingChanges,
    OnlineOrderPage,
    OrderStatusReport,
    StorefrontSummary,
    StorefrontUpdate,
)
from tillbook.storefront.service import lock_storefront, summarize_storefront

MAX_LISTING_BODY_BYTES = 2 * 1024 * 1024

# The app's side of the storefront, open to every plan. The customers' side is in pages.py.
router = APIRouter(prefix="/storefront", tags=["storefront"])


@router.get("")
def get_storefront(
    actor: SettingsActor, session: DatabaseSession, settings: AppSettings
) -> StorefrontSummary:
    """The first call assigns the link. A new storefront is closed."""
    return summarize_storefront(settings, lock_storefront(session, actor.shop.id))


@router.put("")
def update_storefront(
    body: StorefrontUpdate, actor: SettingsActor, session: DatabaseSession, settings: AppSettings
) -> StorefrontSummary:
    storefront = lock_storefront(session, actor.shop.id)
    storefront.is_open = body.is_open
    return summarize_storefront(settings, storefront)


@router.post(
    "/listing", status_code=status.HTTP_204_NO_CONTENT, max_body_size=MAX_LISTING_BODY_BYTES
)
def upload_listing_changes(
    body: ListingChanges, actor: CurrentActor, session: DatabaseSession
) -> None:
    """Without the settings permission only `isSoldOut` applies. Errors: `listing_limit_reached`."""
    if actor.membership.has_permission("settings"):
        listing.apply_listing_changes(session, actor.shop.id, body)
    else:
        listing.update_availability(session, actor.shop.id, body.entries)


@router.delete("/listing", status_code=status.HTTP_204_NO_CONTENT)
def clear_listing(actor: SettingsActor, session: DatabaseSession) -> None:
    listing.clear_listing(session, actor.shop.id)


@router.get("/orders")
def list_online_orders(
    actor: CurrentActor,
    session: DatabaseSession,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> OnlineOrderPage:
    """Return the pending and accepted orders after the cursor `since`."""
    return orders.list_open_orders(session, actor.shop.id, since)


@router.put("/orders/{order_id}/status", status_code=status.HTTP_204_NO_CONTENT)
def report_order_status(
    order_id: UUID, body: OrderStatusReport, actor: CurrentActor, session: DatabaseSession
) -> None:
    orders.update_order_status(session, actor.shop.id, order_id, body)
