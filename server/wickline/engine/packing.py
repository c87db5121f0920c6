"""Candles in about half of their memory, without loss: decimal values as 32-bit fixed point."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from wickline.engine.arrays import FloatArray
from wickline.engine.candles import Candles
from wickline.engine.timeframes import Timeframe

MAX_INT32 = 2**31 - 1
# Keeps the scale finite for a column that is empty or all zeros.
MIN_MAGNITUDE = 1e-8


class PackedColumn(NamedTuple):
    scaled_values: NDArray[np.int32] | FloatArray
    scale: float


class PackedCandles(NamedTuple):
    timeframe: Timeframe
    # The open times as multiples of the timeframe's duration.
    open_indexes: NDArray[np.int32]
    columns: list[PackedColumn]


def pack_candles(candles: Candles) -> PackedCandles:
    open_time, *columns = candles.columns
    open_indexes = (open_time // candles.timeframe.duration_ms).astype(np.int32)
    return PackedCandles(candles.timeframe, open_indexes, list(map(_pack_column, columns)))


def unpack_candles(packed: PackedCandles) -> Candles:
    return Candles(
        packed.timeframe,
        packed.open_indexes.astype(np.int64) * packed.timeframe.duration_ms,
        *(column.scaled_values / column.scale for column in packed.columns),
    )


def _pack_column(values: FloatArray) -> PackedColumn:
    """Return `values` as integers if that reproduces every one exactly, and otherwise unchanged."""
    decimal_count = math.floor(math.log10(MAX_INT32 / values.max(initial=MIN_MAGNITUDE)))
    scale = 10.0**decimal_count
    scaled_values = np.rint(values * scale).astype(np.int32)
    if np.array_equal(scaled_values / scale, values):
        return PackedColumn(scaled_values, scale)
    return PackedColumn(values, 1.0)
