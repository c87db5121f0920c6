"""Numba compiles a function, or loads it from its cache, at its first call in each process."""

import numpy as np

from wickline.engine.candles import Candles
from wickline.engine.rules import Direction
from wickline.engine.search import MIN_HISTORY_MONTHS, search_strategies
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import BASE_TIMEFRAME, DAY_MS, Timeframe

HISTORY_MS = MIN_HISTORY_MONTHS * 31 * DAY_MS


def compile_engine() -> None:
    """Search a short random walk, which calls every compiled function."""
    open_time = np.arange(0, HISTORY_MS, BASE_TIMEFRAME.duration_ms, dtype=np.int64)
    generator = np.random.default_rng(0)
    prices = np.exp(np.cumsum(generator.normal(0, 0.005, len(open_time) + 1)))
    opens, closes = prices[:-1], prices[1:]
    highs, lows = np.maximum(opens, closes), np.minimum(opens, closes)
    volumes = generator.uniform(1, 2, len(open_time))
    candles = Candles(BASE_TIMEFRAME, open_time, opens, highs, lows, closes, volumes)
    search_strategies(CoinSeries(candles), Direction.LONG, Timeframe.FOUR_HOURS)
