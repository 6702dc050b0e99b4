from dev.api_client import ApiClient
from dev.ledger_factories import build_document_change, create_id
from tests.support.server import get_error


def test_pull_names_the_revision_of_the_latest_push(paid_owner: ApiClient) -> None:
    first_response = paid_owner.push(build_document_change())
    second_response = paid_owner.push(build_document_change())

    assert paid_owner.pull()["revisionId"] == second_response["revisionId"]
    assert first_response["revisionId"] != second_response["revisionId"]


def test_earlier_revision_stays_valid(paid_owner: ApiClient) -> None:
    revision_id = paid_owner.push(build_document_change())["revisionId"]
    paid_owner.push(build_document_change())

    assert paid_owner.get("/sync/pull", since=1, revisionId=revision_id).status_code == 200


def test_pull_with_an_unknown_revision_is_refused(paid_owner: ApiClient) -> None:
    paid_owner.push(build_document_change())

    response = paid_owner.get("/sync/pull", since=1, revisionId=create_id())

    assert get_error(response) == (409, "unknown_revision")


def test_push_with_an_unknown_revision_stores_nothing(paid_owner: ApiClient) -> None:
    body = {"changes": [build_document_change()], "revisionId": create_id()}

    response = paid_owner.post("/sync/push", body)

    assert get_error(response) == (409, "unknown_revision")
    assert paid_owner.pull()["documents"] == []


def test_revision_of_another_shop_is_unknown(paid_owner: ApiClient, other_owner: ApiClient) -> None:
    revision_id = other_owner.push(build_document_change())["revisionId"]

    response = paid_owner.get("/sync/pull", since=0, revisionId=revision_id)

    assert get_error(response) == (409, "unknown_revision")
