"""Computes, stores and reads the indicator snapshots of closed candles."""

import math
from collections.abc import Sequence
from typing import Any

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from wickline.engine.indicators import IndicatorSeries
from wickline.engine.labels import compute_labels
from wickline.engine.rules import Indicator
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import Timeframe, floor_time
from wickline.market.models import Snapshot
from wickline.market.series import load_series

# Per coin and timeframe: enough for a sparkline, and for a cross after a gap of 24 hours.
RETAINED_SNAPSHOT_COUNT = 60

# The `Snapshot` attribute that holds each indicator.
INDICATOR_ATTRIBUTES = {indicator: indicator.name.lower() for indicator in Indicator}


def list_snapshots(
    session: Session, symbol: str, timeframe: Timeframe, *, from_time: int = 0
) -> Sequence[Snapshot]:
    """Return the snapshots of the candles that open at or after `from_time`, oldest first."""
    return session.scalars(
        select(Snapshot)
        .where(Snapshot.symbol == symbol, Snapshot.timeframe == timeframe)
        .where(Snapshot.time >= from_time)
        .order_by(Snapshot.time)
    ).all()


def store_snapshots(
    session: Session, symbol: str, *, previous_close_time: int, received_time: int
) -> None:
    """Store a snapshot of every candle, on any timeframe, that closed after the previous close."""
    series = CoinSeries(load_series(session, symbol))
    rows = []
    for timeframe in Timeframe:
        start_time = floor_time(previous_close_time, timeframe)
        if start_time < floor_time(series.closed_until_ms, timeframe):
            selection = series.get_candles(timeframe).find_range(start_time, series.closed_until_ms)
            rows += _compute_rows(series, timeframe, selection)
    _insert_rows(session, symbol, received_time, rows)


def replace_snapshots(session: Session, symbol: str, *, received_time: int) -> None:
    """Replace the coin's snapshots with the latest ones, after the start of its series changed."""
    session.execute(delete(Snapshot).where(Snapshot.symbol == symbol))
    series = CoinSeries(load_series(session, symbol))
    latest = slice(-RETAINED_SNAPSHOT_COUNT, None)
    rows = [row for timeframe in Timeframe for row in _compute_rows(series, timeframe, latest)]
    _insert_rows(session, symbol, received_time, rows)


def compute_indicator_columns(
    indicators: IndicatorSeries, selection: slice
) -> dict[str, list[Any]]:
    """Return the label and each indicator by `Snapshot` attribute, with None for undefined."""
    columns = {"label": compute_labels(indicators)[selection].tolist()}
    for indicator, attribute in INDICATOR_ATTRIBUTES.items():
        values = indicators.get_values(indicator)[selection].tolist()
        columns[attribute] = [value if math.isfinite(value) else None for value in values]
    return columns


def _compute_rows(
    series: CoinSeries, timeframe: Timeframe, selection: slice
) -> list[dict[str, object]]:
    candles = series.get_candles(timeframe)[selection]
    if not candles:
        return []
    columns = {
        "time": candles.open_time.tolist(),
        "open": candles.open.tolist(),
        "high": candles.high.tolist(),
        "low": candles.low.tolist(),
        **compute_indicator_columns(series.get_indicators(timeframe), selection),
    }
    return [
        dict(zip(columns, values, strict=True), timeframe=timeframe)
        for values in zip(*columns.values(), strict=True)
    ]


def _insert_rows(
    session: Session, symbol: str, received_time: int, rows: list[dict[str, object]]
) -> None:
    if rows:
        session.execute(
            insert(Snapshot).execution_options(render_nulls=True),
            [{**row, "symbol": symbol, "received_time": received_time} for row in rows],
        )
