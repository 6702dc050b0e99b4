"""The stub answers in the shape of Google's reference for purchases.subscriptionsv2."""

from datetime import UTC, datetime

import pytest
import requests

from tests.support.http_stub import HttpStub
from tillbook.billing.google import GoogleVerifier
from tillbook.billing.verifiers import Entitlement, InvalidReceiptError, StoreUnavailableError

PURCHASES_PATH = "/applications/app.tillbook/purchases"
LINE_ITEM = {"productId": "tillbook.pro.small", "expiryTime": "2030-01-31T00:00:00.000Z"}
PURCHASE = {
    "kind": "androidpublisher#subscriptionPurchaseV2",
    "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
    "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
    "externalAccountIdentifiers": {"obfuscatedExternalAccountId": "shop-id"},
    "lineItems": [LINE_ITEM],
}


@pytest.fixture
def verifier(http_stub: HttpStub) -> GoogleVerifier:
    return GoogleVerifier(requests.Session(), "app.tillbook", http_stub.url)


def test_active_purchase_becomes_an_entitlement(
    verifier: GoogleVerifier, http_stub: HttpStub
) -> None:
    http_stub.json = PURCHASE

    assert verifier.fetch_entitlement("abc") == Entitlement(
        "active",
        "tillbook.pro.small",
        "shop-id",
        datetime(2030, 1, 31, tzinfo=UTC),
        is_acknowledged=False,
    )
    assert http_stub.requests[0].path == f"{PURCHASES_PATH}/subscriptionsv2/tokens/abc"


@pytest.mark.parametrize(
    ("google_state", "expected_state"),
    [
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "active"),
        ("PENDING", "pending"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
        ("PENDING_PURCHASE_CANCELED", "expired"),
    ],
)
def test_subscription_state_is_mapped(
    verifier: GoogleVerifier, http_stub: HttpStub, google_state: str, expected_state: str
) -> None:
    http_stub.json = PURCHASE | {"subscriptionState": f"SUBSCRIPTION_STATE_{google_state}"}

    assert verifier.fetch_entitlement("abc").state == expected_state


def test_deferred_plan_is_not_granted_early(verifier: GoogleVerifier, http_stub: HttpStub) -> None:
    http_stub.json = PURCHASE | {"lineItems": [{"productId": "tillbook.pro.large"}, LINE_ITEM]}

    assert verifier.fetch_entitlement("abc").product_id == "tillbook.pro.small"


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidReceiptError),
        (410, InvalidReceiptError),
        (401, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
def test_only_a_verdict_on_the_token_invalidates_it(
    verifier: GoogleVerifier, http_stub: HttpStub, status: int, expected_error: type[Exception]
) -> None:
    http_stub.status = status

    with pytest.raises(expected_error):
        verifier.fetch_entitlement("abc")


def test_acknowledgement_names_the_product_and_escapes_the_token(
    verifier: GoogleVerifier, http_stub: HttpStub
) -> None:
    verifier.acknowledge_purchase("a/b", "plan")

    (request,) = http_stub.requests
    assert request.method == "POST"
    assert request.path == f"{PURCHASES_PATH}/subscriptions/plan/tokens/a%2Fb:acknowledge"
