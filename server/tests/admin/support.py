import re

from httpx2 import Response

from dev.api_client import ApiClient
from dev.back_office import Browser
from dev.ledger_factories import (
    Json,
    build_document,
    build_document_change,
    build_event,
    build_event_change,
    build_product_fields,
    build_record_change,
    create_id,
)
from tests.support.server import Server

MARKUP = '<img src=x onerror="alert(1)">'
ESCAPED_MARKUP = "&lt;img src=x onerror=&#34;alert(1)&#34;&gt;"


def sign_in(server: Server, address: str) -> Response:
    browser = Browser(server.http)
    code_page = browser.request_code(address)
    return browser.enter_code(code_page, server.get_last_code(address))


def push_accepted(owner: ApiClient, *changes: Json) -> None:
    results = owner.push(*changes)["results"]
    assert [result["message"] for result in results] == [None] * len(changes)


def push_document(owner: ApiClient, number: str = "SO-1", **overrides: object) -> str:
    document = build_document(1, number=number, **overrides)
    push_accepted(owner, build_document_change(document))
    return str(document["id"])


def push_event(
    owner: ApiClient, document_id: str, event_type: str = "void", **overrides: object
) -> None:
    push_accepted(owner, build_event_change(build_event(document_id, event_type) | overrides))


def push_record(owner: ApiClient, table: str, fields: Json) -> str:
    record_id = create_id()
    push_accepted(owner, build_record_change(table, record_id, {"isDeleted": False, **fields}))
    return record_id


def push_product(owner: ApiClient, **overrides: object) -> str:
    return push_record(owner, "products", build_product_fields(**overrides))


def push_customer(owner: ApiClient, name: str) -> str:
    blank_fields = dict.fromkeys(("phone", "address", "priceLevelId", "creditLimit"))
    fields = {"kind": "customer", "openingBalance": 0, "openingDate": "2025-03-14"}
    return push_record(
        owner, "parties", blank_fields | fields | {"name": name, "isArchived": False}
    )


def get_heading(page: Response) -> str:
    return str(re.findall("<h1.*?>(.*?)</h1>", page.text)[0])


def get_main_text(page: Response) -> str:
    main = page.text.partition("<main")[2].partition(">")[2]
    return " ".join(re.sub("<[^>]*>", " ", main).split())


def list_numbers(page: Response) -> list[str]:
    return re.findall('class="row-link"[^>]*>(.*?)</a>', page.text)


def find_link(page: Response, link_id: str) -> str | None:
    match = re.search(f'id="{link_id}"[^>]* href="(.*?)"', page.text)
    return match[1].replace("&amp;", "&") if match else None


def follow_link(browser: Browser, page: Response, link_id: str) -> Response:
    url = find_link(page, link_id)
    assert url is not None, f"The page has no link with id={link_id}"
    return browser.open(url)
