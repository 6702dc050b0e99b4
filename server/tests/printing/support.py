from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from httpx2 import Response
from sqlalchemy import update

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import create_id
from tests.support.images import create_image
from tests.support.server import Server
from tillbook.printing.models import CloudPrinter, PrintJob

STRIP = create_image("PNG", (384, 100))


def add_printer(client: ApiClient, device_code: str, **overrides: object) -> Response:
    body = {"deviceCode": device_code, "name": "Counter", "dotCount": 576}
    return client.post("/print/printers", body | overrides)


def issue_code(client: ApiClient) -> str:
    return str(read_json(client.post("/print/device-codes"))["deviceCode"])


def submit_job(
    client: ApiClient, printer_id: str, job_id: str, strips: tuple[bytes, ...] = (STRIP,)
) -> Response:
    encoded_strips = [b64encode(strip).decode() for strip in strips]
    return client.post(
        "/print/jobs", {"id": job_id, "printerId": printer_id, "strips": encoded_strips}
    )


@dataclass
class Printer:
    """A shop's cloud printer, with the requests of both its owner and the device."""

    server: Server
    owner: ApiClient
    id: str
    url: str

    @classmethod
    def connect(cls, server: Server, owner: ApiClient) -> "Printer":
        issued = read_json(owner.post("/print/device-codes"))
        printer_id = read_json(add_printer(owner, issued["deviceCode"]))["id"]
        printer = cls(server, owner, printer_id, issued["serverUrl"])
        printer.poll()
        return printer

    def submit_job(self, job_id: str | None = None, strips: tuple[bytes, ...] = (STRIP,)) -> str:
        job_id = job_id or create_id()
        read_json(submit_job(self.owner, self.id, job_id, strips))
        return job_id

    def get_job_state(self, job_id: str) -> tuple[str, str | None]:
        state = read_json(self.owner.get(f"/print/jobs/{job_id}"))
        return state["status"], state["fault"]

    def poll(self, status_code: str = "200%20OK") -> Any:
        return read_json(self.server.http.post(self.url, json={"statusCode": status_code}))

    def download(self, **query: str) -> Response:
        return self.server.http.get(self.url, params={"type": "image/png", **query})

    def confirm(self, code: str = "200 OK", **query: str) -> None:
        read_json(self.server.http.delete(self.url, params={"code": code, **query}))

    def start_printing(self) -> str:
        token: str = self.poll()["jobToken"]
        self.download(token=token).raise_for_status()
        return token

    def advance_time(self, duration: timedelta) -> None:
        with self.server.session_factory.begin() as session:
            session.execute(
                update(CloudPrinter).values(last_seen_at=CloudPrinter.last_seen_at - duration)
            )
            session.execute(
                update(PrintJob).values(
                    fetched_at=PrintJob.fetched_at - duration,
                    submitted_at=PrintJob.submitted_at - duration,
                )
            )
