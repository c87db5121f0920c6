"""Stores a coin's newly closed candles with their snapshots, in one transaction."""

import logging
from collections.abc import Sequence

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.adapters.exchange_types import ExchangeCandle
from wickline.core.queue import Queue, enqueue_after_commit
from wickline.engine.simulation import PositionPhase
from wickline.ingest.paging import CANDLE_MS
from wickline.ingest.relisting import find_relisting_time, start_series
from wickline.ingest.tracking import lock_coin
from wickline.market.candle_storage import copy_candles
from wickline.market.clock import get_market_time
from wickline.market.models import Candle, Coin
from wickline.market.snapshots import store_snapshots
from wickline.strategies.activation import pause_strategies
from wickline.strategies.models import PauseReason, Strategy

logger = logging.getLogger(__name__)


def append_candles(
    session: Session, symbol: str, candles: Sequence[ExchangeCandle], *, history_start_time: int
) -> int | None:
    """Store the `candles` after the coin's last close. Return the new close time, if there is one.

    With a coin's first candles, its backfill is set to begin at `history_start_time`.
    """
    coin = lock_coin(session, symbol)
    previous_close_time = coin.last_close_time
    new_candles = [candle for candle in candles if candle.open_time >= (previous_close_time or 0)]
    if not new_candles:
        return None
    if len(new_candles) < len(candles):
        _log_revision(session, symbol, candles[-len(new_candles) - 1])

    copy_candles(session, symbol, new_candles)
    coin.last_close_time = new_candles[-1].open_time + CANDLE_MS
    if previous_close_time is None:
        coin.backfill_start_time = coin.backfill_cursor_time = history_start_time
        start_series(session, coin, new_candles[0].open_time)
    else:
        _extend_series(session, coin, previous_close_time, new_candles)
    return coin.last_close_time


def _extend_series(
    session: Session, coin: Coin, previous_close_time: int, new_candles: Sequence[ExchangeCandle]
) -> None:
    open_times = [previous_close_time - CANDLE_MS, *(candle.open_time for candle in new_candles)]
    # The backfill looks for gaps in the whole history when it completes.
    if coin.history_ready and (
        relisting_time := find_relisting_time(session, coin.symbol, np.array(open_times))
    ):
        _apply_relisting(session, coin, relisting_time)
    else:
        store_snapshots(
            session,
            coin.symbol,
            previous_close_time=previous_close_time,
            received_time=get_market_time(session),
        )
    if coin.history_ready:
        enqueue_after_commit(session, "live.evaluate_coin", coin.symbol, queue=Queue.LIVE)


def _apply_relisting(session: Session, coin: Coin, relisting_time: int) -> None:
    logger.warning("%s was relisted; its series now starts at %d", coin.symbol, relisting_time)
    start_series(session, coin, relisting_time)
    pause_strategies(
        session,
        PauseReason.RELISTED,
        Strategy.symbol == coin.symbol,
        Strategy.position_phase != PositionPhase.FLAT,
    )


def _log_revision(session: Session, symbol: str, candle: ExchangeCandle) -> None:
    stored = session.execute(
        select(Candle.open_time, Candle.open, Candle.high, Candle.low, Candle.close, Candle.volume)
        .where(Candle.symbol == symbol)
        .where(Candle.open_time == candle.open_time)
    ).one_or_none()
    if stored is not None and tuple(stored) != candle:
        logger.warning("The exchange revised a %s candle to %s; keeping %s", symbol, candle, stored)
