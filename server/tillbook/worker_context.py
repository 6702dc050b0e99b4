from collections.abc import Mapping
from dataclasses import dataclass

from tillbook.billing.verifiers import ReceiptVerifier, StoreName
from tillbook.database import SessionFactory
from tillbook.messaging.senders import MessageSender
from tillbook.settings import Settings


@dataclass(frozen=True)
class WorkerContext:
    """The first argument of every task."""

    settings: Settings
    session_factory: SessionFactory
    email_sender: MessageSender
    sms_sender: MessageSender
    receipt_verifiers: Mapping[StoreName, ReceiptVerifier]
