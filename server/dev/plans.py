from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dev.fake_verifier import SUBSCRIPTION_PERIOD
from tillbook.billing.models import Receipt
from tillbook.clock import get_current_time
from tillbook.shops.locking import lock_shop
from tillbook.signals.publishing import publish_signal


def set_plan(session: Session, shop_id: UUID, plan_id: str | None) -> None:
    """Grant `plan_id` without a purchase, or let the plan lapse if it is None."""
    shop = lock_shop(session, shop_id)
    session.execute(delete(Receipt).filter_by(shop_id=shop_id))
    now = get_current_time()
    shop.paid_plan_id = plan_id
    shop.plan_expires_at = now + SUBSCRIPTION_PERIOD if plan_id else now
    publish_signal(session, shop_id, "account")
