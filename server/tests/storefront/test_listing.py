import re

import pytest

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json
from dev.storefronts import build_entry, build_listing_changes, upload_listing
from tests.storefront.support import Customer, get_text, list_product_names
from tests.support.server import Server, get_error
from tillbook.storefront import listing
from tillbook.storefront.service import create_slug


def test_new_storefront_is_closed_and_has_a_link(owner: ApiClient) -> None:
    summary = read_json(owner.get("/storefront"))

    assert (summary["isOpen"], summary["productCount"]) == (False, 0)
    assert re.fullmatch(r"http://testserver/s/hill-hardware-\w{6}", summary["url"])


def test_link_survives_a_rename(owner: ApiClient) -> None:
    url = read_json(owner.get("/storefront"))["url"]

    read_json(owner.put("/shop", {"name": "Dale Tools", "address": None}))

    assert read_json(owner.get("/storefront"))["url"] == url


def test_slug_of_a_chinese_name_is_only_its_suffix() -> None:
    assert re.fullmatch("[a-z2-9]{6}", create_slug("老王五金店"))


def test_upload_replaces_an_entry(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    upload_listing(owner, bolt | {"price": 1750})

    assert "Hex bolt M8 $17.50 / box Add" in get_text(customer.get())


@pytest.mark.usefixtures("bolt")
def test_upload_keeps_the_products_that_it_does_not_name(
    owner: ApiClient, customer: Customer
) -> None:
    upload_listing(owner, build_entry(name="Washer"))

    assert list_product_names(customer.get()) == ["Hex bolt M8", "Washer"]


def test_upload_removes_a_product(owner: ApiClient, bolt: Json) -> None:
    upload_listing(owner, removedProductIds=[bolt["id"]])

    assert read_json(owner.get("/storefront"))["productCount"] == 0


@pytest.mark.usefixtures("bolt")
def test_upload_without_pricing_keeps_the_currency(owner: ApiClient, customer: Customer) -> None:
    pricing = {"currency": "EUR", "isTaxInclusive": True}
    upload_listing(owner, profile={"utcOffsetMinutes": 60, "pricing": pricing})

    upload_listing(owner, profile={"utcOffsetMinutes": 60, "pricing": None})

    assert "€15.00" in get_text(customer.get())


@pytest.mark.usefixtures("bolt")
def test_clearing_empties_the_listing(owner: ApiClient, customer: Customer) -> None:
    read_json(owner.delete("/storefront/listing"))

    assert "Nothing here yet" in get_text(customer.get())


def test_upload_past_the_limit_changes_nothing(
    owner: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(listing, "MAX_LISTED_PRODUCT_COUNT", 1)

    changes = build_listing_changes(build_entry(), build_entry())

    assert get_error(owner.post("/storefront/listing", changes)) == (409, "listing_limit_reached")
    assert read_json(owner.get("/storefront"))["productCount"] == 0


def test_second_shop_cannot_change_the_listing(
    other_owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    upload_listing(other_owner, bolt | {"name": "Changed"})
    upload_listing(other_owner, removedProductIds=[bolt["id"]])
    read_json(other_owner.delete("/storefront/listing"))

    assert list_product_names(customer.get()) == ["Hex bolt M8"]


def test_staff_change_only_availability(
    server: Server, owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    server.set_plan(owner, "tillbook.pro.medium")
    changed_bolt = bolt | {"price": 1, "isSoldOut": True}

    upload_listing(server.add_staff(owner), changed_bolt, build_entry(name="Washer"))

    page = customer.get()
    assert "Hex bolt M8 $15.00 / box Sold out" in get_text(page)
    assert list_product_names(page) == ["Hex bolt M8"]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/storefront"), ("PUT", "/storefront"), ("DELETE", "/storefront/listing")],
)
def test_route_needs_the_settings_permission(
    server: Server, paid_owner: ApiClient, method: str, path: str
) -> None:
    response = server.add_staff(paid_owner).request(method, path, {"isOpen": True})

    assert get_error(response) == (403, "permission_denied")


def test_deleting_the_account_removes_the_pages(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    order_url = customer.place_order(bolt).url

    read_json(owner.delete("/account"))

    assert (customer.get().status_code, customer.http.get(order_url).status_code) == (404, 404)
