"""The Celery application with every feature's tasks, for workers and the scheduler."""

import logging
import time
from threading import Thread
from typing import NoReturn

from celery.signals import setup_logging
from sqlalchemy.exc import OperationalError

import wickline.alerts.tasks
import wickline.backtests.tasks
import wickline.comparisons.tasks
import wickline.finder.tasks
import wickline.live.tasks
import wickline.models
import wickline.subscriptions.tasks  # noqa: F401
from wickline.core.logs import configure_logging
from wickline.core.queue import Queue, celery_app
from wickline.engine.warm_up import compile_engine
from wickline.market.series import warm_series_cache

__all__ = ["celery_app", "warm_up_worker"]

logger = logging.getLogger(__name__)

CACHE_REFRESH_INTERVAL_SECONDS = 60


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()


def warm_up_worker(queue: Queue) -> None:
    """Do the loading that would otherwise delay the first tasks of `queue`."""
    if queue is Queue.JOBS:
        Thread(target=refresh_series_cache, name="series-cache", daemon=True).start()
    if queue in (Queue.JOBS, Queue.LIVE):
        compile_engine()


def refresh_series_cache() -> NoReturn:
    """Repeats, because coins complete their backfill or enter the ranking after the start."""
    while True:
        try:
            warm_series_cache()
        except OperationalError as error:
            logger.warning("Could not warm the series cache: %s", error)
        time.sleep(CACHE_REFRESH_INTERVAL_SECONDS)
