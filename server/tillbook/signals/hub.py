"""Fans PostgreSQL notifications out to the sockets of this API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

import psycopg

from tillbook.database import CONNECTION_OPTIONS, to_libpq_url
from tillbook.signals.publishing import SIGNAL_CHANNEL, SignalKind

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class Subscription:
    """Repeated signals collapse into one, so a slow socket holds no growing queue."""

    def __init__(self) -> None:
        self._pending_kinds: set[str] = set()
        self._has_pending_kinds = asyncio.Event()

    def add_kinds(self, kinds: Iterable[str]) -> None:
        self._pending_kinds.update(kinds)
        self._has_pending_kinds.set()

    async def wait_for_kinds(self) -> list[str]:
        await self._has_pending_kinds.wait()
        self._has_pending_kinds.clear()
        kinds, self._pending_kinds = self._pending_kinds, set()
        return sorted(kinds)


class SignalHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = to_libpq_url(database_url)
        self._subscriptions: dict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, shop_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions[str(shop_id)]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[str(shop_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                logger.warning("The signal connection was lost", exc_info=error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_OPTIONS
        )
        async with connection:
            await connection.execute(f"LISTEN {SIGNAL_CHANNEL}")
            # Notifications from before LISTEN are lost, so any kind may have been missed.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.add_kinds(get_args(SignalKind))

            async for notification in connection.notifies():
                shop_id, _, kind = notification.payload.partition(":")
                for subscription in self._subscriptions.get(shop_id, ()):
                    subscription.add_kinds([kind])
