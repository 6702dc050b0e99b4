import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
)

from tillbook.billing.verifiers import Entitlement, InvalidReceiptError, StoreUnavailableError
from tillbook.clock import from_timestamp
from tillbook.settings import Settings


class AppleVerifier:
    """The token is StoreKit 2's signed transaction. Apple's API gives the subscription's state."""

    def __init__(self, verifier: SignedDataVerifier, client: AppStoreServerAPIClient) -> None:
        self._verifier = verifier
        self._client = client

    def fetch_entitlement(self, token: str) -> Entitlement:
        try:
            receipt = self._verifier.verify_and_decode_signed_transaction(token)
        except VerificationException as error:
            raise InvalidReceiptError(error.status.name) from error
        if receipt.originalTransactionId is None:
            raise InvalidReceiptError("originalTransactionId is missing")

        try:
            return self._describe_subscription(self._fetch_status(receipt.originalTransactionId))
        except (APIException, VerificationException, requests.RequestException) as error:
            raise StoreUnavailableError(type(error).__name__) from error

    def acknowledge_purchase(self, token: str, product_id: str) -> None:
        """The app finishes an App Store transaction itself."""

    def _fetch_status(self, original_transaction_id: str) -> LastTransactionsItem:
        response = self._client.get_all_subscription_statuses(original_transaction_id)
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == original_transaction_id:
                    return item
        raise InvalidReceiptError("The transaction is not a subscription")

    def _describe_subscription(self, item: LastTransactionsItem) -> Entitlement:
        transaction = self._verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        expiry = transaction.expiresDate
        if item.status == Status.BILLING_GRACE_PERIOD:
            renewal = self._verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            expiry = renewal.gracePeriodExpiresDate
        is_active = (
            item.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)
            and transaction.revocationDate is None
        )
        return Entitlement(
            state="active" if is_active else "expired",
            product_id=transaction.productId or "",
            account_token=transaction.appAccountToken,
            expires_at=from_timestamp(expiry) if expiry else None,
        )


def create_apple_verifier(settings: Settings) -> AppleVerifier:
    root_path, key_path = settings.apple_root_certificate_path, settings.apple_private_key_path
    key_id, issuer_id = settings.apple_key_id, settings.apple_issuer_id
    if root_path is None or key_path is None or key_id is None or issuer_id is None:
        raise ValueError(
            "APPLE_ROOT_CERTIFICATE_PATH, APPLE_PRIVATE_KEY_PATH, APPLE_KEY_ID and "
            "APPLE_ISSUER_ID are required"
        )
    # The library skips signatures in the Xcode environment, so a request never chooses it.
    environment = Environment(settings.apple_environment)
    verifier = SignedDataVerifier(
        root_certificates=[root_path.read_bytes()],
        # Online checks validate the chain at the current time, which fails a stored receipt once
        # its certificate expires. The verdict comes from Apple's API over TLS in any case.
        enable_online_checks=False,
        environment=environment,
        bundle_id=settings.app_id,
        app_apple_id=settings.apple_app_id,
    )
    client = AppStoreServerAPIClient(
        key_path.read_bytes(), key_id, issuer_id, settings.app_id, environment
    )
    return AppleVerifier(verifier, client)
