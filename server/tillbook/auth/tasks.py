import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillbook.auth.addresses import is_email_address
from tillbook.auth.codes import CODE_LIFETIME, hash_code
from tillbook.auth.models import SignInCode
from tillbook.clock import get_current_time
from tillbook.messaging.senders import Message
from tillbook.messaging.templates import CODE_SUBJECTS, CODE_TEXTS
from tillbook.worker_context import WorkerContext

# After this long the user has asked for another code.
REDELIVERY_PERIOD = timedelta(minutes=2)


def deliver_code(context: WorkerContext, request_id: str) -> None:
    """Generate, hash and send a code. A failed send rolls the hash back, so it stays pending."""
    with context.session_factory.begin() as session:
        sign_in_code = session.scalar(
            select(SignInCode)
            .filter_by(request_id=UUID(request_id), code_hash=None)
            .where(SignInCode.requested_at > get_current_time() - CODE_LIFETIME)
            .with_for_update()
        )
        if sign_in_code is None:
            return
        code = f"{secrets.randbelow(1_000_000):06}"
        sign_in_code.code_hash = hash_code(context.settings, sign_in_code.request_id, code)

        address, language = sign_in_code.address, sign_in_code.language
        text = CODE_TEXTS[language].format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
        sender = context.email_sender if is_email_address(address) else context.sms_sender
        sender.send_message(Message(address, text, CODE_SUBJECTS[language]))


def list_undelivered_codes(session: Session) -> list[UUID]:
    return list(
        session.scalars(
            select(SignInCode.request_id)
            .filter_by(code_hash=None)
            .where(SignInCode.requested_at > get_current_time() - REDELIVERY_PERIOD)
        )
    )
