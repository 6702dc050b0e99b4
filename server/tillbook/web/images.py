from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.files.models import ShopImage


class HasImage(Protocol):
    @property
    def image_file_name(self) -> str | None: ...


def find_uploaded_images(session: Session, shop_id: UUID, products: Iterable[HasImage]) -> set[str]:
    """Return file names. A product can arrive before its image, which a page must then omit."""
    file_names = [product.image_file_name for product in products if product.image_file_name]
    query = select(ShopImage.file_name).where(
        ShopImage.shop_id == shop_id, ShopImage.file_name.in_(file_names)
    )
    return set(session.scalars(query))
