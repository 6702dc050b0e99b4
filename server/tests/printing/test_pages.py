from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from tests.printing.support import Printer
from tests.support.images import create_image


@pytest.fixture
def job_id(printer: Printer) -> str:
    """A job of 4,500 dots, which is three pages."""
    return printer.submit_job(strips=(create_image("PNG", (576, 1500)),) * 3)


def print_page(printer: Printer) -> tuple[int, str | None]:
    """Return the page's height and its cut instruction."""
    token = printer.poll()["jobToken"]
    response = printer.download(token=token)
    printer.confirm(token=token)
    return Image.open(BytesIO(response.content)).height, response.headers.get("X-Star-Cut")


@pytest.mark.usefixtures("job_id")
def test_paper_is_cut_after_the_last_page_only(printer: Printer) -> None:
    pages = [print_page(printer) for _ in range(3)]

    assert pages == [(2000, "none; feed=false"), (2000, "none; feed=false"), (500, None)]


def test_job_is_printed_after_its_last_page(printer: Printer, job_id: str) -> None:
    statuses = []
    for _ in range(3):
        print_page(printer)
        statuses.append(printer.get_job_state(job_id)[0])

    assert statuses == ["queued", "queued", "printed"]


@pytest.mark.usefixtures("job_id")
def test_repeated_confirmation_skips_no_page(printer: Printer) -> None:
    token = printer.start_printing()
    printer.confirm(token=token)

    printer.confirm(token=token, retry="1")

    assert [print_page(printer)[0] for _ in range(2)] == [2000, 500]


def test_late_confirmation_of_the_first_page_leaves_the_job_failed(
    printer: Printer, job_id: str
) -> None:
    token = printer.start_printing()
    printer.advance_time(timedelta(minutes=2))

    printer.confirm(token=token)

    assert printer.get_job_state(job_id) == ("failed", "unconfirmed")
