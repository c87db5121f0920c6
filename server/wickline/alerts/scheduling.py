"""Prompts a channel's worker to read the delivery rows. The sweep makes up for a lost prompt."""

from contextlib import suppress

from redis import RedisError

from wickline.alerts.models import AlertChannel
from wickline.core.queue import Queue, enqueue_task
from wickline.core.redis import build_redis_key, get_redis

DELIVER_TASK = "alerts.deliver_due_alerts"
CHANNEL_QUEUES = {AlertChannel.PUSH: Queue.PUSH, AlertChannel.CHAT: Queue.CHAT}

DEBOUNCE_SECONDS = 0.1
# Bounds how long a lost task keeps others from being scheduled.
SCHEDULED_FLAG_SECONDS = 2


def build_flag_key(channel: AlertChannel) -> str:
    return build_redis_key("delivery-scheduled", channel)


def enqueue_delivery(channel: AlertChannel, delay_seconds: float | None = None) -> None:
    queue = CHANNEL_QUEUES[channel]
    enqueue_task(DELIVER_TASK, channel.value, queue=queue, delay_seconds=delay_seconds)


def schedule_delivery(channel: AlertChannel) -> None:
    """Debounce `enqueue_delivery`, so that the alerts of several coins form one batch."""
    with suppress(RedisError):
        if get_redis().set(build_flag_key(channel), 1, nx=True, ex=SCHEDULED_FLAG_SECONDS):
            enqueue_delivery(channel, DEBOUNCE_SECONDS)


def clear_scheduled_flag(channel: AlertChannel) -> None:
    """Call this before reading the rows, so that any later alert schedules another task."""
    with suppress(RedisError):
        get_redis().delete(build_flag_key(channel))
