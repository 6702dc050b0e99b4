import re
import secrets
from datetime import timedelta, timezone
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.errors import NotFoundError
from tillbook.settings import Settings
from tillbook.shops.locking import lock_shop
from tillbook.storefront.models import Storefront
from tillbook.storefront.schemas import StorefrontSummary
from tillbook.text import normalize_text

PAGES_PREFIX = "/s"
SLUG_PATTERN = re.compile(r"[a-z0-9-]{1,40}")
MAX_SLUG_NAME_LENGTH = 24
# No characters that are easily confused when a link is typed from paper.
SLUG_SUFFIX_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
SLUG_SUFFIX_LENGTH = 6


def create_slug(shop_name: str) -> str:
    name = "-".join(re.findall("[a-z0-9]+", normalize_text(shop_name)))
    suffix = "".join(secrets.choice(SLUG_SUFFIX_ALPHABET) for _ in range(SLUG_SUFFIX_LENGTH))
    return f"{name[:MAX_SLUG_NAME_LENGTH].rstrip('-')}-{suffix}".lstrip("-")


def lock_storefront(session: Session, shop_id: UUID) -> Storefront:
    """Lock the shop and reload its storefront, which the first call creates closed."""
    shop = lock_shop(session, shop_id)
    storefront = session.get(Storefront, shop_id, populate_existing=True)
    if storefront is None:
        storefront = Storefront(
            shop_id=shop_id, slug=create_slug(shop.name), currency=shop.currency
        )
        session.add(storefront)
        session.flush()
    return storefront


def get_storefront_by_slug(session: Session, slug: str) -> Storefront:
    query = select(Storefront).where(Storefront.slug == slug)
    storefront = session.scalar(query) if SLUG_PATTERN.fullmatch(slug) else None
    if storefront is None:
        raise NotFoundError("No storefront has this slug.")
    return storefront


def get_base_path(storefront: Storefront) -> str:
    return f"{PAGES_PREFIX}/{storefront.slug}"


def get_base_url(settings: Settings, storefront: Storefront) -> str:
    return settings.public_url.rstrip("/") + get_base_path(storefront)


def get_time_zone(storefront: Storefront) -> timezone:
    return timezone(timedelta(minutes=storefront.utc_offset_minutes))


def summarize_storefront(settings: Settings, storefront: Storefront) -> StorefrontSummary:
    return StorefrontSummary(
        url=get_base_url(settings, storefront),
        is_open=storefront.is_open,
        product_count=storefront.product_count,
    )
