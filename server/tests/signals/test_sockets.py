from uuid import UUID

import pytest
from httpx2 import Client
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection

from dev.api_client import ApiClient
from dev.ledger_factories import build_document_change
from dev.sockets import RECEIVE_TIMEOUT_SECONDS, connect_socket, open_socket, receive_type
from tests.support.server import MEDIUM_PLAN_ID, Server
from tillbook.signals.publishing import SignalKind, publish_signal


@pytest.fixture
def http(api_processes: tuple[Client, Client]) -> Client:
    return api_processes[0]


def receive_close_reason(socket: ClientConnection) -> str | None:
    with pytest.raises(ConnectionClosed) as error:
        socket.recv(RECEIVE_TIMEOUT_SECONDS)
    return error.value.rcvd.reason if error.value.rcvd else None


def send_signal(server: Server, owner: ApiClient, kind: SignalKind) -> None:
    with server.session_factory.begin() as session:
        publish_signal(session, UUID(owner.shop_id), kind)


@pytest.mark.parametrize("frame", ['{"accessToken": "wrong"}', "{}", "text", b"\x00"])
def test_socket_needs_a_token_in_its_first_frame(http: Client, frame: str | bytes) -> None:
    with connect_socket(http) as socket:
        socket.send(frame)

        assert receive_close_reason(socket) == "invalid_token"


def test_free_plan_receives_signals(server: Server, http: Client, owner: ApiClient) -> None:
    with open_socket(http, owner) as socket:
        send_signal(server, owner, "orders")

        assert receive_type(socket) == "orders"


def test_purchase_signals_the_account(http: Client, owner: ApiClient) -> None:
    with open_socket(http, owner) as socket:
        token = f"fake:{MEDIUM_PLAN_ID}:{owner.shop_id}"
        owner.post("/billing/receipts", {"store": "google", "token": token})

        assert receive_type(socket) == "account"


def test_another_shops_push_is_not_signalled(
    server: Server, http: Client, owner: ApiClient, other_owner: ApiClient
) -> None:
    with open_socket(http, owner) as socket:
        other_owner.push(build_document_change())
        send_signal(server, owner, "orders")

        assert receive_type(socket) == "orders"


def test_revoked_device_loses_its_socket(server: Server, http: Client, owner: ApiClient) -> None:
    device = server.sign_in(owner.address)
    with open_socket(http, device) as socket:
        owner.post(f"/devices/{device.device_id}/revoke")

        assert receive_close_reason(socket) == "device_revoked"


def test_removed_member_loses_their_socket(
    server: Server, http: Client, paid_owner: ApiClient
) -> None:
    staff = server.add_staff(paid_owner)
    with open_socket(http, staff) as socket:
        paid_owner.delete(f"/staff/members/{staff.user_id}")

        assert receive_close_reason(socket) == "membership_removed"


def test_sign_out_closes_the_socket(http: Client, owner: ApiClient) -> None:
    with open_socket(http, owner) as socket:
        owner.post("/auth/sign-out", owner.tokens)

        assert receive_close_reason(socket) == "invalid_token"


def test_account_deletion_closes_the_socket(http: Client, owner: ApiClient) -> None:
    with open_socket(http, owner) as socket:
        owner.delete("/account")

        assert receive_close_reason(socket) == "invalid_token"


def test_every_kind_is_signalled_after_the_listener_reconnects(
    server: Server, http: Client, owner: ApiClient
) -> None:
    with open_socket(http, owner) as socket, server.session_factory() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

        kinds = [receive_type(socket) for _ in range(4)]

    assert kinds == ["account", "changes", "orders", "printJobs"]
