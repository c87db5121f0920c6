"""The Celery application with every feature's tasks, for workers and the scheduler."""

from celery.signals import setup_logging

import wickline.alerts.tasks
import wickline.backtests.tasks
import wickline.comparisons.tasks
import wickline.finder.tasks
import wickline.live.tasks
import wickline.models
import wickline.subscriptions.tasks  # noqa: F401
from wickline.core.logs import configure_logging
from wickline.core.queue import celery_app

__all__ = ["celery_app"]


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()
