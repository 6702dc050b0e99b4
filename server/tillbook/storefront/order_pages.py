from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote as quote_path

from fastapi import APIRouter, Form, Response

from tillbook.dependencies import ClientHost, DatabaseSession
from tillbook.errors import RateLimitedError
from tillbook.storefront import ordering
from tillbook.storefront.cart_pages import render_cart
from tillbook.storefront.models import OPEN_ORDER_STATUSES
from tillbook.storefront.order_form import OrderForm
from tillbook.storefront.quotes import get_tax_note, quote_cart
from tillbook.storefront.schemas import OnlineOrderLine
from tillbook.storefront.service import get_base_url, get_time_zone, lock_storefront
from tillbook.storefront.visit import LAST_ORDER_COOKIE, CurrentVisit

router = APIRouter()


@router.post("/cart")
def submit_order(
    form: Annotated[OrderForm, Form()],
    visit: CurrentVisit,
    session: DatabaseSession,
    client_host: ClientHost,
) -> Response:
    # The lock makes a concurrent repeat wait, and then find the first submission's order.
    storefront = lock_storefront(session, visit.storefront.shop_id)
    if not visit.has_order(session, form.cart_id):
        quote = quote_cart(session, storefront, visit.cart)
        if refusal := ordering.find_refusal(storefront, visit.cart.id, quote, form):
            return render_cart(visit, session, form, refusal)
        try:
            ordering.enforce_order_limits(session, visit.settings, storefront.shop_id, client_host)
        except RateLimitedError:
            return render_cart(visit, session, form, "rateLimited")
        token = visit.derive_order_token(form.cart_id)
        ordering.create_order(session, storefront, token, quote, form)
    return visit.redirect_to_order(form.cart_id)


@router.get("/last-order")
def show_last_order(visit: CurrentVisit) -> Response:
    token = visit.request.cookies.get(LAST_ORDER_COOKIE)
    return visit.redirect_to(f"/orders/{quote_path(token, safe='')}" if token else "")


@router.get("/orders/{token}")
def show_order(token: str, visit: CurrentVisit, session: DatabaseSession) -> Response:
    """This works while the storefront is closed too."""
    order = ordering.find_order(session, visit.storefront.shop_id, token)
    if order is None:
        return visit.render_page("order_not_found.html", HTTPStatus.NOT_FOUND)
    lines = [OnlineOrderLine.model_validate(line) for line in order.lines]
    return visit.render_page(
        "order.html",
        order=order,
        lines=lines,
        is_open=order.status in OPEN_ORDER_STATUSES,
        tax_note=get_tax_note(lines, is_tax_inclusive=order.is_tax_inclusive),
        local_creation_time=order.created_at.astimezone(get_time_zone(visit.storefront)),
        order_url=f"{get_base_url(visit.settings, visit.storefront)}/orders/{token}",
    )
