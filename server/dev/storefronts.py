"""A device's storefront requests, for tests and benchmarks."""

from httpx2 import URL

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json, create_id


def build_entry(**overrides: object) -> Json:
    entry: Json = {
        "id": create_id(),
        "name": "Hex bolt M8",
        "unit": "box",
        "price": 1500,
        "taxRate": 0,
        "categoryName": None,
        "imageFileName": None,
        "isSoldOut": False,
    }
    return entry | overrides


def build_listing_changes(*entries: Json, **overrides: object) -> Json:
    profile = {"utcOffsetMinutes": 0, "pricing": None}
    changes: Json = {"profile": profile, "entries": entries, "removedProductIds": []}
    return changes | overrides


def upload_listing(device: ApiClient, *entries: Json, **overrides: object) -> None:
    read_json(device.post("/storefront/listing", build_listing_changes(*entries, **overrides)))


def open_storefront(owner: ApiClient) -> str:
    """Return the path of the storefront's first page."""
    return URL(read_json(owner.put("/storefront", {"isOpen": True}))["url"]).path
