from dev.api_client import ApiClient
from dev.ledger_factories import (
    build_correction_change,
    build_document,
    build_document_change,
    build_product_fields,
    build_record_change,
    create_id,
)
from tests.support.server import MEDIUM_PLAN_ID, Server, get_error
from tillbook.sync.schemas import PullResponse


def test_page_matches_its_published_schema(paid_owner: ApiClient) -> None:
    product_change = build_record_change("products", create_id(), build_product_fields())
    paid_owner.push(product_change, build_correction_change(create_id()))

    page = paid_owner.pull()

    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_pages_cover_every_document_once(paid_owner: ApiClient) -> None:
    documents = [build_document() for _ in range(3)]
    paid_owner.push(*map(build_document_change, documents))

    first_page = paid_owner.pull(limit=2)
    second_page = paid_owner.pull(first_page["cursor"], limit=2)

    assert first_page["documents"] + second_page["documents"] == documents
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_page_of_large_documents_is_bounded_by_size(paid_owner: ApiClient) -> None:
    paid_owner.push(*(build_document_change(build_document(2000)) for _ in range(12)))

    page = paid_owner.pull()

    assert (len(page["documents"]), page["cursor"], page["hasMore"]) == (9, 9, True)


def test_edited_record_is_pulled_again(paid_owner: ApiClient) -> None:
    product_id = create_id()
    paid_owner.push(build_record_change("products", product_id, build_product_fields()))
    cursor = paid_owner.pull()["cursor"]

    paid_owner.push(build_record_change("products", product_id, {"name": "Bolt"}, 2000))

    assert [item["name"] for item in paid_owner.pull(cursor)["records"]["products"]] == ["Bolt"]


def test_current_cursor_gives_an_empty_page(paid_owner: ApiClient) -> None:
    paid_owner.push(build_document_change())

    page = paid_owner.pull(since=1)

    assert (page["documents"], page["cursor"], page["hasMore"]) == ([], 1, False)


def test_free_plan_cannot_sync(owner: ApiClient) -> None:
    push_response = owner.post("/sync/push", {"changes": [build_document_change()]})

    assert get_error(push_response) == (403, "plan_required")
    assert get_error(owner.get("/sync/pull", since=0)) == (403, "plan_required")


def test_lapsed_plan_pauses_sync_and_keeps_the_ledger(
    server: Server, paid_owner: ApiClient
) -> None:
    paid_owner.push(build_document_change())

    server.set_plan(paid_owner, None)
    assert get_error(paid_owner.get("/sync/pull", since=0)) == (403, "plan_required")

    server.set_plan(paid_owner, MEDIUM_PLAN_ID)
    assert len(paid_owner.pull()["documents"]) == 1


def test_push_reports_the_cursors_around_its_own_changes(paid_owner: ApiClient) -> None:
    paid_owner.push(build_document_change())

    response = paid_owner.push(build_correction_change(create_id()))

    assert (response["previousCursor"], response["cursor"]) == (1, 3)
