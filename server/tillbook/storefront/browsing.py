"""Reads the listing for customers."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from pydantic import BaseModel, StringConstraints
from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from tillbook.storefront.models import ListedProduct
from tillbook.sync.fields import NameText
from tillbook.text import normalize_text

PAGE_SIZE = 24
PAGE_ORDER = (ListedProduct.is_sold_out, ListedProduct.sort_key, ListedProduct.id)

# The last product's `is_sold_out` as a digit, its id in hex, then its `sort_key`.
Cursor = Annotated[str, StringConstraints(pattern=r"^([01][0-9a-f]{32}[^\x00]*)?$")]


class ListingFilter(BaseModel):
    """The query string of the listing page."""

    search: NameText = ""
    category: NameText = ""
    after: Cursor = ""

    def build_query_string(self, **changes: str) -> str:
        values = {name: value for name, value in (self.model_dump() | changes).items() if value}
        return f"?{urlencode(values)}" if values else ""


@dataclass(frozen=True)
class ProductPage:
    products: Sequence[ListedProduct]
    next_cursor: str | None


def encode_cursor(product: ListedProduct) -> str:
    return f"{product.is_sold_out:d}{product.id.hex}{product.sort_key}"


def decode_cursor(cursor: str) -> tuple[bool, str, UUID]:
    return cursor[0] == "1", cursor[33:], UUID(cursor[1:33])


def list_products(session: Session, shop_id: UUID, listing_filter: ListingFilter) -> ProductPage:
    """Page by key, not by offset, so that a page costs the same in a listing of any size."""
    query = select(ListedProduct).where(ListedProduct.shop_id == shop_id)
    for term in normalize_text(listing_filter.search).split():
        query = query.where(ListedProduct.search_text.contains(term, autoescape=True))
    if listing_filter.category:
        query = query.where(ListedProduct.category_name == listing_filter.category)
    if listing_filter.after:
        query = query.where(tuple_(*PAGE_ORDER) > decode_cursor(listing_filter.after))

    rows = session.scalars(query.order_by(*PAGE_ORDER).limit(PAGE_SIZE + 1)).all()
    products = rows[:PAGE_SIZE]
    return ProductPage(products, encode_cursor(products[-1]) if len(rows) > PAGE_SIZE else None)


def get_products_by_id(
    session: Session, shop_id: UUID, product_ids: Sequence[UUID]
) -> dict[UUID, ListedProduct]:
    if not product_ids:
        return {}
    query = select(ListedProduct).where(
        ListedProduct.shop_id == shop_id, ListedProduct.id.in_(product_ids)
    )
    return {product.id: product for product in session.scalars(query)}
