from uuid import UUID

from fastapi import APIRouter, status

from tillbook.auth.dependencies import CurrentActor, OwnerActor
from tillbook.billing import service
from tillbook.billing.plans import PAID_PLANS
from tillbook.billing.schemas import PaidPlan, ReceiptRequest, ReceiptState
from tillbook.billing.tasks import CHECK_RECEIPT_TASK
from tillbook.dependencies import AppSettings, AppTaskQueue, DatabaseSession

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/plans")
def list_plans(_actor: CurrentActor) -> list[PaidPlan]:
    """List the paid plans, smallest first. Each `id` is a product id in both app stores."""
    return [PaidPlan.model_validate(plan) for plan in PAID_PLANS]


@router.post("/receipts", status_code=status.HTTP_202_ACCEPTED)
def submit_receipt(
    body: ReceiptRequest,
    actor: OwnerActor,
    session: DatabaseSession,
    settings: AppSettings,
    task_queue: AppTaskQueue,
) -> ReceiptState:
    """Start a check of a purchase or a restored purchase. Poll while `status` is `checking`."""
    receipt = service.store_receipt(session, settings, actor.shop.id, body)
    session.commit()
    task_queue.enqueue(CHECK_RECEIPT_TASK, str(receipt.id))
    return ReceiptState.model_validate(receipt)


@router.get("/receipts/{receipt_id}")
def get_receipt(receipt_id: UUID, actor: OwnerActor, session: DatabaseSession) -> ReceiptState:
    """Once `status` is `active`, the grant is stored and the app may finish the purchase."""
    return ReceiptState.model_validate(service.get_receipt(session, actor.shop.id, receipt_id))
