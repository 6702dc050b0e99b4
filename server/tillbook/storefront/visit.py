from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.orm import Session

from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.errors import PermissionDeniedError
from tillbook.settings import Settings
from tillbook.storefront.cart import Cart, decode_cart
from tillbook.storefront.models import Storefront
from tillbook.storefront.ordering import derive_order_token, find_order
from tillbook.storefront.service import get_base_path, get_storefront_by_slug
from tillbook.web.origins import has_foreign_origin
from tillbook.web.rendering import PageRenderer

CART_COOKIE = "cart"
LAST_ORDER_COOKIE = "last_order"
COOKIE_LIFETIME = timedelta(days=30)

renderer = PageRenderer(Path(__file__).parent)


@dataclass(frozen=True)
class Visit:
    """One request of a customer to one storefront."""

    request: Request
    settings: Settings
    storefront: Storefront
    cart: Cart

    def render_page(
        self, template_name: str, status_code: int = HTTPStatus.OK, **values: object
    ) -> HTMLResponse:
        return renderer.render_page(
            self.request,
            template_name,
            status_code,
            shop=self.storefront.shop,
            currency=self.storefront.currency,
            base_path=get_base_path(self.storefront),
            has_last_order=LAST_ORDER_COOKIE in self.request.cookies,
            **values,
        )

    def redirect_to(self, relative_path: str) -> RedirectResponse:
        location = get_base_path(self.storefront) + relative_path
        return RedirectResponse(location, HTTPStatus.SEE_OTHER)

    def redirect_to_order(self, cart_id: str) -> RedirectResponse:
        """Open the order that was placed from the cart `cart_id`."""
        token = self.derive_order_token(cart_id)
        response = self.redirect_to(f"/orders/{token}")
        self.set_cookie(response, LAST_ORDER_COOKIE, token)
        # A late repeat must not empty the cart that the customer has filled since.
        if self.cart.id == cart_id:
            self.set_cookie(response, CART_COOKIE, "")
        return response

    def derive_order_token(self, cart_id: str) -> str:
        return derive_order_token(self.settings, self.storefront.shop_id, cart_id)

    def has_order(self, session: Session, cart_id: str) -> bool:
        """Also true of the visitor's current cart, if the response to its order was lost."""
        token = self.derive_order_token(cart_id)
        return find_order(session, self.storefront.shop_id, token) is not None

    def set_cookie(self, response: Response, name: str, value: str) -> None:
        """The path keeps shops apart."""
        response.set_cookie(
            name,
            value,
            max_age=int(COOKIE_LIFETIME.total_seconds()),
            path=get_base_path(self.storefront),
            secure=self.settings.public_url.startswith("https:"),
            httponly=True,
            samesite="lax",
        )


def get_visit(
    slug: str, request: Request, session: DatabaseSession, settings: AppSettings
) -> Visit:
    # SameSite withholds the cookies from another site's form, but the response would replace them.
    if has_foreign_origin(request, settings):
        raise PermissionDeniedError("The Origin header names another site.")
    cart = decode_cart(request.cookies.get(CART_COOKIE, ""))
    return Visit(request, settings, get_storefront_by_slug(session, slug), cart)


CurrentVisit = Annotated[Visit, Depends(get_visit)]
