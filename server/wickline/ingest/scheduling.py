"""Runs the ingest process's jobs, and retries each one independently with backoff."""

import asyncio
import logging
import time
from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Concatenate, NoReturn, ParamSpec, TypeVar

import psycopg
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from wickline.adapters.exchange_types import BlockedRegionError, FeedError
from wickline.core.database import call_in_transaction

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

DATABASE_ERRORS = (OperationalError, psycopg.OperationalError)
MAX_BACKOFF_EXPONENT = 16
PERSISTENT_FAILURE_COUNT = 8


@dataclass(frozen=True)
class Backoff:
    initial_seconds: float
    max_seconds: float

    def compute_delay(self, failure_count: int) -> float:
        exponent = min(failure_count - 1, MAX_BACKOFF_EXPONENT)
        return min(self.max_seconds, self.initial_seconds * 2.0**exponent)


async def run_transaction(
    function: Callable[Concatenate[Session, Parameters], ResultT],
    *arguments: Parameters.args,
    **options: Parameters.kwargs,
) -> ResultT:
    """Call a service `function` in its own transaction, off the event loop."""
    return await asyncio.to_thread(lambda: call_in_transaction(function, *arguments, **options))


def log_failure(job_name: str, error: Exception) -> None:
    if isinstance(error, BlockedRegionError):
        logger.error("Configuration error in %s: %s", job_name, error)
    elif isinstance(error, (FeedError, *DATABASE_ERRORS)):
        logger.warning("Will retry %s: %s", job_name, error)
    else:
        logger.error("Unexpected failure in %s", job_name, exc_info=error)


async def run_periodically(
    job_name: str, run_job: Callable[[], Awaitable[None]], interval_seconds: float, backoff: Backoff
) -> NoReturn:
    failure_count = 0
    while True:
        try:
            await run_job()
        except Exception as error:  # noqa: BLE001 - the job boundary, which logs and retries
            log_failure(job_name, error)
            failure_count += 1
            await asyncio.sleep(backoff.compute_delay(failure_count))
        else:
            failure_count = 0
            await asyncio.sleep(interval_seconds)


class CoinTasks:
    """Runs at most one task per coin, so that a slow or failing coin holds up no other."""

    def __init__(self, job_name: str, task_group: asyncio.TaskGroup, backoff: Backoff) -> None:
        self._failure_counts: Counter[str] = Counter()
        self._job_name = job_name
        self._task_group = task_group
        self._backoff = backoff
        self._running_symbols: set[str] = set()
        self._retry_times: dict[str, float] = {}

    def is_available(self, symbol: str) -> bool:
        is_backing_off = time.monotonic() < self._retry_times.get(symbol, 0)
        return symbol not in self._running_symbols and not is_backing_off

    def has_persistent_failure(self, symbol: str) -> bool:
        """Return whether the coin is idle after `PERSISTENT_FAILURE_COUNT` failures in a row."""
        is_running = symbol in self._running_symbols
        return not is_running and self._failure_counts[symbol] >= PERSISTENT_FAILURE_COUNT

    def start_task(self, symbol: str, run_job: Callable[[], Awaitable[bool]]) -> asyncio.Task[None]:
        """Start `run_job`. The coin backs off if it raises or returns False for incomplete."""
        self._running_symbols.add(symbol)
        return self._task_group.create_task(self._run_task(symbol, run_job))

    def reset_backoff(self) -> None:
        self._failure_counts.clear()
        self._retry_times.clear()

    async def _run_task(self, symbol: str, run_job: Callable[[], Awaitable[bool]]) -> None:
        try:
            is_complete = await run_job()
        except Exception as error:  # noqa: BLE001 - the job boundary, which logs and retries
            log_failure(f"{self._job_name} of {symbol}", error)
            is_complete = False
        finally:
            self._running_symbols.remove(symbol)

        if is_complete:
            del self._failure_counts[symbol]
            return
        self._failure_counts[symbol] += 1
        failure_count = self._failure_counts[symbol]
        self._retry_times[symbol] = time.monotonic() + self._backoff.compute_delay(failure_count)
        if failure_count == PERSISTENT_FAILURE_COUNT:
            logger.warning("Still waiting for %s of %s", self._job_name, symbol)
