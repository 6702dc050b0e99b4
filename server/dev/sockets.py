import json
from collections.abc import Iterator
from contextlib import contextmanager

from httpx2 import Client
from websockets.sync.client import ClientConnection, connect

from dev.api_client import ApiClient

RECEIVE_TIMEOUT_SECONDS = 30


def connect_socket(http: Client) -> ClientConnection:
    return connect(f"ws://127.0.0.1:{http.base_url.port}/sync/socket", proxy=None)


@contextmanager
def open_socket(http: Client, client: ApiClient) -> Iterator[ClientConnection]:
    with connect_socket(http) as socket:
        socket.send(json.dumps({"accessToken": client.tokens["accessToken"]}))
        assert receive_type(socket) == "ready"
        yield socket


def receive_type(socket: ClientConnection) -> str:
    return str(json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))["type"])
