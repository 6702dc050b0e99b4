from uuid import uuid4

from httpx2 import Client

from dev.api_client import ApiClient, read_json
from dev.processes import wait_until
from tillbook.billing.plans import PAID_PLANS


def sign_in(http: Client, address: str) -> ApiClient:
    """Sign in to a running development server, with the code that its worker delivers."""
    read_json(http.post("/auth/code", json={"address": address}))

    def list_codes() -> list[str]:
        messages = read_json(http.get("/dev/messages", params={"address": address}))
        return [message["code"] for message in messages]

    wait_until(list_codes)
    installation_id = str(uuid4())
    request = {
        "address": address,
        "code": list_codes()[0],
        "installationId": installation_id,
        "deviceName": "Script",
    }
    body = read_json(http.post("/auth/verify", json=request))
    return ApiClient(http, address, installation_id, body["tokens"], body["account"])


def create_paid_shop(http: Client) -> ApiClient:
    owner = sign_in(http, f"{uuid4()}@example.com")
    owner.create_shop()
    read_json(owner.put(f"/dev/shops/{owner.shop_id}/plan", {"planId": PAID_PLANS[0].id}))
    return owner
