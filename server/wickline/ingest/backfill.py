"""Loads the history before each coin's recent candles, committing a cursor with every page."""

import asyncio
import logging
from collections.abc import Sequence
from functools import partial

from sqlalchemy.orm import Session

from wickline.adapters.exchange import Exchange
from wickline.adapters.exchange_types import ExchangeCandle
from wickline.core.events import publish_after_commit
from wickline.ingest.market_history import store_market_history
from wickline.ingest.paging import CANDLE_MS, fetch_next_page
from wickline.ingest.relisting import find_relisting_time, start_series
from wickline.ingest.scheduling import CoinTasks, run_transaction
from wickline.ingest.tracking import list_loading_coins, lock_coin
from wickline.market.candle_storage import copy_candles, read_open_times
from wickline.market.coins import BTC_SYMBOL
from wickline.market.events import MarketChangedEvent
from wickline.market.models import Coin
from wickline.market.status import get_feed_status

logger = logging.getLogger(__name__)

# Few enough to leave most of the exchange adapter's request slots to the closes.
MAX_CONCURRENT_COINS = 3
# The market history goes ahead without a few coins that keep failing, but not in an outage.
MAX_OMITTED_COINS = 5


class Backfiller:
    def __init__(self, exchange: Exchange, tasks: CoinTasks) -> None:
        self._exchange = exchange
        self._tasks = tasks
        self._coin_slots = asyncio.Semaphore(MAX_CONCURRENT_COINS)

    async def continue_backfill(self) -> None:
        coins = await run_transaction(list_loading_coins)
        for coin in coins:
            if self._tasks.is_available(coin.symbol):
                self._tasks.start_task(coin.symbol, partial(self._backfill_coin, coin))
        if len(coins) <= MAX_OMITTED_COINS and all(self._can_omit(coin) for coin in coins):
            await run_transaction(store_market_history)

    def _can_omit(self, coin: Coin) -> bool:
        return coin.symbol != BTC_SYMBOL and self._tasks.has_persistent_failure(coin.symbol)

    async def _backfill_coin(self, coin: Coin) -> bool:
        if coin.last_close_time is None:
            return False
        async with self._coin_slots:
            cursor_time = coin.backfill_cursor_time
            while cursor_time < coin.series_start_time:
                page = await fetch_next_page(
                    self._exchange, coin.symbol, cursor_time, coin.last_close_time
                )
                if not page:
                    return False
                await run_transaction(store_history_page, coin.symbol, page)
                cursor_time = page[-1].open_time + CANDLE_MS
            await run_transaction(complete_backfill, coin.symbol)
        return True


def store_history_page(session: Session, symbol: str, page: Sequence[ExchangeCandle]) -> None:
    """Store the part of `page` between the coin's cursor and its recent candles."""
    coin = lock_coin(session, symbol)
    if coin.history_ready:
        return
    start_time, end_time = coin.backfill_cursor_time, coin.series_start_time
    copy_candles(session, symbol, (row for row in page if start_time <= row.open_time < end_time))
    coin.backfill_cursor_time = max(start_time, min(end_time, page[-1].open_time + CANDLE_MS))


def complete_backfill(session: Session, symbol: str) -> None:
    """Start the coin's series at its first candle, or after its latest relisting."""
    coin = lock_coin(session, symbol)
    if coin.history_ready:
        return
    open_times = read_open_times(session, symbol)
    start_series(
        session, coin, find_relisting_time(session, symbol, open_times) or int(open_times[0])
    )
    coin.history_ready = True

    status = get_feed_status(session)
    logger.info(
        "Backfilled %s with %d candles: %d of %d coins ready, %.0f%% loaded",
        symbol,
        len(open_times),
        status.ready_coin_count,
        status.coin_count,
        100 * status.backfill_progress,
    )
    if status.history_ready:
        publish_after_commit(session, MarketChangedEvent(type="marketChanged"), user_id=None)
