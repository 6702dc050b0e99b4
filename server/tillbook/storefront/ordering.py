"""Turns a customer's cart into an order."""

import hashlib
from datetime import date, timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time, to_timestamp
from tillbook.hashing import hash_secret
from tillbook.rate_limits import enforce_rate_limit
from tillbook.schemas import MAX_AMOUNT
from tillbook.settings import Settings
from tillbook.signals.publishing import publish_signal
from tillbook.storefront.models import OnlineOrder, Storefront
from tillbook.storefront.order_form import OrderForm
from tillbook.storefront.quotes import Quote
from tillbook.storefront.service import get_time_zone

# With the highest tax rate added, the app's document still stays within MAX_AMOUNT.
MAX_ORDER_TOTAL = MAX_AMOUNT // 2
TOKEN_LENGTH = 32

Refusal = Literal["closed", "cartChanged", "tooLarge", "invalidFields", "rateLimited"]


def derive_order_token(settings: Settings, shop_id: UUID, cart_id: str) -> str:
    """The secret of the order's link. It depends on no content, so a cart makes one order."""
    return hash_secret(settings, f"order:{shop_id}:{cart_id}")[:TOKEN_LENGTH]


def hash_order_token(token: str) -> str:
    """Not keyed, so that customers' links outlive a change of SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()


def find_order(session: Session, shop_id: UUID, token: str) -> OnlineOrder | None:
    return session.scalar(
        select(OnlineOrder).where(
            OnlineOrder.shop_id == shop_id, OnlineOrder.token_hash == hash_order_token(token)
        )
    )


def find_refusal(
    storefront: Storefront, cart_id: str, quote: Quote, form: OrderForm
) -> Refusal | None:
    if not storefront.is_open:
        return "closed"
    if not quote.order_lines or (form.cart_id, form.quote_digest) != (cart_id, quote.digest):
        return "cartChanged"
    if quote.total > MAX_ORDER_TOTAL:
        return "tooLarge"
    return "invalidFields" if form.find_invalid_fields() else None


def enforce_order_limits(
    session: Session, settings: Settings, shop_id: UUID, client_host: str
) -> None:
    """The client's limit comes first, so one client cannot use up the shop's."""
    limits_by_key = {
        f"orders:{shop_id}:{client_host}": settings.hourly_orders_per_client,
        f"orders:{shop_id}": settings.hourly_orders_per_shop,
    }
    for key, limit in limits_by_key.items():
        enforce_rate_limit(session, settings, key=key, limit=limit, window=timedelta(hours=1))


def create_order(
    session: Session, storefront: Storefront, token: str, quote: Quote, form: OrderForm
) -> None:
    """The shop must be locked, so that orders commit in the order of their `sequence`."""
    now = get_current_time()
    business_date = now.astimezone(get_time_zone(storefront)).date()
    # A plain counter would fall behind the devices' cursors when the database is restored.
    storefront.last_order_sequence = max(storefront.last_order_sequence + 1, to_timestamp(now))
    session.add(
        OnlineOrder(
            shop_id=storefront.shop_id,
            id=uuid4(),
            sequence=storefront.last_order_sequence,
            number=get_next_number(session, storefront.shop_id, business_date),
            token_hash=hash_order_token(token),
            status="pending",
            business_date=business_date,
            created_at=now,
            contact_name=form.name,
            contact_phone=form.phone,
            note=form.note,
            is_tax_inclusive=quote.is_tax_inclusive,
            lines=[line.model_dump(mode="json") for line in quote.order_lines],
        )
    )
    publish_signal(session, storefront.shop_id, "orders")


def get_next_number(session: Session, shop_id: UUID, business_date: date) -> str:
    """No device is given the series code W."""
    daily_count = session.scalars(
        select(func.count()).where(
            OnlineOrder.shop_id == shop_id, OnlineOrder.business_date == business_date
        )
    ).one()
    return f"OR-{business_date:%Y%m%d}-W{daily_count + 1:03}"
