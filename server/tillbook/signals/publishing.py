from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

SIGNAL_CHANNEL = "tillbook_signals"

# A signal carries no data. It names what its receiver should fetch again.
SignalKind = Literal["changes", "account", "orders", "printJobs"]


def publish_signal(session: Session, shop_id: UUID, kind: SignalKind) -> None:
    """Signal the shop's sockets in every API process, if and when `session` commits."""
    session.execute(select(func.pg_notify(SIGNAL_CHANNEL, f"{shop_id}:{kind}")))
