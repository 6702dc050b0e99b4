from typing import Any

import pytest
from httpx2 import Response

from dev.api_client import ApiClient
from dev.back_office import Browser, read_inputs
from dev.ledger_factories import build_product_fields, build_record_change, create_id
from tests.admin.support import (
    ESCAPED_MARKUP,
    MARKUP,
    follow_link,
    get_main_text,
    push_accepted,
    push_product,
)
from tests.support.images import create_image, upload_image

PATH = "/admin/products"


def list_names(page: Response) -> list[str]:
    return [value for name, value in read_inputs(page).items() if name.startswith("name.")]


def save_fields(browser: Browser, fields: dict[str, str]) -> Response:
    return browser.submit(browser.open(PATH), PATH, fields)


def pull_product(owner: ApiClient) -> Any:
    return owner.pull()["records"]["products"][0]


def push_products(owner: ApiClient, names: list[str]) -> None:
    fields = [build_product_fields(name=name) for name in names]
    push_accepted(owner, *(build_record_change("products", create_id(), item) for item in fields))


def test_new_shop_shows_the_empty_state(browser: Browser, other_owner: ApiClient) -> None:
    push_product(other_owner)

    assert "No products yet" in get_main_text(browser.open(PATH))


def test_order_ignores_case_and_accents(browser: Browser, paid_owner: ApiClient) -> None:
    push_products(paid_owner, ["Zinc", "éclair", "apple", "Fig"])

    assert list_names(browser.open(PATH)) == ["apple", "éclair", "Fig", "Zinc"]


@pytest.mark.parametrize(("status", "expected"), [("", ["In use"]), ("archived", ["Archived"])])
def test_status_filter(
    browser: Browser, paid_owner: ApiClient, status: str, expected: list[str]
) -> None:
    push_product(paid_owner, name="In use")
    push_product(paid_owner, name="Archived", isArchived=True)
    push_product(paid_owner, name="Deleted", isDeleted=True)

    assert list_names(browser.open(PATH, status=status)) == expected


@pytest.mark.parametrize("query", ["m8 HEX", "69012", "hb-8"])
def test_search_matches_name_and_codes(browser: Browser, paid_owner: ApiClient, query: str) -> None:
    push_product(paid_owner, barcode="6901234567890", sku="HB-8")
    push_product(paid_owner, name="Hex nut")

    assert list_names(browser.open(PATH, query=query)) == ["Hex bolt M8"]


def test_next_page_continues_in_name_order(browser: Browser, paid_owner: ApiClient) -> None:
    push_products(paid_owner, [f"Bolt {index:02}" for index in range(52)])

    page = follow_link(browser, browser.open(PATH), "next-page")

    assert list_names(page) == ["Bolt 50", "Bolt 51"]


def test_saved_price_reaches_a_pull(browser: Browser, paid_owner: ApiClient) -> None:
    product_id = push_product(paid_owner)

    page = save_fields(browser, {f"retailPrice.{product_id}": "17.5"})

    assert "Saved 1 product." in get_main_text(page)
    assert pull_product(paid_owner)["retailPrice"] == 1750


def test_blank_price_is_saved_as_null(browser: Browser, paid_owner: ApiClient) -> None:
    product_id = push_product(paid_owner, wholesalePrice=800)

    save_fields(browser, {f"wholesalePrice.{product_id}": ""})

    assert pull_product(paid_owner)["wholesalePrice"] is None


def test_renamed_product_is_found_by_its_new_name(browser: Browser, paid_owner: ApiClient) -> None:
    save_fields(browser, {f"name.{push_product(paid_owner)}": " Wing   nut "})

    assert list_names(browser.open(PATH, query="wing")) == ["Wing nut"]


