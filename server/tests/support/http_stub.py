from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, HTTPServer
from json import dumps
from threading import Thread


@dataclass(frozen=True)
class RecordedRequest:
    method: str
    path: str
    authorization: str | None
    body: bytes


@dataclass
class HttpStub:
    """Answers every request with `status` and `json`."""

    url: str = ""
    status: int = 200
    json: object = None
    requests: list[RecordedRequest] = field(default_factory=list)


@contextmanager
def run_http_stub() -> Iterator[HttpStub]:
    stub = HttpStub()

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
            authorization = self.headers.get("Authorization")
            stub.requests.append(RecordedRequest(self.command, self.path, authorization, body))
            self.send_response(stub.status)
            self.end_headers()
            self.wfile.write(dumps(stub.json).encode())

        def do_POST(self) -> None:
            self.do_GET()

    with HTTPServer(("127.0.0.1", 0), Handler) as http_server:
        stub.url = f"http://127.0.0.1:{http_server.server_port}"
        Thread(target=http_server.serve_forever, args=(0.01,), daemon=True).start()
        yield stub
        http_server.shutdown()
