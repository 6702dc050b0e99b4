"""The pages that customers see. They need no account, and work without JavaScript."""

from fastapi import APIRouter

from tillbook.storefront import cart_pages, listing_pages, order_pages
from tillbook.storefront.service import PAGES_PREFIX

router = APIRouter(include_in_schema=False)

for module in (listing_pages, cart_pages, order_pages):
    router.include_router(module.router, prefix=f"{PAGES_PREFIX}/{{slug}}")
