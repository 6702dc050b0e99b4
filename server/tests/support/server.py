import itertools
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from fastapi.testclient import TestClient
from httpx2 import Response

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import create_id
from dev.plans import set_plan
from tests.support.fakes import InlineTaskQueue, RecordingSender, ScriptedVerifier
from tillbook.database import SessionFactory
from tillbook.scheduler import SWEEPS, run_sweep
from tillbook.settings import Settings
from tillbook.sync.record_schemas import DEFAULT_STORE_ID

SECRET_KEY = "a-secret-key-that-only-the-tests-use"
SMALL_PLAN_ID = "tillbook.pro.small"
MEDIUM_PLAN_ID = "tillbook.pro.medium"

_phone_numbers = (f"+1202555{index:04}" for index in itertools.count(1000))


def create_phone_number() -> str:
    return next(_phone_numbers)


def get_error(response: Response) -> tuple[int, str | None]:
    return response.status_code, response.json().get("code")


@dataclass
class Server:
    """The API and its worker in this process, with the fakes that they were given."""

    http: TestClient
    settings: Settings
    session_factory: SessionFactory
    task_queue: InlineTaskQueue
    email_sender: RecordingSender
    sms_sender: RecordingSender
    verifier: ScriptedVerifier

    def request_code(self, address: str, **fields: str) -> Response:
        return self.http.post("/auth/code", json={"address": address, **fields})

    def get_last_code(self, address: str) -> str:
        messages = self.email_sender.messages + self.sms_sender.messages
        return [message for message in messages if message.address == address][-1].text[:6]

    def verify_code(self, address: str, code: str, installation_id: str | None = None) -> Response:
        device = {"installationId": installation_id or create_id(), "deviceName": "Pixel 8"}
        return self.http.post("/auth/verify", json={"address": address, "code": code, **device})

    def sign_in(self, address: str | None = None, installation_id: str | None = None) -> ApiClient:
        address = address or create_phone_number()
        installation_id = installation_id or create_id()
        read_json(self.request_code(address))
        body = read_json(self.verify_code(address, self.get_last_code(address), installation_id))
        return ApiClient(self.http, address, installation_id, body["tokens"], body["account"])

    def create_owner(self, plan_id: str | None = None) -> ApiClient:
        owner = self.sign_in()
        owner.create_shop()
        if plan_id is not None:
            self.set_plan(owner, plan_id)
        return owner

    def set_plan(self, owner: ApiClient, plan_id: str | None) -> None:
        with self.session_factory.begin() as session:
            set_plan(session, UUID(owner.shop_id), plan_id)

    def add_staff(
        self, owner: ApiClient, permissions: Sequence[str] = (), **overrides: object
    ) -> ApiClient:
        invitation = read_json(invite_staff(owner, permissions=permissions, **overrides))
        staff = self.sign_in(invitation["phone"])
        staff.account = read_json(staff.post(f"/account/invitations/{invitation['id']}/accept"))
        return staff

    def run_sweeps(self) -> None:
        for sweep in SWEEPS:
            run_sweep(self.session_factory, self.task_queue, sweep)


def invite_staff(owner: ApiClient, **overrides: object) -> Response:
    invitation = {
        "phone": create_phone_number(),
        "displayName": "Sam",
        "role": "staff",
        "storeId": DEFAULT_STORE_ID,
        "permissions": [],
    }
    return owner.post("/staff/invitations", invitation | overrides)
