import pytest

from tests.factories.market import close_candles, create_coin, generate_rows
from wickline.engine.rules import Indicator
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import Timeframe
from wickline.market.series import load_series
from wickline.market.snapshots import INDICATOR_ATTRIBUTES, list_snapshots


def get_latest_snapshot(session, timeframe=Timeframe.THIRTY_MINUTES):
    return list_snapshots(session, "ETHUSDT", timeframe)[-1]


@pytest.mark.parametrize("timeframe", list(Timeframe))
def test_snapshot_equals_the_value_that_a_later_backtest_computes(session, timeframe):
    rows = generate_rows(1808)
    create_coin(session, candles=rows[:1792])
    close_candles(session, "ETHUSDT", rows[1792:1800])
    snapshot = get_latest_snapshot(session, timeframe)
    close_candles(session, "ETHUSDT", rows[1800:])

    indicators = CoinSeries(load_series(session, "ETHUSDT")).get_indicators(timeframe)

    index = indicators.close_time.tolist().index(snapshot.close_time)
    stored = {key: getattr(snapshot, INDICATOR_ATTRIBUTES[key]) for key in Indicator}
    assert stored == {key: indicators.get_values(key)[index] for key in Indicator}


def test_coin_with_120_candles_has_no_ema_200(session):
    create_coin(session, candle_count=120)

    snapshot = get_latest_snapshot(session)

    assert snapshot.ema50 is not None
    assert snapshot.ema200 is None


def test_bands_of_a_tiny_price_survive_storage(session):
    create_coin(session, candles=[0.0000100, 0.0000102] * 10)

    snapshot = get_latest_snapshot(session)

    bands = (snapshot.bb_lower, snapshot.bb_mid, snapshot.bb_upper)
    assert bands == pytest.approx((0.0000099, 0.0000101, 0.0000103), rel=1e-9, abs=0)
