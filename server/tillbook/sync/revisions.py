"""Lets a device find out that the database was restored to before what the device has seen.

The counter cannot show this, since later writes raise it past the device's cursor again.
"""

from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from tillbook.errors import ConflictError
from tillbook.shops.models import Shop
from tillbook.sync.models import LedgerRevision


def add_revision(session: Session, shop: Shop) -> None:
    """Name the state that the current transaction commits. `shop` must be locked."""
    shop.revision_id = uuid4()
    session.add(LedgerRevision(shop_id=shop.id, id=shop.revision_id))


def check_revision(session: Session, shop_id: UUID, revision_id: UUID | None) -> None:
    if revision_id is not None and session.get(LedgerRevision, (shop_id, revision_id)) is None:
        raise ConflictError("unknown_revision", f"The ledger has no revision {revision_id}.")
