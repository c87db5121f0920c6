from decimal import Decimal

import pytest

from wickline.adapters.exchange_rows import InvalidRowError, parse_candle

OPEN_TIME = 1_704_067_200_000
VALID_FIELDS = {
    "open_time": OPEN_TIME,
    "open": "100",
    "high": "106",
    "low": "94",
    "close": "103",
    "volume": "7",
}


def build_row(**fields):
    return list((VALID_FIELDS | fields).values())


def test_tiny_prices_keep_their_digits():
    row = [OPEN_TIME, "0.00000271", "0.00000274", "0.00000269", "0.00000272", "11367576855588"]

    assert parse_candle(row) == (OPEN_TIME, *map(Decimal, row[1:]))


def test_zero_volume_is_valid():
    assert parse_candle(build_row(volume="0")).volume == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("open_time", OPEN_TIME * 1000, id="time in microseconds"),
        pytest.param("open_time", OPEN_TIME // 1000, id="time in seconds"),
        pytest.param("open_time", OPEN_TIME + 60_000, id="misaligned time"),
        pytest.param("open_time", None, id="missing time"),
        pytest.param("close", "0", id="zero price"),
        pytest.param("low", "-1", id="negative price"),
        pytest.param("open", "abc", id="text"),
        pytest.param("open", "NaN", id="NaN"),
        pytest.param("high", "Infinity", id="infinity"),
        pytest.param("high", "102", id="high below close"),
        pytest.param("low", "101", id="low above open"),
        pytest.param("volume", "-1", id="negative volume"),
        pytest.param("volume", None, id="missing volume"),
    ],
)
def test_invalid_row_is_rejected_with_the_field_name(field, value):
    with pytest.raises(InvalidRowError, match=f"^{field}="):
        parse_candle(build_row(**{field: value}))
