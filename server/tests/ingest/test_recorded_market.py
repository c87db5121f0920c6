"""Ingests recorded coins with real irregularities."""

import csv
import gzip
from datetime import UTC, datetime
from decimal import Decimal

from tests.support.feed import (
    list_stored_candles,
    serve_exchange,
    start_ingestion,
    wait_for_history,
)
from wickline.market.coins import list_ranked_coins


def link_recorded_coins(source_directory, data_directory, bases):
    (data_directory / "candles").mkdir(parents=True)
    for name in ["fear_greed.csv", *(f"candles/{base}USDT-30m.csv.gz" for base in bases)]:
        (data_directory / name).symlink_to(source_directory / name)


def read_recorded_candles(data_directory, symbol):
    with gzip.open(data_directory / "candles" / f"{symbol}-30m.csv.gz", "rt") as file:
        _, *rows = csv.reader(file)
    return [(int(open_time), *map(Decimal, values)) for open_time, *values in rows]


def format_day(time):
    return f"{datetime.fromtimestamp(time / 1000, UTC):%Y-%m-%d}"


def test_recorded_coins_are_stored_exactly_and_start_after_their_relisting(
    session, tmp_path, market_data_directory
):
    data_directory = tmp_path / "market-data"
    link_recorded_coins(market_data_directory, data_directory, ["BTC", "LUNA", "PEPE", "USDC"])

    with (
        serve_exchange(tmp_path, data_directory=data_directory, coin_count=None) as stand_in,
        start_ingestion(stand_in.url, feed_history_months=30),
    ):
        wait_for_history()

    coins = list_ranked_coins(session)
    assert {coin.base: format_day(coin.series_start_time) for coin in coins} == {
        "BTC": "2022-01-01",
        "PEPE": "2023-05-05",
        "LUNA": "2022-05-31",
    }
    for coin in coins:
        expected = read_recorded_candles(data_directory, coin.symbol)
        assert list_stored_candles(session, coin.symbol) == expected
