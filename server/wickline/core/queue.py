"""The Celery application. PostgreSQL is the record: a task takes ids and is idempotent."""

import logging
from enum import StrEnum
from functools import partial
from typing import Any

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from wickline.core.database import run_after_commit
from wickline.core.redis import SOCKET_TIMEOUT_SECONDS, build_redis_key
from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

# With Redis, 0 is the highest priority and is also what a message without a priority gets.
HIGH_PRIORITY = 0
NORMAL_PRIORITY = 6


class Queue(StrEnum):
    """Each queue has its own worker, so that work on one never delays another."""

    JOBS = "jobs"
    LIVE = "live"
    PUSH = "push"
    CHAT = "chat"
    MAINTENANCE = "maintenance"


def build_celery_configuration() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url.get_secret_value(),
        "broker_transport_options": {
            "global_keyprefix": build_redis_key("celery", ""),
            "socket_timeout": SOCKET_TIMEOUT_SECONDS,
            "socket_connect_timeout": SOCKET_TIMEOUT_SECONDS,
            "max_retries": 1,
        },
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_default_queue": Queue.MAINTENANCE.value,
        "task_ignore_result": True,
        "task_acks_late": True,
        "worker_prefetch_multiplier": 1,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("wickline")
celery_app.add_defaults(build_celery_configuration)


def enqueue_task(
    name: str,
    *arguments: object,
    queue: Queue,
    priority: int = NORMAL_PRIORITY,
    delay_seconds: float | None = None,
) -> None:
    """Send a task with JSON `arguments`. A periodic task requeues it if the broker is down."""
    try:
        celery_app.send_task(
            name,
            arguments,
            queue=queue.value,
            priority=priority,
            countdown=delay_seconds,
            ignore_result=True,
        )
    except OperationalError as error:
        logger.warning("Could not enqueue task %s: %s", name, error)


def enqueue_after_commit(
    session: Session, name: str, *arguments: object, queue: Queue, priority: int = NORMAL_PRIORITY
) -> None:
    run_after_commit(
        session, partial(enqueue_task, name, *arguments, queue=queue, priority=priority)
    )


def schedule_task(name: str, *, interval_seconds: float) -> None:
    """Run the task `name` periodically on the maintenance queue, dropping runs that are overdue."""
    celery_app.add_periodic_task(
        interval_seconds, celery_app.signature(name), name=name, expires=interval_seconds
    )
