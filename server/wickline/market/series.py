"""Loads a coin's whole 30m series as arrays, through a per-process cache."""

import threading
from collections import OrderedDict
from uuid import UUID

import numpy as np
from sqlalchemy import text
from sqlalchemy.orm import Session

from wickline.engine.candles import Candles, concatenate_candles
from wickline.engine.timeframes import BASE_TIMEFRAME
from wickline.market.coins import get_coin

# Enough for every ingested coin. A series of 30 months takes 2.1 MB.
MAX_CACHED_SERIES = 128

# Each column arrives as one string of big-endian values, so no Python object is built per candle.
SELECT_PACKED_COLUMNS = text(
    """
    SELECT
        string_agg(int8send(open_time), ''),
        string_agg(float8send(open), ''),
        string_agg(float8send(high), ''),
        string_agg(float8send(low), ''),
        string_agg(float8send(close), ''),
        string_agg(float8send(volume), '')
    FROM (
        SELECT * FROM candles
        WHERE symbol = :symbol AND open_time >= :start_time AND open_time < :end_time
        ORDER BY open_time
    ) AS ordered_candles
    """
)

_cached_series: OrderedDict[UUID, Candles] = OrderedDict()
_cache_lock = threading.Lock()


def load_series(session: Session, symbol: str) -> Candles:
    """Return the coin's 30m candles from the start of its series. Callers must not modify them."""
    coin = get_coin(session, symbol)
    end_time = coin.last_close_time or 0
    with _cache_lock:
        candles = _cached_series.get(coin.series_id)

    if not candles:
        candles = read_candles(session, symbol, coin.series_start_time, end_time)
    elif candles.last_close_time < end_time:
        new_candles = read_candles(session, symbol, candles.last_close_time, end_time)
        candles = concatenate_candles(candles, new_candles)
    _cache_series(coin.series_id, candles)
    # Another thread may have cached candles that are newer than this session's view of the coin.
    return candles[candles.find_range(0, end_time)]


def discard_cached_series(series_id: UUID) -> None:
    with _cache_lock:
        _cached_series.pop(series_id, None)


def read_candles(session: Session, symbol: str, start_time: int, end_time: int) -> Candles:
    """Return the stored 30m candles that open in [`start_time`, `end_time`), without caching."""
    parameters = {"symbol": symbol, "start_time": start_time, "end_time": end_time}
    open_time, *values = session.execute(SELECT_PACKED_COLUMNS, parameters).one()
    return Candles(
        BASE_TIMEFRAME,
        np.frombuffer(open_time or b"", ">i8").astype(np.int64),
        *(np.frombuffer(column or b"", ">f8").astype(np.float64) for column in values),
    )


def _cache_series(series_id: UUID, candles: Candles) -> None:
    with _cache_lock:
        _cached_series[series_id] = candles
        _cached_series.move_to_end(series_id)
        while len(_cached_series) > MAX_CACHED_SERIES:
            _cached_series.popitem(last=False)
