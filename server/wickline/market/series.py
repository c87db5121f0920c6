"""Loads a coin's whole 30m series as arrays, through a per-process cache."""

import threading
from copy import deepcopy
from typing import NamedTuple
from uuid import UUID

import numpy as np
from cachetools import LRUCache
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from wickline.core.database import create_session
from wickline.engine.candles import Candles, concatenate_candles
from wickline.engine.packing import PackedCandles, pack_candles, unpack_candles
from wickline.engine.timeframes import BASE_TIMEFRAME
from wickline.market.coins import get_coin
from wickline.market.models import Coin

# Enough for every ingested coin. A series of 30 months takes about 1.2 MB.
MAX_CACHED_SERIES = 128

# Each column arrives as one string of big-endian values, so no Python object is built per candle.
# The rows are sorted on arrival: PostgreSQL would sort a whole series on disk.
SELECT_PACKED_COLUMNS = text(
    """
    SELECT
        string_agg(int8send(open_time), ''),
        string_agg(float8send(open), ''),
        string_agg(float8send(high), ''),
        string_agg(float8send(low), ''),
        string_agg(float8send(close), ''),
        string_agg(float8send(volume), '')
    FROM candles
    WHERE symbol = :symbol AND open_time >= :start_time AND open_time < :end_time
    """
)


class CachedSeries(NamedTuple):
    """Kept in two parts, because reallocating every series at each close fragments the heap."""

    initial: PackedCandles
    appended: Candles


_cached_series: LRUCache[UUID, CachedSeries] = LRUCache(MAX_CACHED_SERIES)
_cache_lock = threading.Lock()


def load_series(session: Session, symbol: str) -> Candles:
    """Return the coin's 30m candles from the start of its series. Callers must not modify them."""
    coin = get_coin(session, symbol)
    end_time = coin.last_close_time or 0
    with _cache_lock:
        cached = _cached_series.get(coin.series_id)

    if cached and cached.initial.open_indexes.size:
        packed, appended = cached
        initial = unpack_candles(packed)
        cached_end_time = (appended or initial).last_close_time
        if cached_end_time < end_time:
            new_candles = read_candles(session, symbol, cached_end_time, end_time)
            appended = concatenate_candles(appended, new_candles)
    else:
        initial = read_candles(session, symbol, coin.series_start_time, end_time)
        # A slice of `initial` would keep its arrays in memory.
        packed, appended = pack_candles(initial), deepcopy(initial[:0])
    with _cache_lock:
        _cached_series[coin.series_id] = CachedSeries(packed, appended)

    candles = concatenate_candles(initial, appended) if appended else initial
    # Another thread may have cached candles that are newer than this session's view of the coin.
    return candles[candles.find_range(0, end_time)]


def warm_series_cache() -> None:
    """Load the series of every ranked coin whose history is ready, one transaction per coin.

    A close or a comparison loads by ascending rank, so the descending order here shares the work
    with one that is running and does not repeat it.
    """
    with create_session() as session:
        symbols = session.scalars(
            select(Coin.symbol)
            .where(Coin.rank.is_not(None), Coin.history_ready)
            .order_by(Coin.rank.desc())
        ).all()
    for symbol in symbols:
        with create_session() as session:
            load_series(session, symbol)


def discard_cached_series(series_id: UUID) -> None:
    with _cache_lock:
        _cached_series.pop(series_id, None)


def read_candles(session: Session, symbol: str, start_time: int, end_time: int) -> Candles:
    """Return the stored 30m candles that open in [`start_time`, `end_time`), without caching."""
    parameters = {"symbol": symbol, "start_time": start_time, "end_time": end_time}
    packed_times, *packed_values = session.execute(SELECT_PACKED_COLUMNS, parameters).one()
    open_time = np.frombuffer(packed_times or b"", ">i8").astype(np.int64)
    order = np.argsort(open_time, kind="stable")
    return Candles(
        BASE_TIMEFRAME,
        open_time[order],
        *(
            np.frombuffer(column or b"", ">f8")[order].astype(np.float64)
            for column in packed_values
        ),
    )
