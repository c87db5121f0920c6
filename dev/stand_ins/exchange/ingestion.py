"""Waits until the ingest process has stored everything that the stand-in can serve."""

import asyncio

from dev.stand_ins.exchange.candles import CANDLE_MS, floor_time
from dev.stand_ins.exchange.faults import REQUEST_FAULTS
from dev.stand_ins.exchange.market import SimulatedMarket
from wickline.core.database import create_session
from wickline.engine.filters import MARKET_STATE_TIMEFRAME
from wickline.ingest.tracking import list_overdue_coins
from wickline.market.clock import get_market_time
from wickline.market.market_state import get_latest_market_state

INGESTION_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


async def wait_for_ingestion(market: SimulatedMarket) -> None:
    """Raise `TimeoutError` if the last close is not stored in time."""
    if market.faults.fault.kind in REQUEST_FAULTS and market.faults.fault.symbol is None:
        return
    close_time = floor_time(market.get_time())
    served_symbols = {
        symbol
        for symbol, coin in market.coins.items()
        if not market.faults.affects_symbol(symbol)
        and market.list_candles(
            coin, start_time=close_time - CANDLE_MS, end_time=close_time - 1, limit=1
        )
    }
    async with asyncio.timeout(INGESTION_TIMEOUT_SECONDS):
        while not await asyncio.to_thread(_is_ingested, close_time, served_symbols):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def _is_ingested(close_time: int, served_symbols: set[str]) -> bool:
    with create_session() as session:
        if get_market_time(session) < close_time:
            return False
        if overdue_coins := list_overdue_coins(session, close_time):
            # The market state waits 30 s for a coin that isn't served; this request doesn't.
            return not any(coin.symbol in served_symbols for coin in overdue_coins)
        state = get_latest_market_state(session)
        return state is None or close_time - state.time < MARKET_STATE_TIMEFRAME.duration_ms
