from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.clock import get_current_time
from tillbook.messaging.senders import Message
from tillbook.messaging.templates import INVITATION_TEXTS
from tillbook.shops.models import Invitation
from tillbook.worker_context import WorkerContext

DELIVER_INVITATION_TASK = "staff.deliver_invitation"
# An invitation works without its message, so an undeliverable one is soon given up.
REDELIVERY_PERIOD = timedelta(hours=1)


def deliver_invitation(context: WorkerContext, invitation_id: str) -> None:
    with context.session_factory.begin() as session:
        invitation = session.get(Invitation, UUID(invitation_id), with_for_update=True)
        if invitation is None or invitation.is_delivered:
            return
        text = INVITATION_TEXTS[invitation.language].format(shop_name=invitation.shop.name)
        context.sms_sender.send_message(Message(invitation.phone, text))
        invitation.is_delivered = True


def list_undelivered_invitations(session: Session) -> list[UUID]:
    return list(
        session.scalars(
            select(Invitation.id).where(
                ~Invitation.is_delivered,
                Invitation.created_at > get_current_time() - REDELIVERY_PERIOD,
            )
        )
    )
