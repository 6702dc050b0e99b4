from datetime import timedelta

import pytest
from sqlalchemy import select, update

from tests.support.server import Server, get_error
from tillbook.auth.models import SignInCode
from tillbook.clock import get_current_time
from tillbook.messaging.senders import DeliveryError
from tillbook.scheduler import run_cleanups

EMAIL = "maya@example.com"


def send_code(server: Server) -> str:
    assert server.request_code(EMAIL).status_code == 202
    return server.get_last_code(EMAIL)


def enter_wrong_codes(server: Server, attempt_count: int) -> None:
    wrong_code = f"{(int(server.get_last_code(EMAIL)) + 1) % 1_000_000:06}"
    for _ in range(attempt_count):
        assert get_error(server.verify_code(EMAIL, wrong_code)) == (422, "invalid_code")


def backdate_code(server: Server, column: str, minutes: int) -> None:
    with server.session_factory.begin() as session:
        past_time = get_current_time() - timedelta(minutes=minutes)
        session.execute(update(SignInCode).values({column: past_time}))


def test_email_address_is_normalized_and_receives_the_code(server: Server) -> None:
    response = server.request_code(" Maya@Example.COM ")

    assert response.json()["address"] == EMAIL
    assert [message.address for message in server.email_sender.messages] == [EMAIL]
    assert server.sms_sender.messages == []


@pytest.mark.parametrize(
    ("typed_number", "region"), [("020 7946 0123", "GB"), ("+44 (0)20 7946-0123", "US")]
)
def test_phone_number_is_normalized_to_e164(server: Server, typed_number: str, region: str) -> None:
    server.request_code(typed_number, region=region)

    assert [message.address for message in server.sms_sender.messages] == ["+442079460123"]


@pytest.mark.parametrize("address", ["maya@", "12", "2025550123", "+1202", "a@b.com\nBcc: c@d.com"])
def test_malformed_address_is_refused(server: Server, address: str) -> None:
    assert get_error(server.request_code(address)) == (422, "invalid_address")


def test_message_is_in_the_requested_language(server: Server) -> None:
    server.request_code(EMAIL, language="es")

    assert server.email_sender.messages[0].subject == "Tu código de acceso a Tillbook"


def test_code_is_stored_only_as_a_hash(server: Server) -> None:
    code = send_code(server)

    with server.session_factory() as session:
        sign_in_code = session.scalars(select(SignInCode)).one()
    assert len(sign_in_code.code_hash or "") == 64
    assert code not in vars(sign_in_code).values()
    assert server.task_queue.enqueued_tasks == [("auth.deliver_code", str(sign_in_code.request_id))]


def test_code_works_once(server: Server) -> None:
    code = send_code(server)

    assert server.verify_code(EMAIL, code).status_code == 200
    assert get_error(server.verify_code(EMAIL, code)) == (422, "code_expired")


def test_code_expires_after_ten_minutes(server: Server) -> None:
    code = send_code(server)
    backdate_code(server, "requested_at", minutes=10)

    assert get_error(server.verify_code(EMAIL, code)) == (422, "code_expired")


def test_new_request_invalidates_the_previous_code(server: Server) -> None:
    code = send_code(server)
    server.task_queue.is_broker_down = True
    server.request_code(EMAIL)

    assert get_error(server.verify_code(EMAIL, code)) == (422, "invalid_code")


def test_fifth_attempt_can_succeed(server: Server) -> None:
    code = send_code(server)
    enter_wrong_codes(server, 4)

    assert server.verify_code(EMAIL, code).status_code == 200


def test_five_failures_lock_out_the_correct_code(server: Server) -> None:
    code = send_code(server)
    enter_wrong_codes(server, 5)

    assert get_error(server.verify_code(EMAIL, code)) == (429, "too_many_attempts")


def test_new_code_does_not_reset_the_failure_count(server: Server) -> None:
    send_code(server)
    enter_wrong_codes(server, 4)
    code = send_code(server)
    enter_wrong_codes(server, 1)

    assert get_error(server.verify_code(EMAIL, code)) == (429, "too_many_attempts")


def test_locked_address_is_sent_no_code(server: Server) -> None:
    send_code(server)
    enter_wrong_codes(server, 5)

    assert get_error(server.request_code(EMAIL)) == (429, "too_many_attempts")
    assert len(server.email_sender.messages) == 1


def test_lockout_ends_after_thirty_minutes(server: Server) -> None:
    send_code(server)
    enter_wrong_codes(server, 5)
    backdate_code(server, "last_failed_at", minutes=30)

    assert server.verify_code(EMAIL, send_code(server)).status_code == 200


def test_resend_within_the_interval_reports_the_remaining_time(server: Server) -> None:
    server.settings.code_resend_interval_seconds = 60
    send_code(server)

    response = server.request_code(EMAIL)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] <= 60


def test_address_receives_five_codes_an_hour(server: Server) -> None:
    statuses = [server.request_code(EMAIL).status_code for _ in range(6)]

    assert statuses == [202, 202, 202, 202, 202, 429]


def test_client_is_limited_across_addresses(server: Server) -> None:
    server.settings.hourly_codes_per_client = 2

    statuses = [server.request_code(f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [202, 202, 429]


def test_repeated_task_sends_one_message(server: Server) -> None:
    send_code(server)

    server.task_queue.enqueue(*server.task_queue.enqueued_tasks[0])

    assert len(server.email_sender.messages) == 1


def test_sweep_delivers_a_code_whose_task_was_lost(server: Server) -> None:
    server.task_queue.is_broker_down = True
    server.request_code(EMAIL)
    server.task_queue.is_broker_down = False

    server.run_sweeps()

    assert server.verify_code(EMAIL, server.get_last_code(EMAIL)).status_code == 200


def test_sweep_delivers_a_code_after_a_failed_send(server: Server) -> None:
    server.email_sender.is_failing = True
    with pytest.raises(DeliveryError):
        server.request_code(EMAIL)
    server.email_sender.is_failing = False

    server.run_sweeps()

    assert server.verify_code(EMAIL, server.get_last_code(EMAIL)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_addresses"), [(39, [EMAIL]), (41, [])])
def test_cleanup_deletes_a_code_once_its_lockout_is_over(
    server: Server, age_minutes: int, expected_addresses: list[str]
) -> None:
    send_code(server)
    backdate_code(server, "requested_at", age_minutes)

    run_cleanups(server.session_factory)

    with server.session_factory() as session:
        assert session.scalars(select(SignInCode.address)).all() == expected_addresses
