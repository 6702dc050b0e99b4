from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

import pytest
from httpx2 import Cookies

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json
from dev.storefronts import build_entry, upload_listing
from tests.storefront.support import Customer, get_text, list_orders
from tests.support.server import Server, get_error
from tillbook.storefront import ordering

MARKUP = '"><script>alert(1)</script>'


def set_clock(monkeypatch: pytest.MonkeyPatch, iso_time: str) -> None:
    monkeypatch.setattr(ordering, "get_current_time", lambda: datetime.fromisoformat(iso_time))


def test_order_reaches_the_device(
    owner: ApiClient, customer: Customer, bolt: Json, monkeypatch: pytest.MonkeyPatch
) -> None:
    set_clock(monkeypatch, "2025-03-14T09:00Z")

    customer.place_order(bolt, 2, name=" Maria  Santos ", note="Ring twice\r\nGate 4")

    [order] = list_orders(owner)
    assert order == {
        "id": order["id"],
        "number": "OR-20250314-W001",
        "status": "pending",
        "businessDate": "2025-03-14",
        "createdAt": 1_741_942_800_000,
        "contactName": "Maria Santos",
        "contactPhone": "+1 202 555 0142",
        "note": "Ring twice\nGate 4",
        "isTaxInclusive": True,
        "lines": [
            {
                "productId": bolt["id"],
                "name": "Hex bolt M8",
                "unit": "box",
                "unitCount": 2,
                "unitPrice": 1500,
                "taxRate": 0,
            }
        ],
    }


def test_numbers_run_per_day_of_the_shop(
    owner: ApiClient, customer: Customer, bolt: Json, monkeypatch: pytest.MonkeyPatch
) -> None:
    upload_listing(owner, profile={"utcOffsetMinutes": -360, "pricing": None})

    for hour in (1, 5, 6):
        set_clock(monkeypatch, f"2025-03-15T{hour:02}:00Z")
        customer.place_order(bolt)

    numbers = [order["number"] for order in list_orders(owner)]
    assert numbers == ["OR-20250314-W001", "OR-20250314-W002", "OR-20250315-W001"]


def test_order_empties_the_cart(customer: Customer, bolt: Json) -> None:
    customer.place_order(bolt)

    assert "Your cart is empty" in get_text(customer.get("/cart"))


