from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from httpx2 import Client

from dev.api_client import ApiClient
from dev.ledger_factories import build_document, build_document_change
from dev.sockets import open_socket, receive_type

WRITER_COUNT = 8
PUSH_COUNT = 15


def push_documents(client: ApiClient, batch_size: int) -> list[str]:
    document_ids: list[str] = []
    for _ in range(PUSH_COUNT):
        documents = [build_document() for _ in range(batch_size)]
        client.push(*map(build_document_change, documents))
        document_ids += [document["id"] for document in documents]
    return document_ids


def test_pull_skips_no_row_while_two_processes_write(
    api_processes: tuple[Client, Client], paid_owner: ApiClient
) -> None:
    clients = [replace(paid_owner, http=http) for http in api_processes]
    pulled_ids: list[str] = []
    cursor = 0

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        # Batches of different sizes take different times, so they would commit out of order.
        writers = [
            executor.submit(push_documents, clients[index % 2], batch_size=1 + 5 * index)
            for index in range(WRITER_COUNT)
        ]
        is_complete = False
        while not is_complete:
            have_writers_finished = all(writer.done() for writer in writers)
            page = clients[cursor % 2].pull(cursor)
            pulled_ids += [document["id"] for document in page["documents"]]
            cursor = page["cursor"]
            is_complete = have_writers_finished and not page["hasMore"]

    pushed_ids = [document_id for writer in writers for document_id in writer.result()]
    assert sorted(pulled_ids) == sorted(pushed_ids)


def test_concurrent_repeats_of_a_push_apply_it_once(
    api_processes: tuple[Client, Client], paid_owner: ApiClient
) -> None:
    change = build_document_change()
    clients = [replace(paid_owner, http=http) for http in api_processes] * 3

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(lambda client: client.push(change), clients))

    statuses = sorted(response["results"][0]["status"] for response in responses)
    assert statuses == ["accepted"] + ["duplicate"] * 5


def test_push_signals_the_sockets_of_both_processes(
    api_processes: tuple[Client, Client], paid_owner: ApiClient
) -> None:
    first_http, second_http = api_processes
    with (
        open_socket(first_http, paid_owner) as first_socket,
        open_socket(second_http, paid_owner) as second_socket,
    ):
        replace(paid_owner, http=first_http).push(build_document_change())

        assert (receive_type(first_socket), receive_type(second_socket)) == ("changes", "changes")
