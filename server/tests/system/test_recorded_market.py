"""The real exchange adapter ingests recorded candles, and the API gives the reference results."""

import csv
import gzip
import json
from contextlib import closing
from decimal import Decimal

import pytest

from dev.stack import start_temporary_stack
from tests.support.jobs import post_strategy, submit_backtest, wait_for_job

SYMBOLS = ["BTCUSDT", "ETHUSDT", "SOLUSDT", "SHIBUSDT", "PEPEUSDT", "LUNAUSDT"]
REFERENCE_BACKTEST_COUNT = 13
PERCENT_METRICS = ["winRate", "ciLow", "ciHigh", "avgPct", "totalPct", "maxDrawdownPct"]
CANDLE_FIELDS = ["open", "high", "low", "close", "volume"]
PAGE_SIZE = 1000
RELATIVE_TOLERANCE = 1e-6
PERCENT_TOLERANCE = 1e-4


@pytest.fixture(scope="module")
def client(market_data_directory, tmp_path_factory):
    """A Platinum user on a stack that has ingested the coins with reference results."""
    directory = tmp_path_factory.mktemp("market-data")
    (directory / "candles").mkdir()
    for name in ["fear_greed.csv", *(f"candles/{symbol}-30m.csv.gz" for symbol in SYMBOLS)]:
        (directory / name).symlink_to(market_data_directory / name)

    process_names = ["stand-ins", "api", "ingest", "jobs"]
    with start_temporary_stack(process_names, {"DEV_MARKET_DATA_DIR": str(directory)}) as stack:
        stack.wait_for_history()
        with closing(stack.create_client("platinum")) as user_client:
            yield user_client


@pytest.fixture(scope="module")
def reference_backtests(market_data_directory):
    references = json.loads((market_data_directory / "expected/backtests.json").read_text())
    assert len(references) == REFERENCE_BACKTEST_COUNT
    return references


def fetch_candles(client, symbol, timeframe, **parameters):
    response = client.get("/candles", params={"symbol": symbol, "tf": timeframe, **parameters})
    return response.raise_for_status().json()


def fetch_all_candles(client, symbol, timeframe):
    candles = page = fetch_candles(client, symbol, timeframe, limit=PAGE_SIZE)
    while len(page) == PAGE_SIZE:
        page = fetch_candles(client, symbol, timeframe, limit=PAGE_SIZE, before=page[0]["openTime"])
        candles = page + candles
    return candles


def assert_trade_matches(trade, expected_trade):
    for field, expected in expected_trade.items():
        if field.endswith("Price"):
            assert float(trade[field]) == pytest.approx(expected, rel=RELATIVE_TOLERANCE, abs=0)
        elif field == "pct":
            assert trade[field] == pytest.approx(expected, abs=PERCENT_TOLERANCE)
        else:
            assert trade[field] == expected


@pytest.mark.parametrize("index", range(REFERENCE_BACKTEST_COUNT))
def test_backtest_gives_the_reference_result(client, reference_backtests, index):
    reference = reference_backtests[index]
    expected = reference["expected"]
    strategy_id = post_strategy(client, reference["strategy"])

    run = wait_for_job(client, submit_backtest(client, strategy_id, reference["months"]))

    assert run["trades"] == expected["trades"], run["strategyName"]
    for field in PERCENT_METRICS:
        assert run[field] == pytest.approx(expected[field], abs=PERCENT_TOLERANCE), field
    for trade, expected_trade in zip(run["tradesList"], expected["lastTrades"], strict=True):
        assert_trade_matches(trade, expected_trade)
    assert (run["openTrade"] is None) == (expected["openTrade"] is None)
    assert_trade_matches(run["openTrade"], expected["openTrade"] or {})


@pytest.mark.parametrize("symbol", SYMBOLS)
def test_indicators_equal_the_reference_values(client, market_data_directory, symbol):
    with (market_data_directory / "expected/indicators.csv").open() as file:
        rows = [row for row in csv.DictReader(file) if row.pop("symbol") == symbol]

    assert rows
    for row in rows:
        timeframe, open_time = row.pop("timeframe"), int(row.pop("open_time"))
        [candle] = fetch_candles(client, symbol, timeframe, limit=1, before=open_time + 1)
        values = {name: float(candle[name]) for name in row}
        expected = {name: float(value) for name, value in row.items()}
        assert candle["openTime"] == open_time
        assert values == pytest.approx(expected, rel=RELATIVE_TOLERANCE, abs=0), timeframe


@pytest.mark.parametrize("timeframe", ["1h", "4h"])
@pytest.mark.parametrize("symbol", ["BTCUSDT", "ETHUSDT"])
def test_resampled_candles_equal_the_exchanges_own(
    client, market_data_directory, symbol, timeframe
):
    path = market_data_directory / f"exchange-candles/{symbol}-{timeframe}.csv.gz"
    with gzip.open(path, "rt") as file:
        expected = [
            (int(row["open_time"]), *(Decimal(row[field]) for field in CANDLE_FIELDS))
            for row in csv.DictReader(file)
        ]

    candles = [
        (candle["openTime"], *(Decimal(candle[field]) for field in CANDLE_FIELDS))
        for candle in fetch_all_candles(client, symbol, timeframe)
    ]

    assert candles == expected
