"""Runs Apple's own verifier and API client, against a self-made chain and a loopback stub."""

from datetime import UTC, datetime
from pathlib import Path

import pytest
import requests
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.billing.certificates import CertificateChain
from tests.support.http_stub import HttpStub
from tillbook.billing.apple import AppleVerifier, create_apple_verifier
from tillbook.billing.verifiers import Entitlement, InvalidReceiptError, StoreUnavailableError
from tillbook.clock import to_timestamp
from tillbook.settings import Settings

CHAIN = CertificateChain()
EXPIRY = datetime(2030, 1, 31, tzinfo=UTC)
LATER_EXPIRY = datetime(2030, 2, 28, tzinfo=UTC)
TRANSACTION = {
    "originalTransactionId": "1000",
    "bundleId": "app.tillbook",
    "environment": "Production",
    "productId": "tillbook.pro.small",
    "appAccountToken": "shop-id",
    "expiresDate": to_timestamp(EXPIRY),
}
RECEIPT = CHAIN.sign_payload(TRANSACTION)

# Apple's library passes keys to PyJWT in a form that PyJWT has deprecated.
pytestmark = pytest.mark.filterwarnings("ignore::jwt.warnings.RemovedInPyjwt3Warning")


@pytest.fixture
def verifier(
    settings: Settings, tmp_path: Path, http_stub: HttpStub, monkeypatch: pytest.MonkeyPatch
) -> AppleVerifier:
    def send_to_stub(method: str, url: str, **_options: object) -> requests.Response:
        return requests.Session().request(method, http_stub.url + url[url.index("/inApps") :])

    # The client has no setting for its address.
    monkeypatch.setattr(requests, "request", send_to_stub)
    settings.apple_root_certificate_path = tmp_path / "root.cer"
    settings.apple_root_certificate_path.write_bytes(CHAIN.root.certificate)
    settings.apple_private_key_path = tmp_path / "key.p8"
    settings.apple_private_key_path.write_bytes(
        CHAIN.leaf.key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    settings.apple_key_id, settings.apple_issuer_id, settings.apple_app_id = "key", "issuer", 1
    return create_apple_verifier(settings)


def build_status_response(status: Status, **overrides: object) -> object:
    renewal = {"environment": "Production", "gracePeriodExpiresDate": to_timestamp(LATER_EXPIRY)}
    item = {
        "originalTransactionId": "1000",
        "status": status.value,
        "signedTransactionInfo": CHAIN.sign_payload(TRANSACTION | overrides),
        "signedRenewalInfo": CHAIN.sign_payload(renewal),
    }
    return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}]}


def test_entitlement_comes_from_the_latest_transaction(
    verifier: AppleVerifier, http_stub: HttpStub
) -> None:
    http_stub.json = build_status_response(
        Status.ACTIVE, productId="tillbook.pro.large", expiresDate=to_timestamp(LATER_EXPIRY)
    )

    entitlement = verifier.fetch_entitlement(RECEIPT)

    assert entitlement == Entitlement("active", "tillbook.pro.large", "shop-id", LATER_EXPIRY)
    assert http_stub.requests[0].path == "/inApps/v1/subscriptions/1000"


def test_billing_grace_period_extends_the_expiry(
    verifier: AppleVerifier, http_stub: HttpStub
) -> None:
    http_stub.json = build_status_response(Status.BILLING_GRACE_PERIOD)

    entitlement = verifier.fetch_entitlement(RECEIPT)

    assert (entitlement.state, entitlement.expires_at) == ("active", LATER_EXPIRY)


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY, Status.REVOKED])
def test_ended_subscription_is_expired(
    verifier: AppleVerifier, http_stub: HttpStub, status: Status
) -> None:
    http_stub.json = build_status_response(status)

    assert verifier.fetch_entitlement(RECEIPT).state == "expired"


def test_revoked_transaction_is_expired(verifier: AppleVerifier, http_stub: HttpStub) -> None:
    http_stub.json = build_status_response(Status.ACTIVE, revocationDate=1)

    assert verifier.fetch_entitlement(RECEIPT).state == "expired"


INVALID_RECEIPTS = {
    "another root": CertificateChain().sign_payload(TRANSACTION),
    "another app": CHAIN.sign_payload(TRANSACTION | {"bundleId": "app.other"}),
    "Xcode environment": CHAIN.sign_payload(TRANSACTION | {"environment": "Xcode"}),
    "sandbox": CHAIN.sign_payload(TRANSACTION | {"environment": "Sandbox"}),
    "not a JWS": "receipt",
}


@pytest.mark.parametrize("receipt", INVALID_RECEIPTS.values(), ids=INVALID_RECEIPTS)
def test_receipt_is_refused_before_the_api_is_asked(
    verifier: AppleVerifier, http_stub: HttpStub, receipt: str
) -> None:
    with pytest.raises(InvalidReceiptError):
        verifier.fetch_entitlement(receipt)

    assert http_stub.requests == []


def test_api_failure_is_not_a_verdict(verifier: AppleVerifier, http_stub: HttpStub) -> None:
    http_stub.status, http_stub.json = 500, {"errorCode": 5000001, "errorMessage": "Try again."}

    with pytest.raises(StoreUnavailableError):
        verifier.fetch_entitlement(RECEIPT)
