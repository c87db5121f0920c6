"""Makes transactions overlap in a fixed order, by watching which of them wait for a lock."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.polling import wait_until
from wickline.core.database import get_engine, open_transaction

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_for_lock_waits(count):
    def count_lock_waits():
        with get_engine().connect() as connection:
            return connection.scalar(COUNT_LOCK_WAITS)

    wait_until(lambda: count_lock_waits() >= count, f"{count} transactions wait for a lock")


def run_blocked_actions(take_locks, *actions):
    """Call `take_locks` in a transaction that commits once every action waits for a lock.

    Each action starts when the one before it waits. Return their results.
    """
    futures = []
    with ThreadPoolExecutor(len(actions)) as executor, open_transaction() as session:
        take_locks(session)
        session.flush()
        for action in actions:
            futures.append(executor.submit(action))
            wait_for_lock_waits(len(futures))
    return [future.result() for future in futures]
