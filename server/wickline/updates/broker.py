"""One Redis subscription per process, fanned out to that process's WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from wickline.core.events import build_event_channel
from wickline.core.redis import SOCKET_TIMEOUT_SECONDS, build_redis_key
from wickline.core.settings import get_settings
from wickline.updates.schemas import ServerEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15
MAX_PENDING_EVENT_COUNT = 100


class Delivery(NamedTuple):
    """An event with its JSON, which is serialized once for all connections."""

    event: object
    text: str


@dataclass(eq=False)
class Subscription:
    """The events of one connection. `None` in the queue means that later events were lost."""

    queue: asyncio.Queue[Delivery | None] = field(default_factory=asyncio.Queue)
    is_interrupted: bool = False

    def enqueue_delivery(self, delivery: Delivery) -> None:
        if self.queue.qsize() >= MAX_PENDING_EVENT_COUNT:
            self.interrupt()
        if not self.is_interrupted:
            self.queue.put_nowait(delivery)

    def interrupt(self) -> None:
        if not self.is_interrupted:
            self.is_interrupted = True
            self.queue.put_nowait(None)


class EventBroker:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        """Yield a subscription to the events for `user_id` and those for all users."""
        subscription = Subscription()
        channels = (build_event_channel(None), build_event_channel(user_id))
        for channel in channels:
            self._subscriptions[channel].add(subscription)
        if not self.is_listening.is_set():
            subscription.interrupt()
        try:
            yield subscription
        finally:
            for channel in channels:
                self._subscriptions[channel].remove(subscription)
                if not self._subscriptions[channel]:
                    del self._subscriptions[channel]

    async def run(self) -> None:
        """Forward events until cancelled, and subscribe again whenever Redis disconnects."""
        while True:
            try:
                await self._forward_events()
            except RedisError as error:
                logger.warning("The event subscription failed: %s", error)
            # Events published from now on are lost, a revocation included. Each client must
            # therefore authenticate and fetch its data again.
            self.is_listening.clear()
            for subscription in self._subscriptions.get(build_event_channel(None), ()):
                subscription.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_events(self) -> None:
        redis = Redis.from_url(
            get_settings().redis_url.get_secret_value(),
            decode_responses=True,
            socket_connect_timeout=SOCKET_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=PING_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.psubscribe(build_redis_key("events", "*"))
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    continue
                if message["type"] == "pmessage":
                    self._dispatch_event(message["channel"], message["data"])
                elif self.is_listening.is_set():
                    # A second confirmation means that the client library reconnected by itself.
                    return
                else:
                    self.is_listening.set()

    def _dispatch_event(self, channel: str, text: str) -> None:
        if channel not in self._subscriptions:
            return
        try:
            delivery = Delivery(ServerEvent.model_validate_json(text).root, text)
        except ValidationError as error:
            logger.error("Dropped an event that is not a ServerEvent: %s", error.errors()[0]["msg"])
            return
        for subscription in self._subscriptions[channel]:
            subscription.enqueue_delivery(delivery)
