"""Finds the ranked coins on which a set of entry rules signals at the last close."""

from itertools import compress

import numpy as np
from sqlalchemy.orm import Session

from wickline.core.errors import ConflictError
from wickline.engine.filters import FilterKind, evaluate_filters
from wickline.engine.timeframes import floor_time
from wickline.market.clock import get_market_time, is_stale
from wickline.market.market_state import load_market_history
from wickline.market.status import require_market_history
from wickline.scans.schemas import ScanRequest, ScanResult
from wickline.scans.snapshot_table import SnapshotTable


def run_scan(session: Session, scan: ScanRequest, table: SnapshotTable) -> ScanResult:
    """Return the coins on which a flat live strategy with these rules would signal an entry."""
    timeframe = scan.bar_timeframe
    close_time = table.last_close_time and floor_time(table.last_close_time, timeframe)

    is_scanned = np.zeros(len(table.symbols), np.bool_)
    failed_filters = []
    if close_time and not is_stale(close_time, timeframe, get_market_time(session)):
        is_scanned = table.close_times[timeframe] == close_time
        failed_filters = _list_failed_filters(session, scan, close_time)
    is_match = is_scanned & table.evaluate_groups(scan.entry_groups, timeframe)
    scanned_count = int(is_scanned.sum())
    return ScanResult(
        timeframe=timeframe,
        close_time=close_time,
        symbols=[] if failed_filters else list(compress(table.symbols, is_match)),
        scanned_count=scanned_count,
        loading_count=table.loading_count,
        stale_count=len(table.symbols) - scanned_count,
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
