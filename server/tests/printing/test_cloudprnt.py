from datetime import timedelta
from unittest.mock import ANY

import pytest

from dev.api_client import ApiClient
from tests.printing.support import Printer
from tests.support.server import Server


@pytest.mark.parametrize("status_code", ["200%20OK", "211%20Paper%20low"])
def test_poll_offers_a_queued_job(printer: Printer, status_code: str) -> None:
    printer.submit_job()

    expected = {"jobReady": True, "mediaTypes": ["image/png"], "jobToken": ANY}
    assert printer.poll(status_code) == expected


def test_download_is_repeatable(printer: Printer) -> None:
    printer.submit_job()

    first, second = printer.download(), printer.download()

    assert (second.headers["content-type"], second.content) == ("image/png", first.content)


@pytest.mark.parametrize("code", ["200 OK", "OK"])
def test_confirmation_without_a_token_finishes_the_job(printer: Printer, code: str) -> None:
    job_id = printer.submit_job()
    printer.download()

    printer.confirm(code)

    assert printer.get_job_state(job_id) == ("printed", None)


@pytest.mark.parametrize(
    ("code", "fault"),
    [
        ("511 Media decoding error", "invalid_image"),
        ("521 Job too large", "invalid_image"),
        ("520 Timeout", "printer_error"),
    ],
)
def test_confirmation_can_report_a_failure(printer: Printer, code: str, fault: str) -> None:
    job_id = printer.submit_job()

    printer.confirm(code, token=printer.start_printing())

    assert printer.get_job_state(job_id) == ("failed", fault)


def test_repeated_confirmation_leaves_the_next_job(printer: Printer) -> None:
    printer.submit_job()
    second_id = printer.submit_job()
    printer.download()

    printer.confirm()
    printer.confirm(retry="1")

    assert printer.get_job_state(second_id) == ("queued", None)


def test_only_one_job_is_in_flight(printer: Printer) -> None:
    printer.submit_job()
    printer.submit_job()

    printer.start_printing()

    assert printer.poll() == {"jobReady": False}


@pytest.mark.parametrize(
    ("status_code", "fault"),
    [
        ("410%20Out%20of%20paper", "out_of_paper"),
        ("420%20Cover%20open", "cover_open"),
        ("411%20Paper%20jam", "printer_error"),
    ],
)
def test_fault_in_a_poll_fails_the_job(printer: Printer, status_code: str, fault: str) -> None:
    job_id = printer.submit_job()
    printer.start_printing()

    printer.poll(status_code)

    assert printer.get_job_state(job_id) == ("failed", fault)


def test_unconfirmed_job_fails_and_frees_the_printer(printer: Printer) -> None:
    job_id = printer.submit_job()
    printer.submit_job()
    printer.start_printing()
    printer.advance_time(timedelta(seconds=40))
    printer.poll()
    printer.advance_time(timedelta(seconds=40))

    assert printer.poll()["jobReady"] is True
    assert printer.get_job_state(job_id) == ("failed", "unconfirmed")


def test_late_confirmation_corrects_a_failed_job(printer: Printer) -> None:
    job_id = printer.submit_job()
    token = printer.start_printing()
    printer.advance_time(timedelta(minutes=2))

    printer.confirm(token=token)

    assert printer.get_job_state(job_id) == ("printed", None)


def test_token_works_for_its_own_printer_only(
    server: Server, printer: Printer, other_owner: ApiClient
) -> None:
    other_printer = Printer.connect(server, other_owner)
    job_id = printer.submit_job()
    token = printer.poll()["jobToken"]

    other_printer.confirm(token=token)

    assert other_printer.download(token=token).status_code == 404
    assert printer.get_job_state(job_id) == ("queued", None)


def test_settings_file_is_not_found(server: Server, printer: Printer) -> None:
    assert server.http.get("/cloudprnt/cloudprnt-setting.json").status_code == 404
    assert server.http.get(f"{printer.url}/cloudprnt-setting.json").status_code == 404
