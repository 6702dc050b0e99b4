import json
from collections.abc import Iterator
from email import message_from_bytes, policy
from mailbox import Maildir
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from pydantic import SecretStr

from dev.processes import find_free_port
from tests.support.http_stub import HttpStub
from tillbook.messaging.senders import DeliveryError, Message, SmsGatewaySender, SmtpSender
from tillbook.settings import Settings

EMAIL = Message("maya@example.com", "123456 是您的验证码", subject="Tu código")
SMS = Message("+12025550123", "123456 is your code")


@pytest.fixture
def inbox(settings: Settings, tmp_path: Path) -> Iterator[Maildir]:
    """Start a real SMTP server without TLS, and point `settings` at it."""
    settings.smtp_host, settings.smtp_port = "127.0.0.1", find_free_port()
    settings.mail_from = "Tillbook <codes@example.com>"
    controller = Controller(Mailbox(tmp_path / "inbox"), settings.smtp_host, settings.smtp_port)
    controller.start()
    yield Maildir(tmp_path / "inbox")
    controller.stop()


@pytest.fixture
def sms_sender(settings: Settings, http_stub: HttpStub) -> SmsGatewaySender:
    settings.sms_gateway_url, settings.sms_gateway_token = http_stub.url, SecretStr("token")
    return SmsGatewaySender(settings)


def test_email_reaches_an_smtp_server(settings: Settings, inbox: Maildir) -> None:
    settings.smtp_security = "none"

    SmtpSender(settings).send_message(EMAIL)

    (stored_message,) = inbox
    email = message_from_bytes(stored_message.as_bytes(), policy=policy.default)
    assert (email["X-RcptTo"], email["Subject"]) == ("maya@example.com", "Tu código")
    assert email.get_content().strip() == "123456 是您的验证码"


def test_email_is_not_sent_in_clear_text_by_default(settings: Settings, inbox: Maildir) -> None:
    with pytest.raises(DeliveryError):
        SmtpSender(settings).send_message(EMAIL)

    assert len(inbox) == 0


def test_sms_is_posted_to_the_gateway(sms_sender: SmsGatewaySender, http_stub: HttpStub) -> None:
    sms_sender.send_message(SMS)

    (request,) = http_stub.requests
    assert request.authorization == "Bearer token"
    assert json.loads(request.body) == {"to": "+12025550123", "text": "123456 is your code"}


def test_gateway_refusal_is_a_delivery_error(
    sms_sender: SmsGatewaySender, http_stub: HttpStub
) -> None:
    http_stub.status = 500

    with pytest.raises(DeliveryError, match="status 500"):
        sms_sender.send_message(SMS)
