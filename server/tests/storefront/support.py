import re
from dataclasses import dataclass
from html import unescape
from typing import Any

from httpx2 import Client, Response

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json

CONTACT = {"name": "Maria Santos", "phone": "+1 202 555 0142", "note": ""}


def get_text(response: Response) -> str:
    return " ".join(unescape(re.sub(r"<[^>]*>", " ", response.text)).split())


def list_product_names(response: Response) -> list[str]:
    return [unescape(name) for name in re.findall('<h2 class="strong">(.*)</h2>', response.text)]


def find_next_page_path(response: Response) -> str | None:
    match = re.search('id="next-page".* href="([^"]*)"', response.text)
    return unescape(match[1]) if match else None


def list_orders(device: ApiClient, since: int = 0) -> Any:
    return read_json(device.get("/storefront/orders", since=since))["orders"]


def report_status(device: ApiClient, order: Json, status: str, previous_status: str) -> Response:
    body = {"status": status, "previousStatus": previous_status}
    return device.put(f"/storefront/orders/{order['id']}/status", body)


@dataclass
class Customer:
    """A browser without JavaScript."""

    http: Client
    base_path: str

    def get(self, relative_path: str = "", **query: str) -> Response:
        return self.http.get(self.base_path + relative_path, params=query)

    def set_unit_count(self, entry: Json, unit_count: object, **fields: object) -> Response:
        form = {"product_id": entry["id"], "unit_count": unit_count, "source": "cart"} | fields
        return self.http.post(f"{self.base_path}/cart/lines", data=form)

    def read_order_form(self) -> dict[str, str]:
        hidden_fields = re.findall(
            r'form="order-form" name="(\w+)" value="(\w+)"', self.get("/cart").text
        )
        return CONTACT | dict(hidden_fields)

    def submit_order_form(self, form: dict[str, str]) -> Response:
        return self.http.post(f"{self.base_path}/cart", data=form)

    def place_order(self, entry: Json, unit_count: int = 1, **fields: str) -> Response:
        self.set_unit_count(entry, unit_count)
        return self.submit_order_form(self.read_order_form() | fields)
