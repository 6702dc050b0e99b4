from typing import Annotated

from babel.numbers import get_decimal_symbol
from fastapi import APIRouter, Query, Request, Response, status
from sqlalchemy.orm import Session

from tillbook.admin.access import CurrentOwner, Owner
from tillbook.admin.csrf import VerifiedForm
from tillbook.admin.pages import create_redirect, render_page, renderer
from tillbook.admin.paging import PageLinks, build_page_links
from tillbook.admin.paths import PRODUCTS_PATH, build_url
from tillbook.admin.product_form import PRICE_FIELD_NAMES, FormRow, build_form_row, read_form_rows
from tillbook.admin.products import (
    ProductParameters,
    load_product_page,
    load_products,
    save_product_changes,
)
from tillbook.admin.records import load_names
from tillbook.dependencies import AppSettings, DatabaseSession
from tillbook.files.images import create_image_response
from tillbook.files.router import FileName
from tillbook.schemas import MAX_AMOUNT, MAX_NAME_LENGTH
from tillbook.web.images import find_uploaded_images

# A full page of the longest names, percent-encoded, with room to spare.
MAX_FORM_BYTES = 512 * 1024
IMAGE_CACHE_CONTROL = "private, max-age=3600"

router = APIRouter()


@router.get("/products")
def list_products(
    request: Request,
    parameters: Annotated[ProductParameters, Query()],
    owner: CurrentOwner,
    session: DatabaseSession,
) -> Response:
    page = load_product_page(session, owner.shop.id, parameters)
    decimal_symbol = get_visitor_decimal_symbol(request)
    rows = {
        product.id: build_form_row(product, decimal_symbol)
        for product in load_products(session, owner.shop.id, page.ids)
    }
    links = build_page_links(PRODUCTS_PATH, parameters, page)
    return render_table(request, session, owner, parameters, rows, links)


@router.post("/products", max_body_size=MAX_FORM_BYTES)
def save_products(
    request: Request,
    form: VerifiedForm,
    parameters: Annotated[ProductParameters, Query()],
    owner: CurrentOwner,
    session: DatabaseSession,
) -> Response:
    """Save every edit, or none if a field is invalid."""
    rows = read_form_rows(form, get_visitor_decimal_symbol(request))
    if any(row.error_count for row in rows.values()):
        return render_table(request, session, owner, parameters, rows, PageLinks(None, None))
    changes_by_id = {product_id: row.changes for product_id, row in rows.items() if row.changes}
    save_product_changes(session, owner.membership, changes_by_id)
    query = parameters.model_dump() | {"saved": len(changes_by_id)}
    return create_redirect(build_url(PRODUCTS_PATH, query))


@router.get("/images/{file_name}")
async def download_image(
    file_name: FileName, owner: CurrentOwner, session: DatabaseSession, settings: AppSettings
) -> Response:
    return await create_image_response(
        session, settings, owner.shop.id, file_name, cache_control=IMAGE_CACHE_CONTROL
    )


def get_visitor_decimal_symbol(request: Request) -> str:
    return get_decimal_symbol(renderer.create_localizer(request).locale)


def render_table(
    request: Request,
    session: Session,
    owner: Owner,
    parameters: ProductParameters,
    rows: dict[str, FormRow],
    links: PageLinks,
) -> Response:
    products = load_products(session, owner.shop.id, rows)
    category_ids = [product.category_id for product in products]
    error_count = sum(row.error_count for row in rows.values())
    return render_page(
        request,
        "products.html",
        status.HTTP_422_UNPROCESSABLE_CONTENT if error_count else status.HTTP_200_OK,
        owner=owner,
        parameters=parameters,
        products=products,
        rows=rows,
        links=links,
        category_names=load_names(session, owner.shop.id, category_ids),
        uploaded_images=find_uploaded_images(session, owner.shop.id, products),
        error_count=error_count,
        form_url=build_url(PRODUCTS_PATH, parameters.model_dump()),
        price_field_names=PRICE_FIELD_NAMES,
        max_amount=MAX_AMOUNT,
        max_name_length=MAX_NAME_LENGTH,
    )
