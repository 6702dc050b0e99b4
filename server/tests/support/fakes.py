from dataclasses import dataclass, field

from dev.fake_verifier import FakeVerifier
from tillbook.billing.verifiers import Entitlement
from tillbook.messaging.senders import DeliveryError, Message
from tillbook.worker import TASKS
from tillbook.worker_context import WorkerContext


@dataclass
class RecordingSender:
    messages: list[Message] = field(default_factory=list)
    is_failing: bool = False

    def send_message(self, message: Message) -> None:
        if self.is_failing:
            raise DeliveryError("is_failing is set")
        self.messages.append(message)


@dataclass
class ScriptedVerifier:
    """Answers from `verdicts` by token, and like the development verifier otherwise."""

    verdicts: dict[str, Entitlement | Exception] = field(default_factory=dict)
    acknowledged_tokens: list[str] = field(default_factory=list)
    acknowledgement_error: Exception | None = None

    def fetch_entitlement(self, token: str) -> Entitlement:
        verdict = self.verdicts.get(token) or FakeVerifier().fetch_entitlement(token)
        if isinstance(verdict, Exception):
            raise verdict
        return verdict

    def acknowledge_purchase(self, token: str, product_id: str) -> None:
        if self.acknowledgement_error:
            raise self.acknowledgement_error
        self.acknowledged_tokens.append(token)


@dataclass
class InlineTaskQueue:
    """Runs each task at once, or loses it while `is_broker_down`."""

    context: WorkerContext
    is_broker_down: bool = False
    enqueued_tasks: list[tuple[str, ...]] = field(default_factory=list)

    def enqueue(self, task_name: str, *arguments: str) -> None:
        self.enqueued_tasks.append((task_name, *arguments))
        if not self.is_broker_down:
            TASKS[task_name](self.context, *arguments)
