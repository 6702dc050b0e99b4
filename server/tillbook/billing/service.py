import hashlib
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillbook.billing.models import Receipt
from tillbook.billing.schemas import ReceiptRequest
from tillbook.clock import get_current_time
from tillbook.errors import NotFoundError
from tillbook.rate_limits import enforce_rate_limit
from tillbook.settings import Settings

# Each submission costs a request from the store's quota.
HOURLY_RECEIPTS_PER_SHOP = 60


def store_receipt(
    session: Session, settings: Settings, shop_id: UUID, request: ReceiptRequest
) -> Receipt:
    """Mark the receipt as due for a check. A known one keeps its grant until the verdict."""
    enforce_rate_limit(
        session,
        settings,
        key=f"receipt:{shop_id}",
        limit=HOURLY_RECEIPTS_PER_SHOP,
        window=timedelta(hours=1),
    )
    due_values = {"status": "checking", "next_check_at": get_current_time()}
    return session.scalars(
        insert(Receipt)
        .values(
            shop_id=shop_id,
            store=request.store,
            token=request.token,
            token_hash=hashlib.sha256(request.token.encode()).hexdigest(),
            **due_values,
        )
        .on_conflict_do_update(
            index_elements=[Receipt.shop_id, Receipt.store, Receipt.token_hash], set_=due_values
        )
        .returning(Receipt)
    ).one()


def get_receipt(session: Session, shop_id: UUID, receipt_id: UUID) -> Receipt:
    receipt = session.scalar(select(Receipt).filter_by(shop_id=shop_id, id=receipt_id))
    if receipt is None:
        raise NotFoundError(f"Receipt {receipt_id} does not exist.")
    return receipt
