import numpy as np
import pytest

from tests.factories.engine import (
    create_candles,
    create_flat_candles,
    generate_candles,
    scale_prices,
)
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.indicators import create_indicator_series, smooth_stochastic
from wickline.engine.labels import Label, Trend, compute_labels, compute_trends
from wickline.engine.rules import Indicator, Unit
from wickline.engine.timeframes import Timeframe


def compute_values(candles, indicator):
    return create_indicator_series(candles).get_values(indicator)


@pytest.mark.parametrize("scale", [1, 1e-9])
def test_rsi_of_alternating_gains_and_losses_at_any_price(scale):
    closes = np.cumsum([100] + [2, -1] * 7) * scale

    rsi = compute_values(create_flat_candles(closes), Indicator.RSI)

    assert np.isnan(rsi[:-1]).all()
    assert rsi[-1] == pytest.approx(66.67, abs=0.005)


def test_bollinger_bands_keep_their_width_on_a_cheap_coin():
    candles = create_flat_candles([0.0000100, 0.0000102] * 10)
    bands = [Indicator.BB_LOWER, Indicator.BB_MID, Indicator.BB_UPPER]

    values = [convert_to_decimal(compute_values(candles, band)[-1]) for band in bands]

    assert [format(value, "f") for value in values] == ["0.0000099", "0.0000101", "0.0000103"]


def test_stochastic_lines_are_simple_means_of_three():
    lines = smooth_stochastic(np.array([0.0, 50, 100, 100, 40]))

    assert lines[Indicator.STOCH_K][2:] == pytest.approx([50, 83.33, 80], abs=0.005)
    assert lines[Indicator.STOCH_D][-1] == pytest.approx(71.11, abs=0.005)


def test_ema_is_seeded_with_the_simple_mean():
    ema = compute_values(create_flat_candles(range(1, 21)), Indicator.EMA20)

    assert ema[-1] == pytest.approx(10.5)


def test_ema_200_is_undefined_with_120_candles():
    assert np.isnan(compute_values(generate_candles(1, 120), Indicator.EMA200)).all()


@pytest.mark.parametrize(
    "indicator", [Indicator.RSI, Indicator.STOCH_K, Indicator.STOCH_D, Indicator.ADX]
)
def test_oscillator_is_undefined_without_price_movement(indicator):
    assert np.isnan(compute_values(create_flat_candles([0.1] * 100), indicator)).all()


@pytest.mark.parametrize("indicator", [Indicator.MACD, Indicator.MACD_HIST])
def test_macd_is_exactly_zero_without_price_movement(indicator):
    assert (compute_values(create_flat_candles([0.1] * 100), indicator)[40:] == 0).all()


def test_stochastic_is_defined_again_after_a_flat_stretch():
    closes = generate_candles(1, 200).close
    closes[80:120] = closes[80]

    stochastic = compute_values(create_flat_candles(closes), Indicator.STOCH_K)

    assert np.isnan(stochastic[119])
    assert not np.isnan(stochastic[140:]).any()


def test_vwap_weights_the_typical_price_and_resets_at_utc_midnight():
    rows = [(10, 13, 8, 9)] * 5 + [(20, 23, 18, 19), (30, 33, 28, 29)]
    candles = create_candles(rows, Timeframe.FOUR_HOURS, volumes=[0, 1, 1, 1, 1, 4, 2])

    np.testing.assert_allclose(
        compute_values(candles, Indicator.VWAP), [np.nan, 10, 10, 10, 10, 15, 30]
    )


def test_relative_volume_leaves_the_current_candle_out_of_its_mean():
    candles = create_flat_candles([1] * 21, volumes=[2] * 20 + [6])

    assert compute_values(candles, Indicator.RELATIVE_VOLUME)[-1] == 3


def test_relative_volume_is_undefined_after_20_candles_without_volume():
    candles = create_flat_candles([1] * 24, volumes=[0.1, 0.2, 0.3] + [0] * 20 + [6])

    assert np.isnan(compute_values(candles, Indicator.RELATIVE_VOLUME)[-1])


@pytest.mark.parametrize("indicator", Indicator)
@pytest.mark.parametrize("count", [0, 1, 15, 30, 400])
def test_later_candles_change_no_earlier_value(indicator, count):
    candles = generate_candles(2, 500)

    np.testing.assert_array_equal(
        compute_values(candles[:count], indicator), compute_values(candles, indicator)[:count]
    )


@pytest.mark.parametrize("indicator", Indicator)
@pytest.mark.parametrize("scale", [6e-9, 600])
def test_values_do_not_depend_on_the_price_scale(indicator, scale):
    candles = generate_candles(3, 500)
    unit_scale = scale if indicator.unit in (Unit.PRICE, Unit.MACD) else 1

    scaled_values = compute_values(scale_prices(candles, scale), indicator)

    np.testing.assert_allclose(
        scaled_values / unit_scale, compute_values(candles, indicator), atol=1e-6
    )


@pytest.mark.parametrize(
    ("acceleration", "label", "trend"),
    [(0.01, Label.BULLISH, Trend.UP), (-0.01, Label.BEARISH, Trend.DOWN)],
)
def test_an_accelerating_move_sets_the_label_and_the_trend(acceleration, label, trend):
    closes = 100 + acceleration * np.arange(60) ** 2
    indicators = create_indicator_series(create_flat_candles(closes))

    assert compute_labels(indicators)[-1] is label
    assert compute_trends(indicators)[-1] is trend


def test_a_slowing_rise_is_neutral():
    indicators = create_indicator_series(create_flat_candles(np.sqrt(np.arange(1, 61))))

    assert compute_labels(indicators)[-1] is Label.NEUTRAL


def test_a_candle_has_no_label_during_warm_up():
    labels = compute_labels(create_indicator_series(generate_candles(1, 50)))

    assert labels[48] is None
    assert labels[49] in list(Label)
