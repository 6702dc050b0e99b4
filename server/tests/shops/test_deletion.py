import pytest
from sqlalchemy import Table, func, select

from dev.api_client import ApiClient
from dev.ledger_factories import (
    build_correction_change,
    build_document_change,
    build_product_fields,
    build_record_change,
    create_id,
)
from tests.support.images import create_image, upload_image
from tests.support.server import MEDIUM_PLAN_ID, Server, invite_staff
from tillbook.database import Model

# Every other table must lose its rows with the shop.
UNOWNED_TABLE_NAMES = {
    "shops",
    "users",
    "sign_in_codes",
    "browser_sessions",
    "rate_limit_windows",
    "catalog_products",
    "orphaned_directories",
}
OWNED_TABLES = [
    table for table in Model.metadata.sorted_tables if table.name not in UNOWNED_TABLE_NAMES
]


def is_deleted_with_shop(table: Table) -> bool:
    parent_tables = [key.column.table for key in table.foreign_keys if key.ondelete == "CASCADE"]
    return table.name == "shops" or any(map(is_deleted_with_shop, parent_tables))


def fill_shop(owner: ApiClient) -> None:
    product_change = build_record_change("products", create_id(), build_product_fields())
    owner.push(product_change, build_correction_change(create_id()))
    invite_staff(owner)
    upload_image(owner, f"{create_id()}.jpg", create_image())
    token = f"fake:{MEDIUM_PLAN_ID}:{owner.shop_id}"
    owner.post("/billing/receipts", {"store": "google", "token": token})


def count_rows(server: Server) -> dict[str, int]:
    tables = Model.metadata.sorted_tables
    with server.session_factory() as session:
        return {
            table.name: session.scalars(select(func.count()).select_from(table)).one()
            for table in tables
            # Its keys are hashes, and its rows expire within a day.
            if table.name != "rate_limit_windows"
        }


def list_shop_directories(server: Server) -> list[str]:
    return [path.name for path in (server.settings.files_directory / "shops").iterdir()]


@pytest.mark.parametrize("table", OWNED_TABLES, ids=lambda table: table.name)
def test_table_cascades_from_the_shop(table: Table) -> None:
    assert is_deleted_with_shop(table)


def test_owner_deletion_removes_exactly_the_shops_rows_and_files(
    server: Server, other_owner: ApiClient
) -> None:
    fill_shop(other_owner)
    expected_counts = count_rows(server)
    owner = server.create_owner(MEDIUM_PLAN_ID)
    fill_shop(owner)
    server.request_code(owner.address)

    assert owner.delete("/account").status_code == 204

    assert count_rows(server) == expected_counts
    assert list_shop_directories(server) == [other_owner.shop_id]


def test_sweep_removes_the_files_when_the_task_was_lost(server: Server, owner: ApiClient) -> None:
    upload_image(owner, f"{create_id()}.jpg", create_image())
    server.task_queue.is_broker_down = True
    owner.delete("/account")
    server.task_queue.is_broker_down = False

    server.run_sweeps()

    assert list_shop_directories(server) == []


def test_owner_deletion_signs_staff_out_and_keeps_their_accounts(
    server: Server, paid_owner: ApiClient
) -> None:
    staff = server.add_staff(paid_owner)

    paid_owner.delete("/account")

    assert staff.get("/account").status_code == 401
    assert server.sign_in(staff.address).user_id == staff.user_id


@pytest.mark.parametrize("role", ["staff", "owner"])
def test_invited_member_deletes_only_their_own_account(
    server: Server, paid_owner: ApiClient, role: str
) -> None:
    member = server.add_staff(paid_owner, role=role)
    member.push(build_document_change())

    member.delete("/account")

    assert server.sign_in(member.address).user_id != member.user_id
    assert len(paid_owner.pull()["documents"]) == 1


def test_user_without_a_shop_deletes_their_account(server: Server) -> None:
    server.sign_in("maya@example.com").delete("/account")

    assert count_rows(server)["users"] == 0