def test_repeated_submission_makes_one_order(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form()

    first_page, second_page = customer.submit_order_form(form), customer.submit_order_form(form)

    assert first_page.url == second_page.url
    assert len(list_orders(owner)) == 1


def test_concurrent_submissions_make_one_order(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form()

    with ThreadPoolExecutor(6) as executor:
        pages = list(executor.map(customer.submit_order_form, [form] * 6))

    assert {page.status_code for page in pages} == {200}
    assert len(list_orders(owner)) == 1


def test_late_repeat_keeps_the_next_cart(customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form()
    customer.submit_order_form(form)
    customer.set_unit_count(bolt, 4)

    customer.submit_order_form(form)

    assert "Total $60.00" in get_text(customer.get("/cart"))


def place_order_and_lose_response(customer: Customer, entry: Json) -> None:
    """The server stores the order, and the browser keeps the cookies from before it."""
    customer.set_unit_count(entry, 1)
    cookies = Cookies(customer.http.cookies)
    customer.submit_order_form(customer.read_order_form())
    customer.http.cookies = cookies


def test_cart_page_after_a_lost_response_shows_the_order(customer: Customer, bolt: Json) -> None:
    place_order_and_lose_response(customer, bolt)

    assert "Order sent" in get_text(customer.get("/cart"))


def test_cart_edit_after_a_lost_response_shows_the_order(customer: Customer, bolt: Json) -> None:
    place_order_and_lose_response(customer, bolt)

    assert "Order sent" in get_text(customer.set_unit_count(bolt, 2))


def test_lost_response_does_not_block_the_next_order(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    place_order_and_lose_response(customer, bolt)
    customer.get("/cart")

    customer.place_order(bolt)

    assert len(list_orders(owner)) == 2


def test_outdated_tab_of_an_ordered_cart_shows_the_order(customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 1)
    outdated_form = customer.read_order_form()
    order_page = customer.place_order(bolt, 2)

    assert customer.submit_order_form(outdated_form).url == order_page.url


@pytest.mark.parametrize("path", ["/cart", "/cart/lines"])
def test_form_of_another_site_is_refused(customer: Customer, bolt: Json, path: str) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form() | {"product_id": bolt["id"], "source": "cart"}

    response = customer.http.post(
        customer.base_path + path, data=form, headers={"Origin": "https://other.example"}
    )

    assert get_error(response) == (403, "permission_denied")


def test_price_in_the_cookie_is_not_used(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    customer.http.cookies.set("cart", f"{'0' * 32}_{UUID(bolt['id']).hex}.1.1")

    customer.submit_order_form(customer.read_order_form())

    assert list_orders(owner)[0]["lines"][0]["unitPrice"] == 1500


@pytest.mark.parametrize("change", [{"price": 1600}, {"taxRate": 500}, {"isSoldOut": True}])
def test_change_since_the_cart_was_shown_stops_the_order(
    owner: ApiClient, customer: Customer, bolt: Json, change: Json
) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form()
    upload_listing(owner, bolt | change)

    page = customer.submit_order_form(form)

    assert "something in your cart has changed" in get_text(page)
    assert list_orders(owner) == []


def test_order_leaves_out_what_the_cart_showed_as_sold_out(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    washer = build_entry(name="Washer")
    customer.set_unit_count(bolt, 1)
    upload_listing(owner, washer, bolt | {"isSoldOut": True})

    customer.place_order(washer)

    assert [line["name"] for line in list_orders(owner)[0]["lines"]] == ["Washer"]


def test_closed_storefront_takes_no_order(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    customer.set_unit_count(bolt, 1)
    form = customer.read_order_form()
    read_json(owner.put("/storefront", {"isOpen": False}))

    assert "your order wasn't sent" in get_text(customer.submit_order_form(form))
    assert list_orders(owner) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": " \0 "}, "Enter your name"),
        ({"name": "名" * 61}, "Enter your name"),
        ({"phone": "call me"}, "Enter a full phone number"),
        ({"phone": "123"}, "Enter a full phone number"),
        ({"note": "a" * 501}, "Keep the note to 500 characters."),
    ],
)
def test_invalid_field_stops_the_order(
    owner: ApiClient, customer: Customer, bolt: Json, fields: dict[str, str], expected: str
) -> None:
    assert expected in get_text(customer.place_order(bolt, 1, **fields))
    assert list_orders(owner) == []


def test_refused_form_keeps_what_was_typed(customer: Customer, bolt: Json) -> None:
    page = customer.place_order(bolt, phone="123", note="Ring twice")

    assert 'value="Maria Santos"' in page.text
    assert ">Ring twice</textarea>" in page.text


def test_order_past_the_amount_limit_is_refused(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    upload_listing(owner, bolt | {"price": 999_999_999})

    assert "too large to place online" in get_text(customer.place_order(bolt, 9999))


@pytest.mark.parametrize("setting", ["hourly_orders_per_client", "hourly_orders_per_shop"])
def test_submissions_are_rate_limited(
    server: Server, owner: ApiClient, customer: Customer, bolt: Json, setting: str
) -> None:
    setattr(server.settings, setting, 2)

    status_codes = [customer.place_order(bolt).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]
    assert len(list_orders(owner)) == 2


def test_markup_stays_text_on_every_page(owner: ApiClient, customer: Customer) -> None:
    read_json(owner.put("/shop", {"name": MARKUP, "address": MARKUP}))
    entry = build_entry(name=MARKUP, unit=MARKUP, categoryName=MARKUP)
    upload_listing(owner, entry)

    pages = [
        customer.get(search=MARKUP, category=MARKUP),
        customer.place_order(entry, name=MARKUP, phone=MARKUP, note=MARKUP),
        customer.place_order(entry, name=MARKUP, note=MARKUP),
    ]

    assert [MARKUP in get_text(page) for page in pages] == [True, True, True]
    assert ["<script>" in page.text for page in pages] == [False, False, False]
