import pytest
from sqlalchemy import delete, update

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import Json
from dev.storefronts import open_storefront, upload_listing
from tests.storefront.support import Customer, get_text, list_orders, report_status
from tests.support.server import Server, get_error
from tillbook.storefront import orders
from tillbook.storefront.models import OnlineOrder, Storefront


@pytest.fixture
def order(owner: ApiClient, customer: Customer, bolt: Json) -> Json:
    customer.place_order(bolt, 2)
    placed_order: Json = list_orders(owner)[0]
    return placed_order


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("pending", "Order sent"),
        ("accepted", "Order accepted"),
        ("fulfilled", "Order completed"),
        ("cancelled", "Order cancelled"),
    ],
)
def test_page_follows_the_status(
    owner: ApiClient, customer: Customer, order: Json, status: str, expected: str
) -> None:
    read_json(report_status(owner, order, status, "pending"))

    assert expected in get_text(customer.get("/last-order"))


def test_outdated_device_cannot_move_the_status_back(
    owner: ApiClient, customer: Customer, order: Json
) -> None:
    read_json(report_status(owner, order, "fulfilled", "pending"))

    read_json(report_status(owner, order, "accepted", "pending"))

    assert "Order completed" in get_text(customer.get("/last-order"))


def test_voided_sale_reopens_the_order(owner: ApiClient, customer: Customer, order: Json) -> None:
    read_json(report_status(owner, order, "fulfilled", "pending"))

    read_json(report_status(owner, order, "accepted", "fulfilled"))

    assert "Order accepted" in get_text(customer.get("/last-order"))


@pytest.mark.usefixtures("order")
def test_page_shows_each_unit_and_its_price(customer: Customer) -> None:
    assert "Hex bolt M8 $30.00 $15.00 / box" in get_text(customer.get("/last-order"))


@pytest.mark.usefixtures("order")
def test_page_keeps_the_ordered_price(owner: ApiClient, customer: Customer, bolt: Json) -> None:
    upload_listing(owner, bolt | {"price": 9900})

    assert "Total $30.00" in get_text(customer.get("/last-order"))


@pytest.mark.usefixtures("order")
def test_page_works_while_the_storefront_is_closed(owner: ApiClient, customer: Customer) -> None:
    read_json(owner.put("/storefront", {"isOpen": False}))

    assert "Order sent" in get_text(customer.get("/last-order"))


def test_order_id_does_not_open_the_page(customer: Customer, order: Json) -> None:
    page = customer.get(f"/orders/{order['id']}")

    assert page.status_code == 404
    assert "Order not found" in get_text(page)


def test_token_does_not_open_the_order_under_a_second_shop(
    other_owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    token = customer.place_order(bolt).url.path.rpartition("/")[2]

    assert customer.http.get(f"{open_storefront(other_owner)}/orders/{token}").status_code == 404


def test_second_shop_cannot_read_or_change_the_order(other_owner: ApiClient, order: Json) -> None:
    assert list_orders(other_owner) == []
    assert get_error(report_status(other_owner, order, "cancelled", "pending")) == (
        404,
        "not_found",
    )


def test_closed_order_is_passed_over(owner: ApiClient, order: Json) -> None:
    read_json(report_status(owner, order, "fulfilled", "pending"))

    page = read_json(owner.get("/storefront/orders"))

    assert (page["orders"], page["cursor"]) == ([], order["createdAt"])


def test_orders_are_paged(
    owner: ApiClient, customer: Customer, bolt: Json, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(orders, "PAGE_SIZE", 2)
    for _ in range(3):
        customer.place_order(bolt)

    first_page = read_json(owner.get("/storefront/orders"))
    second_page = read_json(owner.get("/storefront/orders", since=first_page["cursor"]))

    summaries = [(len(page["orders"]), page["hasMore"]) for page in (first_page, second_page)]
    assert summaries == [(2, True), (1, False)]


@pytest.mark.usefixtures("order")
def test_cursor_from_before_a_database_restore_skips_no_order(
    server: Server, owner: ApiClient, customer: Customer, bolt: Json
) -> None:
    cursor = read_json(owner.get("/storefront/orders"))["cursor"]
    with server.session_factory.begin() as session:
        session.execute(delete(OnlineOrder))
        session.execute(update(Storefront).values(last_order_sequence=0))

    customer.place_order(bolt)

    assert len(list_orders(owner, since=cursor)) == 1
