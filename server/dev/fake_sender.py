"""Stands in for both SMTP and the SMS gateway. A file carries messages from worker to API."""

import re
from pathlib import Path

from tillbook.clock import get_current_time, to_timestamp
from tillbook.messaging.senders import Message
from tillbook.schemas import Schema
from tillbook.settings import Settings


class SentMessage(Schema):
    address: str
    text: str
    code: str | None
    sent_at: int


class FakeSender:
    def __init__(self, settings: Settings) -> None:
        self._log_path: Path = settings.files_directory / "sent_messages.jsonl"

    def send_message(self, message: Message) -> None:
        code_match = re.match(r"\d{6}", message.text)
        sent_message = SentMessage(
            address=message.address,
            text=message.text,
            code=code_match[0] if code_match else None,
            sent_at=to_timestamp(get_current_time()),
        )
        self._log_path.parent.mkdir(parents=True, exist_ok=True)
        with self._log_path.open("a", encoding="utf-8") as log_file:
            log_file.write(sent_message.model_dump_json() + "\n")
        print(f"Message to {message.address}: {message.text}", flush=True)

    def list_messages(self, address: str | None = None) -> list[SentMessage]:
        """Return the messages to `address`, or all of them, newest first."""
        if not self._log_path.exists():
            return []
        # The text after the last line break is a write in progress.
        lines = self._log_path.read_bytes().split(b"\n")[:-1]
        messages = [SentMessage.model_validate_json(line) for line in reversed(lines)]
        return [message for message in messages if address in (None, message.address)]
