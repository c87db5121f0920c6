"""Pages through an exchange's candles without mistaking a faulty page for a gap."""

from wickline.adapters.exchange import Exchange
from wickline.adapters.exchange_types import ExchangeCandle
from wickline.engine.timeframes import BASE_TIMEFRAME, floor_time

CANDLE_MS = BASE_TIMEFRAME.duration_ms
# A candle without a successor counts as closed this long after its close time.
CLOSE_GRACE_MS = 15_000


async def fetch_next_page(
    exchange: Exchange, symbol: str, start_time: int, end_time: int
) -> list[ExchangeCandle]:
    """Return the first non-empty page between the two times, or [] if there is none.

    The exchange has thereby confirmed that nothing lies between `start_time` and the page's first
    candle. An empty result confirms nothing.
    """
    page_start_time, page = await _find_page(exchange, symbol, start_time, end_time)
    if page and page_start_time > start_time:
        # The skipped pages may have been empty through a fault that has just ended.
        _, page = await _find_page(exchange, symbol, start_time, end_time)
    return page


async def fetch_closed_candles(
    exchange: Exchange, symbol: str, start_time: int, market_time: int
) -> list[ExchangeCandle]:
    """Return every candle from `start_time` that was final at `market_time`."""
    end_time = floor_time(market_time, BASE_TIMEFRAME)
    candles: list[ExchangeCandle] = []
    while start_time < end_time and (
        page := await fetch_next_page(exchange, symbol, start_time, end_time)
    ):
        candles += page
        start_time = page[-1].open_time + CANDLE_MS
    if candles and market_time < candles[-1].open_time + CANDLE_MS + CLOSE_GRACE_MS:
        candles.pop()
    return [candle for candle in candles if candle.open_time < end_time]


async def _find_page(
    exchange: Exchange, symbol: str, start_time: int, end_time: int
) -> tuple[int, list[ExchangeCandle]]:
    # Some exchanges serve a fixed window of time, which is empty before a listing or in a gap.
    for page_start_time in range(start_time, end_time, exchange.page_size * CANDLE_MS):
        if page := await exchange.fetch_candles(symbol, page_start_time):
            return page_start_time, page
    return end_time, []
