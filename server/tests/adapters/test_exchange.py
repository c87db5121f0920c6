import asyncio
import time

import pytest

from dev.stand_ins.exchange.rest_api import RETRY_AFTER_SECONDS
from tests.factories.market import CANDLE_MS
from tests.support.feed import call_exchange, serve_exchange
from wickline.adapters.exchange_types import (
    BlockedRegionError,
    FeedError,
    RateLimitedError,
    UnknownSymbolError,
)


@pytest.fixture(scope="module")
def shared_stand_in(tmp_path_factory):
    with serve_exchange(tmp_path_factory.mktemp("exchange"), coin_count=None) as stand_in:
        yield stand_in


@pytest.fixture
def stand_in(shared_stand_in):
    yield shared_stand_in
    shared_stand_in.post_control("fault", kind=None)


def fetch_recent_candles(stand_in, symbol="ETHUSDT", **overrides):
    """Return two closed candles and the open one."""
    start_time = stand_in.get_close_time() - 2 * CANDLE_MS
    return call_exchange(
        stand_in.url, lambda exchange: exchange.fetch_candles(symbol, start_time), **overrides
    )


def test_non_ascii_symbol_has_candles(stand_in):
    assert len(fetch_recent_candles(stand_in, "币安人生USDT")) == 3


def test_tickers_of_more_than_one_batch_are_all_returned(stand_in):
    symbols = [listing["symbol"] for listing in stand_in.fetch_json("exchangeInfo")["symbols"]]

    tickers = call_exchange(stand_in.url, lambda exchange: exchange.fetch_tickers(symbols))

    assert len(symbols) > 100
    assert tickers.keys() == set(symbols)


def test_removed_pair_does_not_fail_the_other_tickers(stand_in):
    symbols = ["GONEUSDT", "ETHUSDT"]

    assert "ETHUSDT" in call_exchange(
        stand_in.url, lambda exchange: exchange.fetch_tickers(symbols)
    )


def test_unchanged_price_has_a_change_of_zero(stand_in):
    open_price = stand_in.fetch_json("ticker/24hr", symbols='["PEPEUSDT"]')[0]["openPrice"]
    stand_in.post_control("price", symbol="PEPE", price=float(open_price))

    tickers = call_exchange(stand_in.url, lambda exchange: exchange.fetch_tickers(["PEPEUSDT"]))

    assert tickers["PEPEUSDT"].change_24h_pct == 0


def test_candles_of_an_unknown_symbol_raise(stand_in):
    with pytest.raises(UnknownSymbolError):
        fetch_recent_candles(stand_in, "GONEUSDT")


@pytest.mark.parametrize(
    ("kind", "field"),
    [("zeroPrice", "low"), ("microsecondTime", "open_time"), ("truncatedRow", "low")],
)
def test_malformed_row_is_dropped_and_logged_with_its_field(stand_in, caplog, kind, field):
    stand_in.post_control("fault", kind=kind)

    candles = fetch_recent_candles(stand_in)

    close_time = stand_in.get_close_time()
    assert [candle.open_time for candle in candles] == [close_time - 2 * CANDLE_MS, close_time]
    assert f": {field}=" in caplog.text


def test_candle_sent_twice_is_returned_once(stand_in):
    stand_in.post_control("fault", kind="duplicateRow")

    assert len(fetch_recent_candles(stand_in)) == 3


@pytest.mark.parametrize("kind", ["rateLimit", "ban"])
def test_rate_limit_pauses_the_next_request_for_retry_after(stand_in, kind):
    stand_in.post_control("fault", kind=kind, count=1)

    async def request_twice(exchange):
        with pytest.raises(RateLimitedError):
            await exchange.fetch_time()
        await exchange.fetch_time()

    start_seconds = time.monotonic()
    call_exchange(stand_in.url, request_twice)

    # A lower bound holds on a machine of any speed.
    assert time.monotonic() - start_seconds >= RETRY_AFTER_SECONDS


def test_blocked_region_names_the_settings_to_change(stand_in):
    stand_in.post_control("fault", kind="blockedRegion")

    with pytest.raises(BlockedRegionError, match="EXCHANGE_API_URL"):
        fetch_recent_candles(stand_in)


def test_server_error_is_a_retryable_error(stand_in):
    stand_in.post_control("fault", kind="serverError")

    with pytest.raises(FeedError):
        fetch_recent_candles(stand_in)


def test_unanswered_request_times_out(stand_in):
    stand_in.post_control("fault", kind="timeout")

    with pytest.raises(FeedError, match="RequestTimeout"):
        call_exchange(
            stand_in.url, lambda exchange: exchange.fetch_time(), exchange_timeout_seconds=0.1
        )


def test_throttled_requests_all_complete(stand_in):
    async def fetch_times(exchange):
        return await asyncio.gather(*(exchange.fetch_time() for _ in range(20)))

    assert len(call_exchange(stand_in.url, fetch_times, exchange_rate_limit_ms=100)) == 20
