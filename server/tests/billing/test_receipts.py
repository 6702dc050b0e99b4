from dataclasses import replace
from datetime import timedelta
from typing import Any

import pytest
from sqlalchemy import select, update

from dev.api_client import ApiClient
from tests.support.server import MEDIUM_PLAN_ID, SMALL_PLAN_ID, Server
from tillbook.billing.models import Receipt
from tillbook.billing.verifiers import Entitlement, InvalidReceiptError, StoreUnavailableError
from tillbook.clock import get_current_time, to_timestamp
from tillbook.shops.models import Shop

TOKEN = "purchase-token"
NEXT_MONTH = get_current_time() + timedelta(days=30)


def set_verdict(server: Server, owner: ApiClient, token: str = TOKEN, **overrides: Any) -> None:
    entitlement = Entitlement("active", MEDIUM_PLAN_ID, owner.shop_id, NEXT_MONTH)
    server.verifier.verdicts[token] = replace(entitlement, **overrides)


def submit_receipt(owner: ApiClient, token: str = TOKEN) -> str:
    """Return the receipt's status once the task, if it was delivered, has run."""
    receipt = owner.post("/billing/receipts", {"store": "google", "token": token}).json()
    return str(owner.get(f"/billing/receipts/{receipt['id']}").json()["status"])


def run_recheck(server: Server) -> None:
    with server.session_factory.begin() as session:
        scheduled_receipts = update(Receipt).where(Receipt.next_check_at.is_not(None))
        session.execute(scheduled_receipts.values(next_check_at=get_current_time()))
    server.run_sweeps()


@pytest.fixture
def subscriber(server: Server, owner: ApiClient) -> ApiClient:
    set_verdict(server, owner)
    assert submit_receipt(owner) == "active"
    return owner


def test_plans_differ_by_stores_and_staff(owner: ApiClient) -> None:
    plans = owner.get("/billing/plans").json()

    assert [(plan["storeLimit"], plan["staffLimit"]) for plan in plans] == [
        (1, 2),
        (3, 10),
        (10, 50),
    ]


def test_verified_receipt_sets_the_plan(subscriber: ApiClient) -> None:
    shop = subscriber.fetch_shop()

    assert (shop["planTier"], shop["storeLimit"], shop["staffLimit"]) == ("pro", 3, 10)
    assert shop["planExpiresAt"] == to_timestamp(NEXT_MONTH)


def test_plan_waits_for_the_check(server: Server, owner: ApiClient) -> None:
    set_verdict(server, owner)
    server.task_queue.is_broker_down = True

    assert (submit_receipt(owner), owner.fetch_shop()["planTier"]) == ("checking", "free")

    server.task_queue.is_broker_down = False
    server.run_sweeps()
    assert owner.fetch_shop()["planTier"] == "pro"


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"product_id": "another.product"}, "invalid"),
        ({"account_token": None}, "wrong_shop"),
        ({"state": "pending"}, "pending"),
        ({"state": "expired"}, "expired"),
        ({"expires_at": get_current_time()}, "expired"),
    ],
)
def test_receipt_without_an_entitlement_grants_nothing(
    server: Server, owner: ApiClient, overrides: dict[str, Any], expected_status: str
) -> None:
    set_verdict(server, owner, **overrides)

    assert (submit_receipt(owner), owner.fetch_shop()["planTier"]) == (expected_status, "free")


def test_invalid_receipt_leaves_the_plan_as_it_was(server: Server, subscriber: ApiClient) -> None:
    server.verifier.verdicts["forged"] = InvalidReceiptError()

    assert submit_receipt(subscriber, "forged") == "invalid"
    assert subscriber.fetch_shop()["planId"] == MEDIUM_PLAN_ID


def test_receipt_is_bound_to_one_shop(server: Server, subscriber: ApiClient) -> None:
    second_owner = server.create_owner()

    assert submit_receipt(second_owner) == "wrong_shop"
    assert second_owner.fetch_shop()["planTier"] == "free"
    assert subscriber.fetch_shop()["planTier"] == "pro"


def test_another_shop_cannot_read_a_receipt(owner: ApiClient, other_owner: ApiClient) -> None:
    receipt = owner.post("/billing/receipts", {"store": "apple", "token": TOKEN}).json()

    assert other_owner.get(f"/billing/receipts/{receipt['id']}").status_code == 404


