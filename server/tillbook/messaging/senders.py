import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import httpx2

from tillbook.settings import Settings

SEND_TIMEOUT_SECONDS = 15


class DeliveryError(Exception):
    """The message was not sent, and sending it again may succeed."""


@dataclass(frozen=True)
class Message:
    address: str
    text: str
    subject: str = ""


class MessageSender(Protocol):
    def send_message(self, message: Message) -> None: ...


class SmtpSender:
    def __init__(self, settings: Settings) -> None:
        if settings.smtp_host is None or settings.mail_from is None:
            raise ValueError("SMTP_HOST and MAIL_FROM are required")
        self._settings = settings

    def send_message(self, message: Message) -> None:
        email = EmailMessage()
        email["From"] = self._settings.mail_from
        email["To"] = message.address
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=email["From"].addresses[0].domain)
        email.set_content(message.text)
        try:
            asyncio.run(self._send_email(email))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can repeat the recipient, so only the error's type is kept.
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    async def _send_email(self, email: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            email,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SEND_TIMEOUT_SECONDS,
        )


class SmsGatewaySender:
    """Posts `{"to", "text"}` to SMS_GATEWAY_URL with a bearer token, and expects a 2xx status."""

    def __init__(self, settings: Settings) -> None:
        if settings.sms_gateway_url is None or settings.sms_gateway_token is None:
            raise ValueError("SMS_GATEWAY_URL and SMS_GATEWAY_TOKEN are required")
        self._url = settings.sms_gateway_url
        self._token = settings.sms_gateway_token

    def send_message(self, message: Message) -> None:
        try:
            response = httpx2.post(
                self._url,
                json={"to": message.address, "text": message.text},
                headers={"Authorization": f"Bearer {self._token.get_secret_value()}"},
                timeout=SEND_TIMEOUT_SECONDS,
            )
        except httpx2.HTTPError as error:
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}") from None
        if not response.is_success:
            raise DeliveryError(f"The SMS gateway answered status {response.status_code}")
