"""Prices a cart from the listing as it is now."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from tillbook.storefront.browsing import get_products_by_id
from tillbook.storefront.cart import MAX_CART_LINE_COUNT, MAX_UNIT_COUNT, Cart, CartLine
from tillbook.storefront.models import ListedProduct, Storefront
from tillbook.storefront.schemas import OnlineOrderLine

TaxNote = Literal["added", "included"]


@dataclass(frozen=True)
class QuotedLine:
    product: ListedProduct
    unit_count: int
    seen_price: int


@dataclass(frozen=True)
class Quote:
    lines: list[QuotedLine]
    # Cart lines whose product has left the listing.
    unlisted_count: int
    is_tax_inclusive: bool

    @cached_property
    def order_lines(self) -> list[OnlineOrderLine]:
        return [
            OnlineOrderLine(
                product_id=line.product.id,
                name=line.product.name,
                unit=line.product.unit,
                unit_count=line.unit_count,
                unit_price=line.product.price,
                tax_rate=line.product.tax_rate,
            )
            for line in self.lines
            if not line.product.is_sold_out
        ]

    @property
    def is_full(self) -> bool:
        return len(self.lines) >= MAX_CART_LINE_COUNT

    @property
    def total(self) -> int:
        return sum(line.line_total for line in self.order_lines)

    @property
    def tax_note(self) -> TaxNote | None:
        return get_tax_note(self.order_lines, is_tax_inclusive=self.is_tax_inclusive)

    @property
    def digest(self) -> str:
        """The order form repeats this, so an order is exactly what the customer was shown."""
        terms = [
            (line.product_id.hex, line.unit, line.unit_count, line.unit_price, line.tax_rate)
            for line in self.order_lines
        ]
        return hashlib.sha256(repr((terms, self.tax_note)).encode()).hexdigest()


def get_tax_note(
    lines: Iterable[OnlineOrderLine | ListedProduct], *, is_tax_inclusive: bool
) -> TaxNote | None:
    """The app computes the tax. A page only says whether there is any."""
    if not any(line.tax_rate for line in lines):
        return None
    return "included" if is_tax_inclusive else "added"


def quote_cart(session: Session, storefront: Storefront, cart: Cart) -> Quote:
    products = get_products_by_id(session, storefront.shop_id, list(cart.lines_by_product_id))
    lines = [
        QuotedLine(products[product_id], line.unit_count, line.seen_price)
        for product_id, line in cart.lines_by_product_id.items()
        if product_id in products
    ]
    return Quote(lines, len(cart.lines_by_product_id) - len(lines), storefront.is_tax_inclusive)


def set_unit_count(
    session: Session, shop_id: UUID, cart: Cart, product_id: UUID, unit_count: int
) -> Cart:
    """Return the changed cart. A line keeps the price at which it was added."""
    lines = dict(cart.lines_by_product_id)
    unit_count = min(unit_count, MAX_UNIT_COUNT)
    if unit_count <= 0:
        lines.pop(product_id, None)
    elif product_id in lines:
        lines[product_id] = lines[product_id]._replace(unit_count=unit_count)
    else:
        products = get_products_by_id(session, shop_id, [*lines, product_id])
        # A product that has left the listing cannot be removed by hand, so it gives way here.
        lines = {key: line for key, line in lines.items() if key in products}
        product = products.get(product_id)
        if product and not product.is_sold_out and len(lines) < MAX_CART_LINE_COUNT:
            lines[product_id] = CartLine(unit_count, product.price)
    return Cart(cart.id, lines)
