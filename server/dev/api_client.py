"""A signed-in device, for tests and benchmarks."""

from dataclasses import dataclass
from typing import Any

from httpx2 import Client, Response

from dev.ledger_factories import Json

SHOP_SETUP = {"name": "Hill Hardware", "address": None, "currency": "USD", "storeName": "Main"}


def read_json(response: Response) -> Any:
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


@dataclass
class ApiClient:
    http: Client
    address: str
    installation_id: str
    tokens: Json
    account: Json

    @property
    def shop_id(self) -> str:
        return str(self.account["shop"]["id"])

    @property
    def user_id(self) -> str:
        return str(self.account["user"]["id"])

    @property
    def device_id(self) -> str:
        return str(self.account["device"]["id"])

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.tokens['accessToken']}"}

    def request(self, method: str, path: str, json: object = None, **options: Any) -> Response:
        return self.http.request(method, path, json=json, headers=self.headers, **options)

    def get(self, path: str, **query: Any) -> Response:
        return self.request("GET", path, params=query)

    def post(self, path: str, json: object = None) -> Response:
        return self.request("POST", path, json)

    def put(self, path: str, json: object = None) -> Response:
        return self.request("PUT", path, json)

    def delete(self, path: str) -> Response:
        return self.request("DELETE", path)

    def create_shop(self, **overrides: object) -> None:
        self.account = read_json(self.post("/shop", SHOP_SETUP | overrides))

    def fetch_shop(self) -> Any:
        return read_json(self.get("/account"))["shop"]

    def push(self, *changes: object) -> Any:
        return read_json(self.post("/sync/push", {"changes": changes}))

    def pull(self, since: int = 0, **query: int) -> Any:
        return read_json(self.get("/sync/pull", since=since, **query))
