"""The newest snapshots of all ranked coins, arranged so that one evaluation covers every coin."""

import threading
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from cachetools import LRUCache, cached
from sqlalchemy.orm import Session

from wickline.engine.arrays import BoolArray, IntArray
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.indicators import IndicatorSeries
from wickline.engine.rules import ConditionGroup
from wickline.engine.timeframes import Timeframe
from wickline.market.coins import list_ranked_coins
from wickline.market.latest_snapshots import list_ranked_snapshots
from wickline.market.models import Snapshot
from wickline.market.snapshot_series import build_indicator_values

# A cross compares a candle with the one before it.
ROWS_PER_COIN = 2
NEWEST_ROWS = slice(ROWS_PER_COIN - 1, None, ROWS_PER_COIN)


@dataclass(frozen=True, eq=False)
class SnapshotTable:
    # In rank order, the coins whose history is complete.
    symbols: list[str]
    # For each of `symbols`, the close time of its newest candle, or 0.
    close_times: dict[Timeframe, IntArray]
    evaluator: ConditionEvaluator
    loading_count: int
    last_close_time: int | None

    def evaluate_groups(self, groups: list[ConditionGroup], timeframe: Timeframe) -> BoolArray:
        """Return, for each of `symbols`, whether `groups` hold on its newest candles."""
        return self.evaluator.evaluate_groups(groups, timeframe)[NEWEST_ROWS]


@cached(LRUCache(1), key=lambda _, version: version, condition=threading.Condition())
def load_snapshot_table(session: Session, version: str | None) -> SnapshotTable:
    """Scans share one table until `version`, the result of `SELECT_SNAPSHOTS_VERSION`, changes."""
    coins = list_ranked_coins(session)
    symbols = [coin.symbol for coin in coins if coin.history_ready]
    close_times, series = {}, {}
    for timeframe in Timeframe:
        rows = _load_rows(session, timeframe, symbols)
        close_times[timeframe] = np.array([row.close_time for row in rows[NEWEST_ROWS]], np.int64)
        series[timeframe] = _build_series(timeframe, rows)
    return SnapshotTable(
        symbols=symbols,
        close_times=close_times,
        evaluator=ConditionEvaluator(series.__getitem__),
        loading_count=len(coins) - len(symbols),
        last_close_time=max(filter(None, (coin.last_close_time for coin in coins)), default=None),
    )


def _load_rows(session: Session, timeframe: Timeframe, symbols: Sequence[str]) -> list[Snapshot]:
    """Return `ROWS_PER_COIN` rows for each of `symbols`, padded with undefined values."""
    empty_row = Snapshot(timeframe=timeframe, time=-timeframe.duration_ms)
    rows_by_symbol = {symbol: [empty_row] * ROWS_PER_COIN for symbol in symbols}
    for row in list_ranked_snapshots(session, timeframe, count_per_coin=ROWS_PER_COIN):
        if row.symbol in rows_by_symbol:
            rows_by_symbol[row.symbol].append(row)
    return [row for rows in rows_by_symbol.values() for row in rows[-ROWS_PER_COIN:]]


def _build_series(timeframe: Timeframe, rows: Sequence[Snapshot]) -> IndicatorSeries:
    values = build_indicator_values(rows)
    # The row index stands for the close time, which aligns the timeframes coin by coin.
    return IndicatorSeries(timeframe, np.arange(len(rows)), lambda _: values)
