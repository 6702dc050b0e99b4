"""Writes the listing. An upload changes only the products that it names."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.errors import ConflictError
from tillbook.storefront.browsing import get_products_by_id
from tillbook.storefront.models import ListedProduct, Storefront
from tillbook.storefront.schemas import ListingChanges, ListingEntry
from tillbook.storefront.service import lock_storefront
from tillbook.sync.record_schemas import ProductRecord
from tillbook.text import normalize_text

MAX_LISTED_PRODUCT_COUNT = 50_000
# Normalization can lengthen a name many times, and an index entry has a size limit.
MAX_SORT_KEY_LENGTH = 120


def apply_listing_changes(session: Session, shop_id: UUID, changes: ListingChanges) -> None:
    storefront = lock_storefront(session, shop_id)
    storefront.utc_offset_minutes = changes.profile.utc_offset_minutes
    if pricing := changes.profile.pricing:
        storefront.currency = pricing.currency
        storefront.is_tax_inclusive = pricing.is_tax_inclusive

    rows_by_id = {entry.id: build_product_row(shop_id, entry) for entry in changes.entries}
    session.execute(
        delete(ListedProduct).where(
            ListedProduct.shop_id == shop_id,
            ListedProduct.id.in_([*rows_by_id, *changes.removed_product_ids]),
        )
    )
    if rows_by_id:
        session.execute(insert(ListedProduct), list(rows_by_id.values()))
    update_listing_summary(session, storefront)
    if storefront.product_count > MAX_LISTED_PRODUCT_COUNT:
        message = f"A listing holds at most {MAX_LISTED_PRODUCT_COUNT} products."
        raise ConflictError("listing_limit_reached", message)


def update_availability(session: Session, shop_id: UUID, entries: list[ListingEntry]) -> None:
    """Change only `is_sold_out`, and only of products that are listed already."""
    lock_storefront(session, shop_id)
    sold_out_ids = [entry.id for entry in entries if entry.is_sold_out]
    session.execute(
        update(ListedProduct)
        .where(
            ListedProduct.shop_id == shop_id, ListedProduct.id.in_(entry.id for entry in entries)
        )
        .values(is_sold_out=ListedProduct.id.in_(sold_out_ids))
    )


def update_listed_products(
    session: Session, shop_id: UUID, products: Sequence[ProductRecord]
) -> None:
    """Copy the name and retail price of those `products` that are listed. The shop must be locked.

    Only a device adds a product to the listing, since only it knows the stock.
    """
    products_by_id = {UUID(product.id): product for product in products}
    listed_products = get_products_by_id(session, shop_id, list(products_by_id))
    for product_id, listed_product in listed_products.items():
        product = products_by_id[product_id]
        if product.retail_price is None:
            session.delete(listed_product)
            continue
        listed_product.name = product.name
        listed_product.price = product.retail_price
        listed_product.sort_key = build_sort_key(product.name)
        listed_product.search_text = build_search_text(product.name, listed_product.category_name)
    if listed_products:
        session.flush()
        update_listing_summary(session, session.get_one(Storefront, shop_id))


def clear_listing(session: Session, shop_id: UUID) -> None:
    storefront = lock_storefront(session, shop_id)
    session.execute(delete(ListedProduct).where(ListedProduct.shop_id == shop_id))
    update_listing_summary(session, storefront)


def build_product_row(shop_id: UUID, entry: ListingEntry) -> dict[str, object]:
    return entry.model_dump() | {
        "shop_id": shop_id,
        "sort_key": build_sort_key(entry.name),
        "search_text": build_search_text(entry.name, entry.category_name),
    }


def build_sort_key(name: str) -> str:
    return normalize_text(name)[:MAX_SORT_KEY_LENGTH]


def build_search_text(name: str, category_name: str | None) -> str:
    return normalize_text(f"{name} {category_name or ''}")


def update_listing_summary(session: Session, storefront: Storefront) -> None:
    rows = session.execute(
        select(ListedProduct.category_name, func.count())
        .where(ListedProduct.shop_id == storefront.shop_id)
        .group_by(ListedProduct.category_name)
    ).all()
    storefront.product_count = sum(product_count for _, product_count in rows)
    storefront.category_names = sorted((name for name, _ in rows if name), key=normalize_text)
