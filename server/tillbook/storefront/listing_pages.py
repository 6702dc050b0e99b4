from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from tillbook.dependencies import DatabaseSession
from tillbook.errors import NotFoundError
from tillbook.files.images import create_image_response
from tillbook.storefront.browsing import ListingFilter, list_products
from tillbook.storefront.models import ListedProduct
from tillbook.storefront.quotes import get_tax_note, quote_cart
from tillbook.storefront.visit import CurrentVisit
from tillbook.web.images import find_uploaded_images

# A day, so that a picture leaves shared caches soon after its product leaves the listing.
IMAGE_CACHE_CONTROL = "public, max-age=86400"

router = APIRouter()


@router.get("")
def show_listing(
    listing_filter: Annotated[ListingFilter, Query()], visit: CurrentVisit, session: DatabaseSession
) -> Response:
    storefront = visit.storefront
    if not storefront.is_open:
        return visit.render_page("closed.html")
    page = list_products(session, storefront.shop_id, listing_filter)
    return visit.render_page(
        "listing.html",
        storefront=storefront,
        listing_filter=listing_filter,
        page=page,
        cart=visit.cart,
        quote=quote_cart(session, storefront, visit.cart),
        tax_note=get_tax_note(page.products, is_tax_inclusive=storefront.is_tax_inclusive),
        uploaded_images=find_uploaded_images(session, storefront.shop_id, page.products),
    )


@router.get("/products/{product_id}/{file_name}")
async def download_product_image(
    product_id: UUID, file_name: str, visit: CurrentVisit, session: DatabaseSession
) -> Response:
    """A shop's other pictures share the directory, and stay private."""
    shop_id = visit.storefront.shop_id
    product = await run_in_threadpool(session.get, ListedProduct, (shop_id, product_id))
    if not visit.storefront.is_open or product is None or product.image_file_name != file_name:
        raise NotFoundError("No listed product has this image.")
    return await create_image_response(
        session, visit.settings, shop_id, file_name, IMAGE_CACHE_CONTROL
    )
