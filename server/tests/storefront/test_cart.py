from uuid import uuid4

import pytest

from dev.api_client import ApiClient
from dev.ledger_factories import Json
from dev.storefronts import build_entry, open_storefront, upload_listing
from tests.storefront.support import Customer, get_text, list_product_names
from tillbook.schemas import MAX_AMOUNT
from tillbook.storefront.cart import MAX_CART_LINE_COUNT, Cart, CartLine, encode_cart


def test_cart_shows_its_total(customer: Customer, bolt: Json) -> None:
    assert "Total $45.00" in get_text(customer.set_unit_count(bolt, 3))


def test_step_adds_to_the_count(customer: Customer, bolt: Json) -> None:
    assert "Total $60.00" in get_text(customer.set_unit_count(bolt, 3, step=1))


def test_count_of_zero_removes_the_line(customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 3)

    assert "Your cart is empty" in get_text(customer.set_unit_count(bolt, 0))


def test_fractional_count_is_refused(customer: Customer, bolt: Json) -> None:
    assert customer.set_unit_count(bolt, "1.5").status_code == 422


def test_count_stops_at_its_limit(customer: Customer, bolt: Json) -> None:
    assert "Total $149,985.00" in get_text(customer.set_unit_count(bolt, 9999, step=1))


def test_adding_returns_to_the_filtered_listing(customer: Customer, bolt: Json) -> None:
    form = {"product_id": bolt["id"], "step": 1, "source": "listing"}

    page = customer.http.post(f"{customer.base_path}/cart/lines?search=hex", data=form)

    assert page.url.query == b"search=hex"
    assert "View cart 1 item $15.00" in get_text(page)


def test_sold_out_product_cannot_be_added(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    upload_listing(owner, bolt | {"isSoldOut": True})

    assert "Your cart is empty" in get_text(customer.set_unit_count(bolt, 1))


def test_cart_points_out_a_changed_price(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 2)

    upload_listing(owner, bolt | {"price": 1600})

    assert "$32.00 Price changed from $15.00 $16.00 / box" in get_text(customer.get("/cart"))


def test_cart_reports_an_unlisted_product(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 2)

    upload_listing(owner, removedProductIds=[bolt["id"]])

    assert "1 product is no longer offered" in get_text(customer.get("/cart"))


@pytest.mark.parametrize(
    ("is_inclusive", "expected"),
    [(False, "Total before tax $15.00 The shop will add tax"), (True, "$15.00 Tax is included.")],
)
def test_cart_explains_tax(
    owner: ApiClient, customer: Customer, is_inclusive: bool, expected: str
) -> None:
    entry = build_entry(taxRate=2000)
    pricing = {"currency": "USD", "isTaxInclusive": is_inclusive}
    upload_listing(owner, entry, profile={"utcOffsetMinutes": 0, "pricing": pricing})

    assert expected in get_text(customer.set_unit_count(entry, 1))


def test_full_cart_takes_no_further_product(owner: ApiClient, customer: Customer) -> None:
    entries = [build_entry() for _ in range(61)]
    upload_listing(owner, *entries)

    for entry in entries:
        customer.set_unit_count(entry, 1)

    assert len(list_product_names(customer.get("/cart"))) == 60
    assert "An order holds up to 60 different products." in get_text(customer.get())


def test_largest_cart_fits_in_a_cookie() -> None:
    lines = {uuid4(): CartLine(9999, MAX_AMOUNT) for _ in range(MAX_CART_LINE_COUNT)}

    assert len(encode_cart(Cart(lines_by_product_id=lines))) < 4000


def test_malformed_cookie_is_an_empty_cart(customer: Customer) -> None:
    page = customer.http.get(f"{customer.base_path}/cart", headers={"Cookie": "cart=x_1.2.3"})

    assert "Your cart is empty" in get_text(page)


def test_each_shop_has_its_own_cart(other_owner: ApiClient, customer: Customer, bolt: Json) -> None:
    upload_listing(other_owner, bolt)
    customer.set_unit_count(bolt, 1)

    page = Customer(customer.http, open_storefront(other_owner)).get("/cart")

    assert "Your cart is empty" in get_text(page)
