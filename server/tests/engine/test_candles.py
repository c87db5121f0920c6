from datetime import datetime

import pytest

from tests.factories.engine import START_MS, create_candles, generate_candles, remove_candles
from wickline.engine.candles import resample_candles
from wickline.engine.timeframes import HOUR_MS, Timeframe, subtract_months

ROWS = [(10, 14, 9, 11), (11, 13, 7, 12)]


def resample_to_hour(volumes):
    candles = create_candles(ROWS, Timeframe.THIRTY_MINUTES, volumes=volumes)
    return tuple(column.item() for column in resample_candles(candles, Timeframe.ONE_HOUR).columns)


def parse_time(text):
    return int(datetime.fromisoformat(f"{text}Z").timestamp() * 1000)


def test_resampling_merges_prices_and_sums_volume():
    assert resample_to_hour([2, 3]) == (START_MS, 10, 14, 7, 12, 5)


@pytest.mark.parametrize(("volumes", "expected_row"), [([2, 0], ROWS[0]), ([0, 2], ROWS[1])])
def test_resampling_ignores_the_prices_of_an_input_without_volume(volumes, expected_row):
    assert resample_to_hour(volumes) == (START_MS, *expected_row, 2)


def test_resampling_uses_every_input_when_none_has_volume():
    assert resample_to_hour([0, 0]) == (START_MS, 10, 14, 7, 12, 0)


def test_an_unfinished_candle_is_left_out():
    assert len(resample_candles(generate_candles(1, 15), Timeframe.FOUR_HOURS)) == 1


def test_a_candle_with_one_input_closes_at_its_nominal_time():
    candles = remove_candles(generate_candles(1, 9), slice(1, 8))

    resampled = resample_candles(candles, Timeframe.FOUR_HOURS)

    assert resampled.close.tolist() == [candles.close[0]]
    assert resampled.last_close_time == START_MS + 4 * HOUR_MS


def test_4h_candles_stay_aligned_across_six_missing_hours():
    candles = remove_candles(generate_candles(1, 32), slice(6, 18))

    open_time = resample_candles(candles, Timeframe.FOUR_HOURS).open_time

    assert ((open_time - START_MS) / HOUR_MS).tolist() == [0, 8, 12]


@pytest.mark.parametrize(
    ("time", "months", "expected"),
    [
        ("2024-04-16T00:00", 24, "2022-04-16T00:00"),
        ("2024-01-15T10:30", 3, "2023-10-15T10:30"),
        ("2024-05-31T04:00", 3, "2024-02-29T04:00"),
    ],
)
def test_months_are_calendar_months(time, months, expected):
    assert subtract_months(parse_time(time), months) == parse_time(expected)
