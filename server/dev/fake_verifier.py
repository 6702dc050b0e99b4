from datetime import timedelta

from tillbook.billing.verifiers import Entitlement, InvalidReceiptError
from tillbook.clock import get_current_time

SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakeVerifier:
    """Accepts the token of the app's fake billing, `fake:<plan id>:<shop id>`, and renews it."""

    def fetch_entitlement(self, token: str) -> Entitlement:
        match token.split(":"):
            case ["fake", plan_id, shop_id]:
                expires_at = get_current_time() + SUBSCRIPTION_PERIOD
                return Entitlement("active", plan_id, shop_id, expires_at)
        raise InvalidReceiptError("The token is not of the form fake:<plan id>:<shop id>")

    def acknowledge_purchase(self, token: str, product_id: str) -> None:
        """A fake purchase is acknowledged from the start."""
