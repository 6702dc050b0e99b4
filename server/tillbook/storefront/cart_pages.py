from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response
from pydantic import BaseModel
from sqlalchemy.orm import Session

from tillbook.dependencies import DatabaseSession
from tillbook.storefront.browsing import ListingFilter
from tillbook.storefront.cart import encode_cart
from tillbook.storefront.order_form import OrderForm
from tillbook.storefront.ordering import Refusal
from tillbook.storefront.quotes import quote_cart, set_unit_count
from tillbook.storefront.visit import CART_COOKIE, CurrentVisit, Visit
from tillbook.web.images import find_uploaded_images

STATUSES_BY_REFUSAL: dict[Refusal | None, HTTPStatus] = {
    None: HTTPStatus.OK,
    "closed": HTTPStatus.CONFLICT,
    "cartChanged": HTTPStatus.CONFLICT,
    "tooLarge": HTTPStatus.UNPROCESSABLE_ENTITY,
    "invalidFields": HTTPStatus.UNPROCESSABLE_ENTITY,
    "rateLimited": HTTPStatus.TOO_MANY_REQUESTS,
}

router = APIRouter()


class CartLineForm(BaseModel):
    product_id: UUID
    unit_count: int = 0
    # The stepper's button, which adds to the count in its field.
    step: int = 0
    source: Literal["listing", "cart"]


def render_cart(
    visit: Visit, session: Session, form: OrderForm, refusal: Refusal | None = None
) -> Response:
    status_code = STATUSES_BY_REFUSAL[refusal]
    if not visit.storefront.is_open:
        return visit.render_page("closed.html", status_code, is_order_refused=refusal is not None)
    quote = quote_cart(session, visit.storefront, visit.cart)
    products = [line.product for line in quote.lines]
    return visit.render_page(
        "cart.html",
        status_code,
        cart=visit.cart,
        quote=quote,
        form=form,
        refusal=refusal,
        invalid_fields=form.find_invalid_fields() if refusal else [],
        uploaded_images=find_uploaded_images(session, visit.storefront.shop_id, products),
    )


@router.get("/cart")
def show_cart(visit: CurrentVisit, session: DatabaseSession) -> Response:
    if visit.has_order(session, visit.cart.id):
        return visit.redirect_to_order(visit.cart.id)
    return render_cart(visit, session, OrderForm())


@router.post("/cart/lines")
def update_cart_line(
    form: Annotated[CartLineForm, Form()],
    listing_filter: Annotated[ListingFilter, Query()],
    visit: CurrentVisit,
    session: DatabaseSession,
) -> Response:
    """Set one product's count, and return to that product on the page that sent the form."""
    if visit.has_order(session, visit.cart.id):
        return visit.redirect_to_order(visit.cart.id)
    unit_count = form.unit_count + form.step
    cart = set_unit_count(
        session, visit.storefront.shop_id, visit.cart, form.product_id, unit_count
    )
    page_path = "/cart" if form.source == "cart" else listing_filter.build_query_string()
    response = visit.redirect_to(f"{page_path}#product-{form.product_id}")
    visit.set_cookie(response, CART_COOKIE, encode_cart(cart))
    return response
