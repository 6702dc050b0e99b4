"""What devices read and report about orders."""

from typing import get_args
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.errors import NotFoundError
from tillbook.storefront.models import OPEN_ORDER_STATUSES, OnlineOrder, OrderStatus
from tillbook.storefront.schemas import OnlineOrderDetail, OnlineOrderPage, OrderStatusReport

PAGE_SIZE = 100
STATUS_PRECEDENCE = get_args(OrderStatus)


def list_open_orders(session: Session, shop_id: UUID, since: int) -> OnlineOrderPage:
    """A closed order is left out: without its sale or cancellation it would look pending."""
    orders = session.scalars(
        select(OnlineOrder)
        .where(OnlineOrder.shop_id == shop_id, OnlineOrder.sequence > since)
        .order_by(OnlineOrder.sequence)
        .limit(PAGE_SIZE)
    ).all()
    return OnlineOrderPage(
        shop_id=shop_id,
        orders=[
            OnlineOrderDetail.model_validate(order)
            for order in orders
            if order.status in OPEN_ORDER_STATUSES
        ],
        cursor=orders[-1].sequence if orders else since,
        has_more=len(orders) == PAGE_SIZE,
    )


def update_order_status(
    session: Session, shop_id: UUID, order_id: UUID, report: OrderStatusReport
) -> None:
    """Only a device that knew the stored status can move it back, as when a sale is voided."""
    order = session.get(OnlineOrder, (shop_id, order_id), with_for_update=True)
    if order is None:
        raise NotFoundError(f"Order {order_id} does not exist.")
    is_advance = STATUS_PRECEDENCE.index(report.status) > STATUS_PRECEDENCE.index(order.status)
    if is_advance or report.previous_status == order.status:
        order.status = report.status