def test_phones_edit_to_another_field_survives(browser: Browser, paid_owner: ApiClient) -> None:
    product_id = push_product(paid_owner)
    page = browser.open(PATH)
    push_accepted(paid_owner, build_record_change("products", product_id, {"name": "Bolt"}, 2000))

    browser.submit(page, PATH, {f"retailPrice.{product_id}": "20"})

    product = pull_product(paid_owner)
    assert (product["name"], product["retailPrice"]) == ("Bolt", 2000)


def test_retyping_the_same_price_changes_nothing(browser: Browser, paid_owner: ApiClient) -> None:
    product_id = push_product(paid_owner)
    cursor = paid_owner.pull()["cursor"]

    save_fields(browser, {f"retailPrice.{product_id}": "15"})

    assert paid_owner.pull()["cursor"] == cursor


@pytest.mark.parametrize(
    ("field_name", "text", "expected"),
    [
        ("name", " ", "Enter a name."),
        ("name", "米" * 61, "Use at most 60 characters."),
        ("purchasePrice", "cheap", "Enter a number, 0 or more."),
        ("purchasePrice", "1.005", "Use at most 2 decimals."),
        ("purchasePrice", "10000000000", "The most is $9,999,999,999.99."),
    ],
)
def test_invalid_field_keeps_its_text_beside_the_error(
    browser: Browser, paid_owner: ApiClient, field_name: str, text: str, expected: str
) -> None:
    input_name = f"{field_name}.{push_product(paid_owner)}"

    page = save_fields(browser, {input_name: text})

    assert (page.status_code, read_inputs(page)[input_name]) == (422, text)
    assert expected in get_main_text(page)


def test_valid_edit_waits_until_the_invalid_one_is_fixed(
    browser: Browser, paid_owner: ApiClient
) -> None:
    product_id = push_product(paid_owner)
    page = save_fields(browser, {f"name.{product_id}": "", f"retailPrice.{product_id}": "20"})
    assert pull_product(paid_owner)["retailPrice"] == 1500

    browser.submit(page, PATH, {f"name.{product_id}": "Bolt"})

    assert pull_product(paid_owner)["retailPrice"] == 2000


def test_full_page_of_the_longest_names_is_saved(browser: Browser, paid_owner: ApiClient) -> None:
    push_products(paid_owner, ["🍎" * 60] * 50)
    inputs = read_inputs(browser.open(PATH))

    page = save_fields(browser, {name: "🍐" * 60 for name in inputs if name.startswith("name.")})

    assert "Saved 50 products." in get_main_text(page)


def test_another_shops_product_cannot_be_edited(browser: Browser, other_owner: ApiClient) -> None:
    page = save_fields(browser, {f"name.{push_product(other_owner)}": "Mine"})

    assert (page.status_code, pull_product(other_owner)["name"]) == (404, "Hex bolt M8")


def test_prices_use_the_visitors_decimal_symbol(browser: Browser, paid_owner: ApiClient) -> None:
    product_id = push_product(paid_owner)
    browser.http.headers["Accept-Language"] = "es-ES"

    assert read_inputs(browser.open(PATH))[f"retailPrice.{product_id}"] == "15,00"


def test_picture_is_shown_only_once_uploaded(browser: Browser, paid_owner: ApiClient) -> None:
    file_name = f"{create_id()}.jpg"
    push_product(paid_owner, imageFileName=file_name)
    assert file_name not in browser.open(PATH).text

    upload_image(paid_owner, file_name, create_image())

    assert f'src="/admin/images/{file_name}"' in browser.open(PATH).text


def test_another_shops_picture_is_not_found(browser: Browser, other_owner: ApiClient) -> None:
    file_name = f"{create_id()}.jpg"
    upload_image(other_owner, file_name, create_image())

    assert browser.open(f"/admin/images/{file_name}").status_code == 404


def test_markup_stays_text(browser: Browser, paid_owner: ApiClient) -> None:
    push_product(paid_owner, name=MARKUP, unit=MARKUP, barcode=MARKUP)

    page = browser.open(PATH)

    assert ESCAPED_MARKUP in page.text
    assert "<img src=x" not in page.text