def test_pending_purchase_is_granted_once_it_is_paid(server: Server, owner: ApiClient) -> None:
    set_verdict(server, owner, state="pending", expires_at=None)
    submit_receipt(owner)
    set_verdict(server, owner)

    run_recheck(server)

    assert owner.fetch_shop()["planTier"] == "pro"


def test_recheck_extends_a_renewed_plan(server: Server, subscriber: ApiClient) -> None:
    renewed_expiry = NEXT_MONTH + timedelta(days=30)
    set_verdict(server, subscriber, expires_at=renewed_expiry)

    run_recheck(server)

    assert subscriber.fetch_shop()["planExpiresAt"] == to_timestamp(renewed_expiry)


def test_recheck_ends_a_refunded_plan(server: Server, subscriber: ApiClient) -> None:
    set_verdict(server, subscriber, state="expired")

    run_recheck(server)

    assert subscriber.fetch_shop()["planTier"] == "free"


def test_recheck_restores_a_plan_after_a_late_payment(
    server: Server, subscriber: ApiClient
) -> None:
    set_verdict(server, subscriber, state="expired", expires_at=get_current_time())
    run_recheck(server)
    set_verdict(server, subscriber)

    run_recheck(server)

    assert subscriber.fetch_shop()["planTier"] == "pro"


def test_unreachable_store_leaves_the_plan_as_it_was(server: Server, subscriber: ApiClient) -> None:
    server.verifier.verdicts[TOKEN] = StoreUnavailableError()

    with pytest.raises(StoreUnavailableError):
        run_recheck(server)

    assert subscriber.fetch_shop()["planTier"] == "pro"


@pytest.mark.parametrize(("days_since_expiry", "expected_tier"), [(2, "pro"), (3, "free")])
def test_unconfirmed_plan_lapses_after_the_grace_period(
    server: Server, subscriber: ApiClient, days_since_expiry: int, expected_tier: str
) -> None:
    with server.session_factory.begin() as session:
        expiry = get_current_time() - timedelta(days=days_since_expiry)
        session.execute(update(Shop).values(plan_expires_at=expiry))

    assert subscriber.fetch_shop()["planTier"] == expected_tier


@pytest.mark.parametrize(
    ("old_state", "expected_plan_id"), [("active", MEDIUM_PLAN_ID), ("expired", SMALL_PLAN_ID)]
)
def test_smaller_plan_applies_once_the_larger_one_has_ended(
    server: Server, subscriber: ApiClient, old_state: str, expected_plan_id: str
) -> None:
    set_verdict(server, subscriber, state=old_state)
    set_verdict(server, subscriber, "new-token", product_id=SMALL_PLAN_ID)

    submit_receipt(subscriber, "new-token")
    server.run_sweeps()

    assert subscriber.fetch_shop()["planId"] == expected_plan_id


def test_failed_acknowledgement_keeps_the_grant_and_is_repeated(
    server: Server, owner: ApiClient
) -> None:
    set_verdict(server, owner, is_acknowledged=False)
    server.verifier.acknowledgement_error = StoreUnavailableError()
    with pytest.raises(StoreUnavailableError):
        submit_receipt(owner)
    assert owner.fetch_shop()["planTier"] == "pro"
    server.verifier.acknowledgement_error = None

    server.run_sweeps()
    server.run_sweeps()

    assert server.verifier.acknowledged_tokens == [TOKEN]


def test_purchase_that_grants_nothing_is_not_acknowledged(server: Server, owner: ApiClient) -> None:
    set_verdict(server, owner, is_acknowledged=False, account_token="another shop")

    submit_receipt(owner)

    assert server.verifier.acknowledged_tokens == []


def test_submission_during_a_recheck_still_gets_a_verdict(
    server: Server, subscriber: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    def submit_while_fetching(token: str) -> object:
        server.task_queue.is_broker_down = True
        submit_receipt(subscriber)
        return server.verifier.verdicts[token]

    monkeypatch.setattr(server.verifier, "fetch_entitlement", submit_while_fetching)

    run_recheck(server)

    with server.session_factory() as session:
        assert session.scalar(select(Receipt.status)) == "active"
