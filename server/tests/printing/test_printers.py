import pytest

from dev.api_client import ApiClient, read_json
from dev.ledger_factories import create_id
from tests.printing.support import Printer, add_printer, issue_code, submit_job
from tests.support.server import Server, get_error


def list_printers(client: ApiClient) -> list[tuple[str, str | None]]:
    return [(row["name"], row["fault"]) for row in read_json(client.get("/print/printers"))]


def test_printer_is_offline_until_it_polls(owner: ApiClient) -> None:
    add_printer(owner, issue_code(owner))

    assert list_printers(owner) == [("Counter", "offline")]


def test_list_shows_the_reported_fault(printer: Printer) -> None:
    printer.poll("420%20Cover%20open")

    assert list_printers(printer.owner) == [("Counter", "cover_open")]


def test_device_code_ignores_case_and_separators(owner: ApiClient) -> None:
    assert add_printer(owner, issue_code(owner).lower().replace("-", " ")).status_code == 201


@pytest.mark.parametrize("device_code", ["", "1234", "00:11:62:0a:1b:2c", "打印机", "0" * 20])
def test_code_that_was_not_issued_is_refused(owner: ApiClient, device_code: str) -> None:
    assert get_error(add_printer(owner, device_code)) == (422, "invalid_device_code")


def test_adding_a_code_again_updates_its_printer(owner: ApiClient) -> None:
    device_code = issue_code(owner)
    add_printer(owner, device_code)

    add_printer(owner, device_code, name="Kitchen")

    assert list_printers(owner) == [("Kitchen", "offline")]


def test_another_shop_cannot_take_a_code(owner: ApiClient, other_owner: ApiClient) -> None:
    device_code = issue_code(owner)
    add_printer(owner, device_code)

    response = add_printer(other_owner, device_code, name="Taken")

    assert get_error(response) == (409, "device_code_in_use")
    assert list_printers(owner) == [("Counter", "offline")]


def test_twenty_first_printer_is_refused(owner: ApiClient) -> None:
    for _ in range(20):
        add_printer(owner, issue_code(owner))

    assert get_error(add_printer(owner, issue_code(owner))) == (409, "printer_limit_reached")


def test_removed_printer_can_no_longer_poll(server: Server, printer: Printer) -> None:
    printer.submit_job()

    read_json(printer.owner.delete(f"/print/printers/{printer.id}"))

    assert server.http.post(printer.url, json={"statusCode": "200"}).status_code == 404


def test_another_shop_cannot_reach_a_printer(printer: Printer, other_owner: ApiClient) -> None:
    job_id = printer.submit_job()

    assert list_printers(other_owner) == []
    assert other_owner.delete(f"/print/printers/{printer.id}").status_code == 404
    assert other_owner.get(f"/print/jobs/{job_id}").status_code == 404
    assert submit_job(other_owner, printer.id, create_id()).status_code == 404


def test_staff_print_but_do_not_manage_printers(server: Server, paid_owner: ApiClient) -> None:
    printer = Printer.connect(server, paid_owner)
    staff = server.add_staff(paid_owner)

    assert submit_job(staff, printer.id, create_id()).status_code == 202
    assert staff.post("/print/device-codes").status_code == 403
    assert add_printer(staff, issue_code(paid_owner)).status_code == 403
    assert staff.delete(f"/print/printers/{printer.id}").status_code == 403
