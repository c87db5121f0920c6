"""Builders of stored market data. Each one commits."""

import numpy as np
from sqlalchemy import func, select

from wickline.adapters.exchange_types import ExchangeCandle
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.candles import Candles
from wickline.engine.labels import Trend
from wickline.engine.timeframes import BASE_TIMEFRAME
from wickline.market.candle_storage import copy_candles
from wickline.market.clock import get_market_time, get_wall_time_ms
from wickline.market.models import FEED_STATE_ID, Coin, FeedState, MarketState, SentimentReading
from wickline.market.snapshots import replace_snapshots, store_snapshots
from wickline.schema import QUOTE_CURRENCY

CANDLE_MS = BASE_TIMEFRAME.duration_ms
# 2024-04-16T00:00Z, a close on every timeframe.
DEFAULT_END_TIME = 1_713_225_600_000
DEFAULT_VOLUME = 1000
CLOSE_DELAY_MS = 1000
NEXT_RANK = object()


def generate_rows(count, seed=0, start_price=100.0):
    """Return (open, high, low, close, volume) rows of a seeded random walk."""
    random = np.random.default_rng(seed)
    prices = start_price * np.exp(np.cumsum([0, *random.normal(0, 0.005, count)]))
    opens, closes = prices[:-1], prices[1:]
    highs = np.maximum(opens, closes) * (1 + random.uniform(0, 0.003, count))
    lows = np.minimum(opens, closes) * (1 - random.uniform(0, 0.003, count))
    volumes = random.uniform(500, 1500, count)
    rows = np.column_stack((opens, highs, lows, closes, volumes)).tolist()
    return [tuple(float(f"{value:.7g}") for value in row) for row in rows]


def build_candle(open_time, row):
    """`row` is a price, for a flat candle, or (open, high, low, close[, volume])."""
    values = list(row) if isinstance(row, tuple | list) else [row] * 4
    if len(values) == 4:
        values.append(DEFAULT_VOLUME)
    open_price, high, low, close, _ = values
    assert low <= min(open_price, close) <= max(open_price, close) <= high, f"Impossible row {row}"
    return ExchangeCandle(open_time, *map(convert_to_decimal, values))


def build_candles(rows, start_time):
    """Return one candle per row from `start_time`; a None row is a missing candle."""
    return [
        build_candle(start_time + index * CANDLE_MS, row)
        for index, row in enumerate(rows)
        if row is not None
    ]


def create_coin(
    session,
    symbol="ETHUSDT",
    candles=None,
    *,
    candle_count=300,
    seed=0,
    end_time=DEFAULT_END_TIME,
    rank=NEXT_RANK,
    history_ready=True,
    active=True,
):
    """Store a coin with its 30m candles and snapshots, and set market time just after its close.

    `candles` is an engine `Candles`, or rows for `build_candles` that end at `end_time`. By default
    it is a random walk of `candle_count` candles.
    """
    if isinstance(candles, Candles):
        rows = zip(*(column.tolist() for column in candles.columns), strict=True)
        stored = [build_candle(open_time, row) for open_time, *row in rows]
    else:
        rows = generate_rows(candle_count, seed) if candles is None else candles
        stored = build_candles(rows, end_time - len(rows) * CANDLE_MS)
    if rank is NEXT_RANK:
        rank = (session.scalar(select(func.max(Coin.rank))) or 0) + 1 if active else None

    start_time, last_close_time = stored[0].open_time, stored[-1].open_time + CANDLE_MS
    # A coin that is not ready has half of its history.
    backfill_start_time = 2 * start_time - last_close_time
    coin = Coin(
        symbol=symbol,
        base=symbol.removesuffix(QUOTE_CURRENCY),
        rank=rank,
        active=active,
        last_price=stored[-1].close,
        change_24h_pct=float(100 * (stored[-1].close / stored[-48:][0].open - 1)),
        last_close_time=last_close_time,
        series_start_time=start_time,
        backfill_start_time=backfill_start_time,
        backfill_cursor_time=backfill_start_time,
        history_ready=history_ready,
    )
    session.add(coin)
    session.flush()
    copy_candles(session, symbol, stored)
    replace_snapshots(session, symbol, received_time=last_close_time + CLOSE_DELAY_MS)
    set_market_time(session, last_close_time + CLOSE_DELAY_MS)
    return coin


def close_candle(session, symbol, row):
    """Store the coin's next candle on time, with its snapshots. See `build_candle` for `row`."""
    return close_candles(session, symbol, [row])


def close_candles(session, symbol, rows):
    """Store `rows` as one batch that arrives after the last of them, and return that close time.

    Market time moves forward to that close. To make the batch late, call `set_market_time` first.
    """
    coin = session.get(Coin, symbol, populate_existing=True)
    previous_close_time = coin.last_close_time
    candles = build_candles(rows, previous_close_time)
    copy_candles(session, symbol, candles)
    coin.last_close_time = candles[-1].open_time + CANDLE_MS
    coin.last_price = candles[-1].close
    market_time = max(get_market_time(session), coin.last_close_time + CLOSE_DELAY_MS)
    store_snapshots(
        session, symbol, previous_close_time=previous_close_time, received_time=market_time
    )
    set_market_time(session, market_time)
    return coin.last_close_time


def set_feed_state(session, **values):
    """Change the feed's row, which starts as a real feed with its history ready."""
    feed = session.get(FeedState, FEED_STATE_ID) or FeedState(
        feed_id="test", is_sample=False, history_ready=True, sentiment_credit="Test index"
    )
    for name, value in values.items():
        setattr(feed, name, value)
    session.add(feed)
    session.commit()
    return feed


def set_market_time(session, market_time):
    set_feed_state(session, clock_offset_ms=market_time - get_wall_time_ms())


def create_market_state(
    session,
    time=DEFAULT_END_TIME,
    *,
    btc_trend=Trend.UP,
    breadth_up_pct=60.0,
    breadth_down_pct=20.0,
):
    state = MarketState(
        time=time,
        btc_trend=btc_trend,
        breadth_up_pct=breadth_up_pct,
        breadth_down_pct=breadth_down_pct,
    )
    session.add(state)
    session.commit()
    return state


def create_sentiment_reading(session, value=30, time=DEFAULT_END_TIME - 48 * CANDLE_MS):
    reading = SentimentReading(time=time, value=value)
    session.add(reading)
    session.commit()
    return reading
