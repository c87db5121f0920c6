"""Polls the exchange's clock, and fetches each coin's candles as they close."""

import asyncio
from functools import partial

from wickline.adapters.exchange import Exchange
from wickline.adapters.exchange_types import ExchangeCandle
from wickline.core.events import publish_event
from wickline.engine.timeframes import BASE_TIMEFRAME, Timeframe, floor_time, subtract_months
from wickline.ingest.appending import append_candles
from wickline.ingest.feed_state import store_clock_offset
from wickline.ingest.paging import CANDLE_MS, fetch_closed_candles
from wickline.ingest.scheduling import CoinTasks, run_transaction
from wickline.ingest.tracking import list_overdue_coins
from wickline.market.clock import get_wall_time_ms
from wickline.market.events import CandlesClosedEvent
from wickline.market.models import Coin
from wickline.market.series import discard_cached_series

# With the open candle, one full page: enough for every indicator of a label on 4h.
RECENT_CANDLE_COUNT = 999
# Coins that take longer are announced by a later round.
ROUND_TIMEOUT_SECONDS = 8
# Bounds the candles in memory, and leaves the other jobs some of the adapter's request slots.
MAX_CONCURRENT_COINS = 12


class CloseCollector:
    """Brings every tracked coin up to the last close: a first load, a close or a gap repair."""

    def __init__(self, exchange: Exchange, tasks: CoinTasks, history_months: int) -> None:
        self._exchange = exchange
        self._tasks = tasks
        self._history_months = history_months
        self._coin_slots = asyncio.Semaphore(MAX_CONCURRENT_COINS)
        self._close_time = 0
        self._unannounced_closes: dict[Timeframe, int] = {}

    async def collect_closes(self) -> None:
        market_time = await self._exchange.fetch_time()
        await run_transaction(store_clock_offset, market_time - get_wall_time_ms())
        close_time = floor_time(market_time, BASE_TIMEFRAME)
        if close_time != self._close_time:
            self._close_time = close_time
            self._tasks.reset_backoff()

        started_tasks = [
            self._tasks.start_task(coin.symbol, partial(self._update_coin, coin, market_time))
            for coin in await run_transaction(list_overdue_coins, close_time)
            if self._tasks.is_available(coin.symbol)
        ]
        if started_tasks:
            await asyncio.wait(started_tasks, timeout=ROUND_TIMEOUT_SECONDS)
        await self._announce_closes()

    async def _update_coin(self, coin: Coin, market_time: int) -> bool:
        close_time = floor_time(market_time, BASE_TIMEFRAME)
        if coin.last_close_time is None:
            start_time = close_time - RECENT_CANDLE_COUNT * CANDLE_MS
        else:
            # Fetching the last stored candle again shows whether the exchange revised it.
            start_time = coin.last_close_time - CANDLE_MS
        async with self._coin_slots:
            candles = await fetch_closed_candles(
                self._exchange, coin.symbol, start_time, market_time
            )
            if not candles or candles[-1].open_time < (coin.last_close_time or 0):
                return False
            await self._store_candles(coin, candles, market_time)
        return candles[-1].open_time + CANDLE_MS == close_time

    async def _store_candles(
        self, coin: Coin, candles: list[ExchangeCandle], market_time: int
    ) -> None:
        history_start_time = floor_time(
            subtract_months(market_time, self._history_months), Timeframe.FOUR_HOURS
        )
        try:
            close_time = await run_transaction(
                append_candles, coin.symbol, candles, history_start_time=history_start_time
            )
        except BaseException:
            # The cached series may hold candles of the transaction that was rolled back.
            discard_cached_series(coin.series_id)
            raise
        for timeframe in Timeframe:
            if close_time and floor_time(close_time, timeframe) > (coin.last_close_time or 0):
                self._unannounced_closes[timeframe] = close_time

    async def _announce_closes(self) -> None:
        closes, self._unannounced_closes = self._unannounced_closes, {}
        if closes:
            event = CandlesClosedEvent(
                type="candlesClosed",
                close_time=max(closes.values()),
                timeframes=[timeframe for timeframe in Timeframe if timeframe in closes],
            )
            await asyncio.to_thread(publish_event, event, user_id=None)
