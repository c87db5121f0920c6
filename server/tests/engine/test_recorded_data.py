"""The engine against recorded candles and results that were computed independently."""

import csv
import json
from dataclasses import asdict
from datetime import UTC, datetime

import numpy as np
import pytest

from tests.factories.engine import MARKET_DATA_DIRECTORY, load_recorded_candles, read_candle_file
from wickline.engine.backtest import create_window, run_backtest
from wickline.engine.candles import resample_candles
from wickline.engine.filters import MarketStatePoint, SentimentPoint, create_market_history
from wickline.engine.labels import compute_trends
from wickline.engine.rules import Indicator, StrategyRules
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import Timeframe

if MARKET_DATA_DIRECTORY is None:
    pytest.skip("DEV_MARKET_DATA_DIR is not set", allow_module_level=True)

EXPECTED_BACKTESTS = json.loads((MARKET_DATA_DIRECTORY / "expected/backtests.json").read_text())


def read_rows(relative_path):
    return list(csv.DictReader((MARKET_DATA_DIRECTORY / relative_path).read_text().splitlines()))


@pytest.fixture(scope="module")
def market():
    bitcoin = CoinSeries(load_recorded_candles("BTCUSDT")).get_indicators(Timeframe.FOUR_HOURS)
    states = [
        MarketStatePoint(time, trend, None, None)
        for time, trend in zip(bitcoin.close_time, compute_trends(bitcoin), strict=True)
    ]
    readings = [
        SentimentPoint(
            int(datetime.fromisoformat(row["date"]).replace(tzinfo=UTC).timestamp() * 1000),
            float(row["value"]),
        )
        for row in read_rows("fear_greed.csv")
    ]
    return create_market_history(states, readings)


@pytest.mark.parametrize("symbol", ["BTCUSDT", "ETHUSDT"])
@pytest.mark.parametrize("timeframe", [Timeframe.ONE_HOUR, Timeframe.FOUR_HOURS])
def test_resampling_reproduces_the_candles_of_the_exchange(symbol, timeframe):
    path = MARKET_DATA_DIRECTORY / "exchange-candles" / f"{symbol}-{timeframe}.csv.gz"
    expected = read_candle_file(path, timeframe)

    resampled = resample_candles(load_recorded_candles(symbol), timeframe)

    actual = resampled[resampled.find_range(expected.open_time[0], expected.last_close_time)]
    for actual_column, expected_column in zip(actual.columns, expected.columns, strict=True):
        np.testing.assert_allclose(actual_column, expected_column, rtol=1e-12)


def test_indicators_match_the_textbook_values():
    rows = read_rows("expected/indicators.csv")
    series = {row["symbol"]: CoinSeries(load_recorded_candles(row["symbol"])) for row in rows}
    assert rows

    for row in rows:
        timeframe = Timeframe(row["timeframe"])
        coin = series[row["symbol"]]
        index = coin.get_candles(timeframe).open_time.searchsorted(int(row["open_time"]))
        actual = {
            name: coin.get_indicators(timeframe).get_values(name)[index] for name in Indicator
        }
        expected = {name: float(row[name]) for name in Indicator}
        assert actual == pytest.approx(expected, rel=1e-6, abs=0), row


@pytest.mark.parametrize("case", EXPECTED_BACKTESTS, ids=lambda case: case["strategy"]["name"])
def test_backtest_matches_the_expected_result(case, market):
    series = CoinSeries(load_recorded_candles(case["strategy"]["symbol"]))
    window = create_window(series.closed_until_ms, case["months"])
    expected = case["expected"]

    backtest = run_backtest(StrategyRules.model_validate(case["strategy"]), series, window, market)

    metrics = backtest.metrics.model_dump()
    assert metrics == pytest.approx({name: expected[name] for name in metrics}, abs=1e-4)
    assert [asdict(trade) for trade in backtest.simulation.list_trades(20)] == [
        {
            "entry_time": trade["entryTime"],
            "entry_price": pytest.approx(trade["entryPrice"], rel=1e-6, abs=0),
            "exit_time": trade["exitTime"],
            "exit_price": pytest.approx(trade["exitPrice"], rel=1e-6, abs=0),
            "pct": pytest.approx(trade["pct"], abs=1e-4),
            "reason": trade["reason"],
        }
        for trade in expected["lastTrades"]
    ]
    open_trade = backtest.open_trade
    assert expected["openTrade"] == (
        open_trade and {"entryTime": open_trade.entry_time, "entryPrice": open_trade.entry_price}
    )
