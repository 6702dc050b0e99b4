"""A browser in the back office, for tests and benchmarks."""

from dataclasses import dataclass
from html.parser import HTMLParser
from typing import Any

from httpx2 import Client, Response


class InputParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.values: dict[str, str] = {}

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        if tag == "input":
            self.values[attributes["name"] or ""] = attributes.get("value") or ""


def read_inputs(page: Response) -> dict[str, str]:
    parser = InputParser()
    parser.feed(page.text)
    return parser.values


@dataclass
class Browser:
    """`http` keeps the cookies."""

    http: Client

    def open(self, path: str, **query: Any) -> Response:
        return self.http.get(path, params=query or None, follow_redirects=True)

    def submit(self, page: Response, action: str, fields: dict[str, str] | None = None) -> Response:
        """Post the inputs of `page`, with `fields` typed over them."""
        form = read_inputs(page) | (fields or {})
        return self.http.post(action, data=form, follow_redirects=True)

    def request_code(self, address: str) -> Response:
        return self.submit(self.open("/admin/sign-in"), "/admin/sign-in", {"address": address})

    def enter_code(self, code_page: Response, code: str) -> Response:
        return self.submit(code_page, "/admin/verify", {"code": code})
