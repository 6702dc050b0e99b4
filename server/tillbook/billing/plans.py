from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

PlanTier = Literal["free", "pro"]

# A plan outlives its expiry by this long unless its store confirms the end, so that a renewal
# causes no gap while the store is unreachable.
RECHECK_GRACE_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class Plan:
    """A paid plan's `id` is its product id in both app stores, which hold the prices."""

    id: str
    tier: PlanTier
    store_limit: int
    staff_limit: int


FREE_PLAN = Plan("free", "free", store_limit=1, staff_limit=0)
PAID_PLANS = (
    Plan("tillbook.pro.small", "pro", store_limit=1, staff_limit=2),
    Plan("tillbook.pro.medium", "pro", store_limit=3, staff_limit=10),
    Plan("tillbook.pro.large", "pro", store_limit=10, staff_limit=50),
)
PLANS_BY_ID = {plan.id: plan for plan in PAID_PLANS}
