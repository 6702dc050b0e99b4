from uuid import UUID

from sqlalchemy.orm import Session

from tillbook.errors import NotFoundError
from tillbook.shops.models import Shop


def lock_shop(session: Session, shop_id: UUID) -> Shop:
    """Serialize the shop's writers until the transaction ends, and reload the shop.

    Take this lock before any other row of the shop, so that two writers cannot deadlock.
    """
    # FOR NO KEY UPDATE does not block inserts that only reference the shop.
    shop = session.get(Shop, shop_id, with_for_update={"key_share": True}, populate_existing=True)
    if shop is None:
        raise NotFoundError(f"Shop {shop_id} does not exist.")
    return shop
