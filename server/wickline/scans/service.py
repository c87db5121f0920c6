"""Finds the ranked coins on which a set of entry rules signals at the last close."""

import threading
from collections import defaultdict
from dataclasses import dataclass

import numpy as np
from cachetools import LRUCache, cached
from sqlalchemy.orm import Session

from wickline.core.errors import ConflictError
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import FilterKind, evaluate_filters
from wickline.engine.rules import ConditionGroup
from wickline.engine.timeframes import Timeframe, floor_time
from wickline.market.clock import get_market_time, is_stale
from wickline.market.coins import list_ranked_coins
from wickline.market.latest_snapshots import list_ranked_snapshots
from wickline.market.market_state import load_market_history
from wickline.market.models import Snapshot
from wickline.market.snapshot_series import restore_indicators
from wickline.market.status import require_market_history
from wickline.market.versions import get_snapshots_version
from wickline.scans.schemas import ScanRequest, ScanResult

# A cross compares a candle with the one before it.
SNAPSHOT_COUNT_PER_COIN = 2


@dataclass(frozen=True)
class ScanInput:
    """The newest snapshots of the ranked coins, shared by all scans until the next close."""

    # By symbol in rank order, for the coins whose history is complete.
    evaluators: dict[str, ConditionEvaluator]
    loading_count: int
    last_close_time: int | None

    def select_evaluators(
        self, timeframe: Timeframe, close_time: int
    ) -> dict[str, ConditionEvaluator]:
        """Return the evaluators of the coins whose newest candle closed at `close_time`."""
        return {
            symbol: evaluator
            for symbol, evaluator in self.evaluators.items()
            if evaluator.get_indicators(timeframe).close_time[-1:].tolist() == [close_time]
        }


@cached(LRUCache(1), key=get_snapshots_version, condition=threading.Condition())
def _load_scan_input(session: Session) -> ScanInput:
    coins = list_ranked_coins(session)
    snapshots: defaultdict[tuple[str, Timeframe], list[Snapshot]] = defaultdict(list)
    for timeframe in Timeframe:
        for row in list_ranked_snapshots(
            session, timeframe, count_per_coin=SNAPSHOT_COUNT_PER_COIN
        ):
            snapshots[row.symbol, timeframe].append(row)

    def create_evaluator(symbol: str) -> ConditionEvaluator:
        series = {
            timeframe: restore_indicators(timeframe, snapshots[symbol, timeframe])
            for timeframe in Timeframe
        }
        return ConditionEvaluator(lambda timeframe: series[timeframe])

    return ScanInput(
        evaluators={
            coin.symbol: create_evaluator(coin.symbol) for coin in coins if coin.history_ready
        },
        loading_count=sum(not coin.history_ready for coin in coins),
        last_close_time=max(filter(None, (coin.last_close_time for coin in coins)), default=None),
    )


def run_scan(session: Session, scan: ScanRequest) -> ScanResult:
    """Return the coins on which a flat live strategy with these rules would signal an entry."""
    scan_input = _load_scan_input(session)
    timeframe = scan.bar_timeframe
    close_time = scan_input.last_close_time and floor_time(scan_input.last_close_time, timeframe)

    evaluators = {}
    failed_filters = []
    if close_time and not is_stale(close_time, timeframe, get_market_time(session)):
        evaluators = scan_input.select_evaluators(timeframe, close_time)
        failed_filters = _list_failed_filters(session, scan, close_time)
    return ScanResult(
        timeframe=timeframe,
        close_time=close_time,
        symbols=[] if failed_filters else _list_matches(evaluators, scan.entry_groups, timeframe),
        scanned_count=len(evaluators),
        loading_count=scan_input.loading_count,
        stale_count=len(scan_input.evaluators) - len(evaluators),
        failed_filters=failed_filters,
    )


def _list_failed_filters(session: Session, scan: ScanRequest, close_time: int) -> list[FilterKind]:
    """Evaluate the market filters once, since they don't depend on the coin."""
    if not scan.filters.is_active:
        return []
    market = load_market_history(session, from_time=close_time)
    if len(market.state_close_time) == 0:
        require_market_history(session)
        raise ConflictError(
            "market_state_pending",
            "The market data for this close is still arriving. Try again in a moment.",
        )
    results = evaluate_filters(scan.filters, scan.direction, market, np.array([close_time]))
    return [kind for kind, passes in results.items() if not passes[0]]


def _list_matches(
    evaluators: dict[str, ConditionEvaluator], groups: list[ConditionGroup], timeframe: Timeframe
) -> list[str]:
    return [
        symbol
        for symbol, evaluator in evaluators.items()
        if evaluator.evaluate_groups(groups, timeframe)[-1]
    ]
