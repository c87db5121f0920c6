"""Stores the market state of each 4h close, when all coins have closed or 30 s after the first."""

import time
from collections.abc import Callable

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from wickline.core.events import publish_after_commit
from wickline.core.queue import Queue, enqueue_after_commit
from wickline.engine.filters import MARKET_STATE_TIMEFRAME
from wickline.ingest.feed_state import get_feed_state
from wickline.market.coins import BTC_SYMBOL
from wickline.market.events import MarketChangedEvent
from wickline.market.market_state import compute_market_state, get_latest_market_state
from wickline.market.models import Coin

STATE_INTERVAL_MS = MARKET_STATE_TIMEFRAME.duration_ms
MISSING_COINS_TIMEOUT_SECONDS = 30

SELECT_CLOSE_TIME_RANGE = select(
    func.min(Coin.last_close_time), func.max(Coin.last_close_time)
).where(Coin.history_ready, or_(Coin.rank.is_not(None), Coin.symbol == BTC_SYMBOL))


class MarketStateRecorder:
    def __init__(self, get_seconds: Callable[[], float] = time.monotonic) -> None:
        self._get_seconds = get_seconds
        self._deadlines: dict[int, float] = {}

    def store_due_states(self, session: Session) -> None:
        latest_state = get_latest_market_state(session)
        if latest_state is None:
            return
        oldest_close_time, newest_close_time = session.execute(SELECT_CLOSE_TIME_RANGE).one()
        pending_times = range(
            latest_state.time + STATE_INTERVAL_MS, (newest_close_time or 0) + 1, STATE_INTERVAL_MS
        )
        now = self._get_seconds()
        self._deadlines = {
            close_time: self._deadlines.get(close_time, now + MISSING_COINS_TIMEOUT_SECONDS)
            for close_time in pending_times
        }
        due_times = [
            close_time
            for close_time, deadline in self._deadlines.items()
            if close_time <= (oldest_close_time or 0) or deadline <= now
        ]
        if not due_times:
            return

        session.add_all(
            [compute_market_state(session, due, ready_coins_only=True) for due in due_times]
        )
        if len(due_times) == len(pending_times):
            get_feed_state(session).history_ready = True
        enqueue_after_commit(session, "live.enqueue_due_coins", queue=Queue.LIVE)
        publish_after_commit(session, MarketChangedEvent(type="marketChanged"), user_id=None)
