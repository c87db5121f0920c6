"""Array types and the numeric conventions that the whole engine shares. NaN means undefined."""

from decimal import Decimal

import numpy as np
from numba import njit
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]

# Two values within this relative distance are equal, in conditions and at price levels.
RELATIVE_TOLERANCE = 1e-9


# Holds the GIL: on the few values of a live window, a thread switch would cost more than the call.
@njit(cache=True)
def is_greater(left: FloatArray, right: FloatArray) -> BoolArray:
    """Return `left > right` beyond the tolerance; false where either value is NaN."""
    return left - right > RELATIVE_TOLERANCE * np.maximum(np.abs(left), np.abs(right))


def shift_forward(values: FloatArray, offset: int = 1) -> FloatArray:
    """Return, at each index, the value `offset` indexes earlier, or NaN if there is none."""
    return np.concatenate((np.full(offset, np.nan), values))[: len(values)]


def convert_to_decimal(value: float) -> Decimal:
    """Return a price or volume as a decimal, without the noise of binary arithmetic."""
    return Decimal(f"{value:.15g}")
