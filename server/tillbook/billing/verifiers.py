from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

StoreName = Literal["apple", "google"]


class InvalidReceiptError(Exception):
    """The store does not vouch for the receipt. Asking again will not help."""


class StoreUnavailableError(Exception):
    """The store gave no verdict. The plan stays as it is, and the check is repeated."""


@dataclass(frozen=True)
class Entitlement:
    """The current state of a subscription, as its store reports it."""

    state: Literal["active", "pending", "expired"]
    product_id: str
    # The shop id that the app bound to the purchase.
    account_token: str | None
    expires_at: datetime | None
    is_acknowledged: bool = True


class ReceiptVerifier(Protocol):
    def fetch_entitlement(self, token: str) -> Entitlement: ...

    def acknowledge_purchase(self, token: str, product_id: str) -> None: ...
