"""The adapter against replies recorded from the real exchange."""

import gzip
import json
from contextlib import contextmanager
from decimal import Decimal

import pytest
from fastapi import APIRouter, Response

from dev.stand_ins.exchange.environment import API_PATH
from tests.support.feed import call_exchange
from tests.support.servers import serve_router
from wickline.adapters.exchange_types import Listing
from wickline.ingest.ranking import rank_listings
from wickline.ingest.settings import DEFAULT_EXCLUDED_ASSETS

TICKERS_FILE = "binance_ticker_24hr_2024-03-10.json.gz"
KLINES_FILE = "binance_klines_BTCUSDT_30m_2024-01-01.json"


def read_response(market_data_directory, name):
    content = (market_data_directory / "responses" / name).read_bytes()
    return gzip.decompress(content) if name.endswith(".gz") else content


@contextmanager
def serve_responses(market_data_directory, listings_date):
    names = {
        "exchangeInfo": f"binance_exchangeInfo_{listings_date}.json.gz",
        "ticker/24hr": TICKERS_FILE,
        "klines": KLINES_FILE,
    }
    router = APIRouter()

    @router.get(API_PATH + "/{path:path}")
    def get_response(path: str):
        return Response(read_response(market_data_directory, names[path]))

    with serve_router(router) as url:
        yield url


@pytest.fixture(scope="module")
def replies(market_data_directory):
    async def fetch_replies(exchange):
        return {
            "listings": await exchange.fetch_listings(),
            "tickers": await exchange.fetch_all_tickers(),
            "candles": await exchange.fetch_candles("BTCUSDT", 1_704_067_200_000),
        }

    with serve_responses(market_data_directory, "2024-04-05") as url:
        return call_exchange(url, fetch_replies, exchange_timeout_seconds=60)


@pytest.fixture
def listings(replies):
    return {listing.symbol: listing for listing in replies["listings"]}


def test_only_usdt_pairs_are_listed(listings):
    assert "ETHUSDT" in listings
    assert all(symbol.endswith("USDT") for symbol in listings)


def test_listings_with_permission_sets_are_read(market_data_directory):
    with serve_responses(market_data_directory, "2024-09-08") as url:
        listings = call_exchange(url, lambda exchange: exchange.fetch_listings())

    assert Listing("JUPUSDT", "JUP", is_active=True, is_leveraged=False) in listings


def test_pair_in_break_is_inactive(listings):
    assert not listings["BUSDUSDT"].is_active


def test_leveraged_tokens_are_told_from_names_that_end_in_up(listings):
    assert listings["BTCUPUSDT"].is_leveraged
    assert not listings["JUPUSDT"].is_leveraged


def test_ranking_holds_100_coins_without_stablecoins(replies):
    ranking = rank_listings(replies["listings"], replies["tickers"], DEFAULT_EXCLUDED_ASSETS)

    assert len(ranking) == 100
    assert {"BTCUSDT", "ETHUSDT", "PEPEUSDT", "1000SATSUSDT"} <= set(ranking)
    assert not {"USDCUSDT", "FDUSDUSDT", "TUSDUSDT", "EURUSDT"} & set(ranking)


def test_ticker_keeps_the_exact_price(replies, market_data_directory):
    rows = json.loads(read_response(market_data_directory, TICKERS_FILE))
    row = next(row for row in rows if row["symbol"] == "PEPEUSDT")

    assert replies["tickers"]["PEPEUSDT"] == (
        Decimal(row["lastPrice"]),
        float(row["priceChangePercent"]),
        float(row["quoteVolume"]),
    )


def test_candles_keep_the_exact_digits(replies, market_data_directory):
    rows = json.loads(read_response(market_data_directory, KLINES_FILE))

    assert replies["candles"] == [(row[0], *map(Decimal, row[1:6])) for row in rows[:1000]]
