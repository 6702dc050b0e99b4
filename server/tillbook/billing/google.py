from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from tillbook.billing.verifiers import Entitlement, InvalidReceiptError, StoreUnavailableError
from tillbook.schemas import Schema
from tillbook.settings import Settings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 15
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A cancelled subscription is paid up to its expiry.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class LineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    """The fields in use of Google's SubscriptionPurchaseV2."""

    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class GoogleVerifier:
    """The token is Google Play's purchase token."""

    def __init__(self, http_session: requests.Session, package_name: str, api_url: str) -> None:
        self._http_session = http_session
        self._purchases_url = f"{api_url}/applications/{package_name}/purchases"

    def fetch_entitlement(self, token: str) -> Entitlement:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{quote(token, safe='')}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google answered status {response.status_code}")
        check_status(response)
        return describe_purchase(SubscriptionPurchase.model_validate_json(response.content))

    def acknowledge_purchase(self, token: str, product_id: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{product_id}/tokens/{quote(token, safe='')}:acknowledge"
        check_status(self._send_request("POST", path))

    def _send_request(self, method: str, path: str) -> requests.Response:
        url = f"{self._purchases_url}/{path}"
        try:
            return self._http_session.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS)
        except (requests.RequestException, GoogleAuthError) as error:
            raise StoreUnavailableError(type(error).__name__) from error


def check_status(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google answered status {response.status_code}")


def describe_purchase(purchase: SubscriptionPurchase) -> Entitlement:
    # A deferred change of plan lists both products, and the future one has no expiry yet.
    line_item = max(
        purchase.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    is_entitled = purchase.subscription_state in ENTITLED_STATES
    is_pending = purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING"
    return Entitlement(
        state="active" if is_entitled else "pending" if is_pending else "expired",
        product_id=line_item.product_id,
        account_token=purchase.external_account_identifiers.obfuscated_external_account_id,
        expires_at=line_item.expiry_time,
        is_acknowledged=purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def create_google_verifier(settings: Settings) -> GoogleVerifier:
    if settings.google_service_account_path is None:
        raise ValueError("GOOGLE_SERVICE_ACCOUNT_PATH is required")
    credentials = Credentials.from_service_account_file(
        settings.google_service_account_path, scopes=[API_SCOPE]
    )
    return GoogleVerifier(AuthorizedSession(credentials), settings.app_id, API_URL)
