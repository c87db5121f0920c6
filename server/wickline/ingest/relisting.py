"""Detects relistings and redenominations, after which a coin's series starts again."""

import uuid

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wickline.adapters.exchange_types import FeedError
from wickline.engine.arrays import IntArray
from wickline.engine.timeframes import DAY_MS
from wickline.ingest.paging import CANDLE_MS
from wickline.market.clock import get_market_time
from wickline.market.coins import BTC_SYMBOL
from wickline.market.models import Candle, Coin
from wickline.market.series import discard_cached_series
from wickline.market.snapshots import replace_snapshots

RELISTING_GAP_MS = DAY_MS


def find_relisting_time(session: Session, symbol: str, open_times: IntArray) -> int | None:
    """Return the end of the latest gap in `open_times` during which BTC traded for over 24 h."""
    if symbol == BTC_SYMBOL:
        return None
    gap_starts, gap_ends = open_times[:-1] + CANDLE_MS, open_times[1:]
    for index in reversed(np.flatnonzero(gap_ends - gap_starts > RELISTING_GAP_MS)):
        start_time, end_time = int(gap_starts[index]), int(gap_ends[index])
        if _measure_btc_trading_ms(session, start_time, end_time) > RELISTING_GAP_MS:
            return end_time
    return None


def start_series(session: Session, coin: Coin, start_time: int) -> None:
    """Make the coin's series begin at `start_time`, and compute its snapshots from there."""
    discard_cached_series(coin.series_id)
    coin.series_start_time = start_time
    coin.series_id = uuid.uuid4()
    replace_snapshots(session, coin.symbol, received_time=get_market_time(session))


def _measure_btc_trading_ms(session: Session, start_time: int, end_time: int) -> int:
    btc = session.get_one(Coin, BTC_SYMBOL)
    if not btc.history_ready or (btc.last_close_time or 0) < end_time:
        raise FeedError(f"Classifying the gap that ends at {end_time} needs {BTC_SYMBOL} candles")
    candle_count = session.scalars(
        select(func.count())
        .where(Candle.symbol == BTC_SYMBOL, Candle.volume > 0)
        .where(Candle.open_time >= start_time, Candle.open_time < end_time)
    ).one()
    return candle_count * CANDLE_MS
