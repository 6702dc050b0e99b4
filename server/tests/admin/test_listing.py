import pytest

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.storefronts import build_entry, open_storefront, upload_listing
from tests.admin.support import push_product
from tests.storefront.support import Customer, get_text, list_product_names
from tests.support.server import Server

PATH = "/admin/products"


@pytest.fixture
def customer(server: Server, paid_owner: ApiClient) -> Customer:
    return Customer(server.http, open_storefront(paid_owner))


@pytest.fixture
def listed_id(paid_owner: ApiClient) -> str:
    product_id = push_product(paid_owner, name="Hex bolt M8", retailPrice=1500)
    upload_listing(paid_owner, build_entry(id=product_id))
    return product_id


def save_field(browser: Browser, input_name: str, text: str) -> None:
    browser.submit(browser.open(PATH), PATH, {input_name: text}).raise_for_status()


def test_retail_price_reaches_the_listing_without_a_device(
    browser: Browser, customer: Customer, listed_id: str
) -> None:
    save_field(browser, f"retailPrice.{listed_id}", "16.50")

    assert "Hex bolt M8 $16.50" in get_text(customer.get())


def test_new_name_is_found_in_the_listing(
    browser: Browser, customer: Customer, listed_id: str
) -> None:
    save_field(browser, f"name.{listed_id}", "Coach screw")

    assert list_product_names(customer.get(search="screw")) == ["Coach screw"]


def test_blank_retail_price_removes_the_product_from_the_listing(
    browser: Browser, customer: Customer, listed_id: str
) -> None:
    save_field(browser, f"retailPrice.{listed_id}", "")

    assert "Nothing here yet" in get_text(customer.get())


def test_edit_does_not_list_an_unlisted_product(
    browser: Browser, customer: Customer, paid_owner: ApiClient
) -> None:
    save_field(browser, f"retailPrice.{push_product(paid_owner)}", "16.50")

    assert list_product_names(customer.get()) == []
