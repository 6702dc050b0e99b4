import pytest

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json, create_id
from dev.storefronts import build_entry, upload_listing
from tests.storefront.support import Customer, find_next_page_path, get_text, list_product_names
from tests.support.images import create_image, upload_image
from tests.support.server import Server


@pytest.mark.parametrize("slug", ["missing", "%00"])
def test_unknown_link_is_not_found(server: Server, slug: str) -> None:
    assert server.http.get(f"/s/{slug}").status_code == 404


@pytest.mark.usefixtures("bolt")
def test_closed_storefront_shows_no_product(owner: ApiClient, customer: Customer) -> None:
    read_json(owner.put("/storefront", {"isOpen": False}))

    page = customer.get()

    assert "Hill Hardware isn't taking online orders" in get_text(page)
    assert list_product_names(page) == []


def test_products_are_sorted_by_name_with_sold_out_last(
    owner: ApiClient, customer: Customer
) -> None:
    sold_out_entry = build_entry(name="Anchor", isSoldOut=True)
    upload_listing(owner, build_entry(name="Washer"), sold_out_entry, build_entry(name="écrou"))

    assert list_product_names(customer.get()) == ["écrou", "Washer", "Anchor"]


def test_pages_show_each_product_once(owner: ApiClient, customer: Customer) -> None:
    entries = [
        build_entry(name=f"螺丝 {index // 5:02}", isSoldOut=index >= 40) for index in range(60)
    ]
    upload_listing(owner, *entries)

    pages = [customer.get()]
    while path := find_next_page_path(pages[-1]):
        pages.append(customer.http.get(path))

    names_by_page = [list_product_names(page) for page in pages]
    assert [len(names) for names in names_by_page] == [24, 24, 12]
    assert [name for names in names_by_page for name in names] == [row["name"] for row in entries]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("m8  HEX", ["Hex bolt M8"]), ("cafe", ["Café 100%"]), ("%", ["Café 100%"]), ("茶", ["绿茶"])],
)
def test_search_matches_fragments(
    owner: ApiClient, customer: Customer, search: str, expected: list[str]
) -> None:
    upload_listing(owner, build_entry(), build_entry(name="Café 100%"), build_entry(name="绿茶"))

    assert list_product_names(customer.get(search=search)) == expected


@pytest.mark.usefixtures("bolt")
def test_search_without_a_match_says_so(customer: Customer) -> None:
    assert "No products found" in get_text(customer.get(search="anvil"))


def test_category_filters_the_products(owner: ApiClient, customer: Customer) -> None:
    upload_listing(owner, build_entry(), build_entry(name="Saw", categoryName="Tools & more"))

    assert list_product_names(customer.get(category="Tools & more")) == ["Saw"]


@pytest.mark.parametrize("query", [{"after": "x"}, {"search": "\0"}, {"search": "a" * 61}])
def test_malformed_query_is_refused(customer: Customer, query: dict[str, str]) -> None:
    assert customer.get(**query).status_code == 422


@pytest.mark.usefixtures("bolt")
def test_page_follows_the_language_of_the_visitor(customer: Customer) -> None:
    page = customer.http.get(customer.base_path, headers={"Accept-Language": "es-ES"})

    assert "15,00 US$ / caja Añadir" in get_text(page)


def test_picture_is_shown_once_it_is_uploaded(owner: ApiClient, customer: Customer) -> None:
    entry = build_entry(imageFileName=f"{create_id()}.png")
    upload_listing(owner, entry)
    image_path = f"/products/{entry['id']}/{entry['imageFileName']}"
    assert image_path not in customer.get().text

    read_json(upload_image(owner, entry["imageFileName"], create_image("PNG")))

    assert image_path in customer.get().text
    assert customer.get(image_path).headers["Content-Type"] == "image/png"


def test_picture_of_an_unlisted_product_stays_private(
    owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    file_name = f"{create_id()}.png"
    read_json(upload_image(owner, file_name, create_image("PNG")))

    assert customer.get(f"/products/{bolt['id']}/{file_name}").status_code == 404
