from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from dev.api_client import ApiClient
from dev.ledger_factories import create_id
from tests.printing.support import STRIP, Printer, submit_job
from tests.support.images import create_image
from tests.support.server import Server, get_error
from tillbook.printing.models import PrintJob
from tillbook.scheduler import run_cleanups


def test_strips_are_joined_at_the_printer_width(printer: Printer) -> None:
    printer.submit_job(strips=(STRIP, STRIP))

    image = Image.open(BytesIO(printer.download().content))

    assert (image.size, image.mode) == ((576, 300), "1")


def test_transparent_pixels_print_as_paper(printer: Printer) -> None:
    source = Image.new("RGBA", (576, 2))
    source.putpixel((0, 0), (0, 0, 0, 255))
    png = BytesIO()
    source.save(png, "PNG")
    printer.submit_job(strips=(png.getvalue(),))

    image = Image.open(BytesIO(printer.download().content))

    assert (image.getpixel((0, 0)), image.getpixel((1, 0))) == (0, 255)


@pytest.mark.parametrize(
    "strip",
    [b"text", STRIP[:60], create_image("JPEG"), create_image("PNG", (1, 100))],
    ids=["text", "truncated", "JPEG", "too long when scaled"],
)
def test_unusable_image_fails_the_job(printer: Printer, strip: bytes) -> None:
    job_id = printer.submit_job(strips=(strip,))

    assert printer.get_job_state(job_id) == ("failed", "invalid_image")


def test_repeating_a_printed_job_prints_nothing(printer: Printer) -> None:
    job_id = printer.submit_job()
    printer.confirm(token=printer.start_printing())

    printer.submit_job(job_id)

    assert printer.poll() == {"jobReady": False}


def test_repeating_a_failed_job_queues_it_again(printer: Printer) -> None:
    job_id = printer.submit_job()
    printer.poll("410%20Out%20of%20paper")

    printer.submit_job(job_id)

    assert printer.get_job_state(job_id) == ("queued", None)


def test_job_fails_when_its_printer_stops_polling(printer: Printer) -> None:
    job_id = printer.submit_job()

    printer.advance_time(timedelta(seconds=61))

    assert printer.get_job_state(job_id) == ("failed", "offline")


def test_returning_printer_is_not_given_what_it_missed(printer: Printer) -> None:
    printer.submit_job()

    printer.advance_time(timedelta(hours=3))

    assert printer.poll() == {"jobReady": False}


def test_sweep_converts_a_job_whose_task_was_lost(server: Server, printer: Printer) -> None:
    server.task_queue.is_broker_down = True
    job_id = printer.submit_job()
    server.task_queue.is_broker_down = False
    assert printer.poll() == {"jobReady": False}

    server.run_sweeps()

    assert printer.get_job_state(job_id) == ("queued", None)


def test_two_shops_may_use_one_job_id(
    server: Server, printer: Printer, other_owner: ApiClient
) -> None:
    other_printer = Printer.connect(server, other_owner)
    job_id = other_printer.submit_job(printer.submit_job())

    other_printer.confirm(token=other_printer.start_printing())

    assert printer.get_job_state(job_id) == ("queued", None)


def test_fifty_first_unfinished_job_is_refused(printer: Printer) -> None:
    for _ in range(50):
        printer.submit_job()

    response = submit_job(printer.owner, printer.id, create_id())

    assert get_error(response) == (409, "print_queue_full")


def test_finished_job_keeps_no_image(server: Server, printer: Printer) -> None:
    printer.submit_job()

    printer.confirm(token=printer.start_printing())

    with server.session_factory() as session:
        images = session.execute(select(PrintJob.source_pngs, PrintJob.page_pngs)).one()
    assert tuple(images) == (None, None)


def test_job_is_deleted_after_a_week(server: Server, printer: Printer) -> None:
    job_id = printer.submit_job()
    printer.advance_time(timedelta(days=8))

    run_cleanups(server.session_factory)

    assert printer.owner.get(f"/print/jobs/{job_id}").status_code == 404
