from collections.abc import Collection, Mapping
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy.orm import Session

from tillbook.admin.paging import BLANK_AS_NONE, PAGE_SIZE, Keyset, Page, PageParameters
from tillbook.admin.product_form import FieldValue
from tillbook.admin.records import IS_NOT_DELETED, select_record_ids
from tillbook.clock import get_current_time, to_timestamp
from tillbook.errors import ConflictError, NotFoundError
from tillbook.shops.models import Membership
from tillbook.storefront.listing import update_listed_products
from tillbook.sync.bulk import match_ids
from tillbook.sync.models import MasterRecord
from tillbook.sync.push import push_changes
from tillbook.sync.record_schemas import ProductRecord
from tillbook.sync.schemas import RecordChange

# A record's search text starts with its name.
SORT_COLUMNS = (MasterRecord.search_text, MasterRecord.id)


class ProductParameters(PageParameters):
    status: Annotated[Literal["archived"] | None, BLANK_AS_NONE] = None
    # The number of products that the previous request saved. No link repeats it.
    saved: Annotated[int, Field(ge=0, le=PAGE_SIZE, exclude=True)] = 0


def load_product_page(session: Session, shop_id: UUID, parameters: ProductParameters) -> Page:
    keyset = Keyset(select_record_ids(shop_id, "products"), SORT_COLUMNS, is_descending=False)
    terms = parameters.search_terms
    query = keyset.scope.where(
        IS_NOT_DELETED,
        MasterRecord.payload["isArchived"].as_boolean() == (parameters.status == "archived"),
        *(MasterRecord.search_text.contains(term, autoescape=True) for term in terms),
    )
    return keyset.load_page(session, query, parameters, PAGE_SIZE)


def load_products(session: Session, shop_id: UUID, ids: Collection[str]) -> list[ProductRecord]:
    """Return the products in the order of `ids`, or raise NotFoundError."""
    query = select_record_ids(shop_id, "products").add_columns(MasterRecord.payload)
    rows = session.execute(query.where(match_ids(MasterRecord.id, ids)))
    products = {product_id: ProductRecord.model_validate(payload) for product_id, payload in rows}
    if len(products) < len(ids):
        raise NotFoundError("ids names a product that the shop does not have.")
    return [products[product_id] for product_id in ids]


def save_product_changes(
    session: Session, membership: Membership, changes_by_id: Mapping[str, dict[str, FieldValue]]
) -> None:
    """Push the changes as a device would. If one is rejected, the error rolls all of them back."""
    now = to_timestamp(get_current_time())
    changes = [
        RecordChange(
            id=str(uuid4()),
            kind="record",
            table="products",
            record_id=product.id,
            fields=changes_by_id[product.id],
            # Another API process, with a faster clock, may have written the stored version.
            edited_at=max(now, product.updated_at),
        )
        for product in load_products(session, membership.shop_id, changes_by_id)
    ]
    for result in push_changes(session, membership, changes).results:
        if result.code is not None:
            raise ConflictError(result.code, f"Change {result.id} is rejected: {result.message}")
    # Otherwise customers would order at the old price until a device is next online.
    saved_products = load_products(session, membership.shop_id, changes_by_id)
    update_listed_products(session, membership.shop_id, saved_products)
