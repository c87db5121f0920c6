import numpy as np
import pytest

from tests.factories.engine import create_flat_candles
from wickline.engine.packing import pack_candles, unpack_candles


@pytest.mark.parametrize(
    "closes",
    [
        pytest.param([], id="no candles"),
        pytest.param([64123.45, 0.1], id="cents"),
        pytest.param([0.00000271, 0.00000269], id="tiny prices"),
        pytest.param([119.55, 0.00000001], id="more than 32 bits"),
        pytest.param([1 / 3], id="no decimal"),
    ],
)
def test_unpacking_restores_every_value_exactly(closes):
    candles = create_flat_candles(closes)

    restored = unpack_candles(pack_candles(candles))

    for restored_column, column in zip(restored.columns, candles.columns, strict=True):
        np.testing.assert_array_equal(restored_column, column, strict=True)


def test_decimal_values_take_four_bytes_each():
    packed = pack_candles(create_flat_candles([64123.45, 0.1]))

    assert {column.scaled_values.itemsize for column in packed.columns} == {4}
