"""Builders of candles: handwritten, seeded and recorded."""

import os
from collections.abc import Sequence
from dataclasses import replace
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np

from wickline.engine.candles import Candles
from wickline.engine.metrics import Metrics
from wickline.engine.timeframes import DAY_MS, Timeframe

# 2022-01-01 00:00 UTC, a boundary of every timeframe.
START_MS = 1_640_995_200_000
TWO_YEAR_CANDLE_COUNT = 35_040
MARKET_DATA_DIRECTORY = (
    Path(os.environ["DEV_MARKET_DATA_DIR"]) if os.environ.get("DEV_MARKET_DATA_DIR") else None
)


def create_candles(
    rows: Sequence[Sequence[float]],
    timeframe: Timeframe = Timeframe.ONE_HOUR,
    start_ms: int = START_MS,
    volumes: Sequence[float] | None = None,
) -> Candles:
    """Return successive candles from (open, high, low, close) rows."""
    opens, highs, lows, closes = np.array(rows, np.float64).reshape(-1, 4).T.copy()
    if np.any(highs < np.maximum(opens, closes)) or np.any(lows > np.minimum(opens, closes)):
        raise ValueError(f"rows holds an impossible candle: {rows}")
    open_time = start_ms + np.arange(len(rows)) * timeframe.duration_ms
    volume = np.ones(len(rows)) if volumes is None else np.array(volumes, np.float64)
    return Candles(timeframe, open_time, opens, highs, lows, closes, volume)


def create_flat_candles(closes: Sequence[float], **options: Any) -> Candles:
    """Return candles whose four prices all equal the close."""
    return create_candles([(close,) * 4 for close in closes], **options)


def remove_candles(candles: Candles, index_range: slice) -> Candles:
    columns = (np.delete(column, index_range) for column in candles.columns)
    return Candles(candles.timeframe, *columns)


def scale_prices(candles: Candles, factor: float) -> Candles:
    open_price, high, low, close = (column * factor for column in candles.columns[1:5])
    return Candles(
        candles.timeframe, candles.open_time, open_price, high, low, close, candles.volume
    )


def generate_candles(
    seed: int, count: int, start_ms: int = START_MS, volatility: float = 0.006
) -> Candles:
    """Return a 30m random walk from 100 with no expected gain, fat tails and opening gaps."""
    generator = np.random.default_rng(seed)
    step_count = 6
    steps = generator.standard_t(5, (count, step_count)) * volatility / np.sqrt(step_count * 5 / 3)
    steps[:, 0] *= 0.2
    paths = 100 * np.cumprod(1 + steps).reshape(count, step_count)
    return Candles(
        timeframe=Timeframe.THIRTY_MINUTES,
        open_time=start_ms + np.arange(count) * Timeframe.THIRTY_MINUTES.duration_ms,
        open=paths[:, 0].copy(),
        high=paths.max(axis=1),
        low=paths.min(axis=1),
        close=paths[:, -1].copy(),
        volume=generator.lognormal(6, 0.6, count),
    )


def read_candle_file(path: Path, timeframe: Timeframe) -> Candles:
    times, *columns = np.loadtxt(path, delimiter=",", skiprows=1, usecols=range(6)).T.copy()
    return Candles(timeframe, times.astype(np.int64), *columns)


@cache
def load_recorded_candles(symbol: str) -> Candles:
    """Return a coin's recorded 30m candles, from after its latest gap of more than a day."""
    if MARKET_DATA_DIRECTORY is None:
        raise RuntimeError("DEV_MARKET_DATA_DIR is not set")
    path = MARKET_DATA_DIRECTORY / "candles" / f"{symbol}-30m.csv.gz"
    candles = read_candle_file(path, Timeframe.THIRTY_MINUTES)
    gap_indexes = np.flatnonzero(candles.open_time[1:] - candles.close_time[:-1] > DAY_MS)
    return candles[gap_indexes[-1] + 1 :] if len(gap_indexes) else candles


def inject_volume_effect(candles: Candles, seed: int, gain_pct: float) -> Candles:
    """Add a volume spike to 2% of the hours, each followed by a rise of `gain_pct` over 6 hours."""
    rise_candle_count = 12
    is_spike = np.zeros(len(candles))
    # The second half of an hour, so that the rise starts after that hour has closed.
    is_spike[1::2] = np.random.default_rng([seed, 1]).random(len(candles) // 2) < 0.02
    rise = np.append(0, np.full(rise_candle_count, np.log1p(gain_pct / 100) / rise_candle_count))
    log_gains = np.convolve(is_spike, rise)[: len(candles)]
    close_factor = np.exp(np.cumsum(log_gains))
    open_factor = close_factor / np.exp(log_gains)
    return replace(
        candles,
        open=candles.open * open_factor,
        high=candles.high * close_factor,
        low=candles.low * open_factor,
        close=candles.close * close_factor,
        volume=candles.volume + is_spike * 10 * candles.volume.mean(),
    )


def create_metrics(trades: int = 40, win_rate: float = 50, total_pct: float = 5) -> Metrics:
    return Metrics(
        trades=trades,
        win_rate=win_rate,
        ci_low=None,
        ci_high=None,
        avg_pct=None,
        total_pct=total_pct,
        max_drawdown_pct=0,
    )
