from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

CANDLE_MS = 30 * 60 * 1000
CANDLES_PER_DAY = 48
DAY_MS = CANDLES_PER_DAY * CANDLE_MS

# One row per candle, with the columns of `Candle`.
CandleTable = NDArray[np.float64]


class Candle(NamedTuple):
    open_time: int
    open: float
    high: float
    low: float
    close: float
    volume: float


def floor_time(time: int, interval_ms: int = CANDLE_MS) -> int:
    return time - time % interval_ms


def convert_to_candles(table: CandleTable) -> list[Candle]:
    return [Candle(int(open_time), *values) for open_time, *values in table.tolist()]
