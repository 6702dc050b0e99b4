from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.billing.grants import apply_verdict
from tillbook.billing.models import Receipt
from tillbook.billing.verifiers import InvalidReceiptError
from tillbook.clock import get_current_time
from tillbook.worker_context import WorkerContext

CHECK_RECEIPT_TASK = "billing.check_receipt"
MAX_SWEEP_SIZE = 1000


def check_receipt(context: WorkerContext, receipt_id: str) -> None:
    """Ask the store, then store its verdict. On StoreUnavailableError the receipt stays due."""
    with context.session_factory() as session:
        receipt = session.scalar(
            select(Receipt).where(
                Receipt.id == UUID(receipt_id), Receipt.next_check_at <= get_current_time()
            )
        )
        if receipt is None:
            return
        # No transaction stays open while the store answers.
        session.commit()
        verifier = context.receipt_verifiers[receipt.store]
        try:
            entitlement = verifier.fetch_entitlement(receipt.token)
        except InvalidReceiptError:
            entitlement = None

        apply_verdict(session, receipt, entitlement)
        if entitlement is None or entitlement.is_acknowledged or receipt.status != "active":
            session.commit()
            return

        # Commit the grant first, and leave the receipt due until the acknowledgement succeeds.
        next_check_at, receipt.next_check_at = receipt.next_check_at, get_current_time()
        session.commit()
        verifier.acknowledge_purchase(receipt.token, entitlement.product_id)
        receipt.next_check_at = next_check_at
        session.commit()


def list_due_receipts(session: Session) -> list[UUID]:
    return list(
        session.scalars(
            select(Receipt.id)
            .where(Receipt.next_check_at <= get_current_time())
            .order_by(Receipt.next_check_at)
            .limit(MAX_SWEEP_SIZE)
        )
    )
