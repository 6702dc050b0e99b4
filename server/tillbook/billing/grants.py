"""Turns a store's verdict on a receipt into the shop's plan."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tillbook.billing.models import Receipt, ReceiptStatus
from tillbook.billing.plans import PLANS_BY_ID, RECHECK_GRACE_PERIOD
from tillbook.billing.verifiers import Entitlement
from tillbook.clock import get_current_time
from tillbook.shops.locking import lock_shop
from tillbook.shops.models import Shop
from tillbook.signals.publishing import publish_signal

# Refunds and changes of plan are noticed within this long.
RECHECK_INTERVAL = timedelta(hours=12)
PENDING_RECHECK_INTERVAL = timedelta(minutes=10)
# The stores retry a failed renewal for up to this long.
BILLING_RETRY_PERIOD = timedelta(days=60)


def apply_verdict(session: Session, receipt: Receipt, entitlement: Entitlement | None) -> None:
    """`entitlement` is None for a receipt that the store does not vouch for."""
    shop = lock_shop(session, receipt.shop_id)
    # The receipt may have been submitted again while the store was answering.
    session.refresh(receipt, with_for_update=True)
    now = get_current_time()
    status = get_status(shop, entitlement, now)
    granted_plan_id = entitlement.product_id if entitlement and status == "active" else None
    if granted_plan_id is not None and receipt.granted_plan_id is None:
        # A new purchase may replace an older one, which its store then reports as ended.
        other_grants = update(Receipt).filter_by(shop_id=shop.id, status="active")
        session.execute(other_grants.where(Receipt.id != receipt.id).values(next_check_at=now))

    receipt.status = status
    receipt.granted_plan_id = granted_plan_id
    receipt.expires_at = entitlement.expires_at if entitlement else None
    receipt.next_check_at = get_next_check_time(receipt, now)
    update_plan(session, shop, now)


def get_status(shop: Shop, entitlement: Entitlement | None, now: datetime) -> ReceiptStatus:
    if entitlement is None or entitlement.product_id not in PLANS_BY_ID:
        return "invalid"
    if (entitlement.account_token or "").lower() != str(shop.id):
        return "wrong_shop"
    if entitlement.state == "active" and (entitlement.expires_at or now) <= now:
        return "expired"
    return entitlement.state


def get_next_check_time(receipt: Receipt, now: datetime) -> datetime | None:
    if receipt.status == "pending":
        return now + PENDING_RECHECK_INTERVAL
    if receipt.expires_at is None:
        return None
    if receipt.status == "active":
        return min(receipt.expires_at, now + RECHECK_INTERVAL)
    if receipt.status == "expired" and now < receipt.expires_at + BILLING_RETRY_PERIOD:
        return now + RECHECK_INTERVAL
    return None


def update_plan(session: Session, shop: Shop, now: datetime) -> None:
    """Give the shop the largest plan that its receipts grant."""
    rows = session.execute(
        select(Receipt.granted_plan_id, Receipt.expires_at).where(
            Receipt.shop_id == shop.id, Receipt.expires_at > now - RECHECK_GRACE_PERIOD
        )
    )
    grants = [(plan_id, expires_at) for plan_id, expires_at in rows if plan_id and expires_at]
    previous_values = (shop.paid_plan_id, shop.plan_expires_at)
    if grants:
        shop.paid_plan_id, shop.plan_expires_at = max(
            grants, key=lambda grant: (PLANS_BY_ID[grant[0]].staff_limit, grant[1])
        )
    elif shop.plan_expires_at is not None:
        shop.paid_plan_id, shop.plan_expires_at = None, min(shop.plan_expires_at, now)
    if (shop.paid_plan_id, shop.plan_expires_at) != previous_values:
        publish_signal(session, shop.id, "account")
