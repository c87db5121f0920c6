from decimal import Decimal

import pytest
from sqlalchemy import text

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
    create_sentiment_reading,
    set_feed_state,
)
from wickline.engine.labels import Trend
from wickline.engine.timeframes import DAY_MS, HOUR_MS
from wickline.plans.limits import Plan

SNAPSHOT_FIELDS = {
    *("symbol", "timeframe", "time", "rsi", "macd", "macdSignal", "macdHist"),
    *("ema20", "ema50", "ema200", "bbUpper", "bbMid", "bbLower", "stochK", "stochD"),
    *("vwap", "adx", "volume", "label"),
}
RISING_PRICES = [100 * 1.002**index for index in range(480)]
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


@pytest.fixture
def fetch_json(client, headers):
    return lambda url: client.get(url, headers=headers).raise_for_status().json()


@pytest.fixture
def platinum_headers(session):
    return build_auth_headers(create_user(session, plan=Plan.PLATINUM))


def test_coins_are_listed_by_rank_without_unranked_ones(session, fetch_json):
    create_coin(session, "ETHUSDT", rank=2)
    create_coin(session, "BTCUSDT", rank=1)
    create_coin(session, "OLDUSDT", rank=None)

    assert [(coin["base"], coin["rank"]) for coin in fetch_json("/coins")] == [
        ("BTC", 1),
        ("ETH", 2),
    ]


def test_tiny_price_is_served_in_fixed_point_form(session, fetch_json):
    create_coin(session, "PEPEUSDT", [0.00000271] * 4)

    assert fetch_json("/coins")[0]["lastPrice"] == "0.00000271"


@pytest.mark.parametrize("url", ["/coins", "/screener", "/snapshots?tf=1h"])
def test_lists_are_empty_before_the_first_ingestion(fetch_json, url):
    assert fetch_json(url) == []


def test_snapshots_hold_the_newest_one_of_each_coin(session, fetch_json):
    create_coin(session, "BTCUSDT")
    create_coin(session, "ETHUSDT", end_time=DEFAULT_END_TIME - HOUR_MS)

    snapshots = fetch_json("/snapshots?tf=1h")

    assert [(snapshot["symbol"], snapshot["time"]) for snapshot in snapshots] == [
        ("BTCUSDT", DEFAULT_END_TIME - HOUR_MS),
        ("ETHUSDT", DEFAULT_END_TIME - 2 * HOUR_MS),
    ]
    assert snapshots[0].keys() >= SNAPSHOT_FIELDS


def test_coin_in_warm_up_is_neutral_with_null_indicators(session, fetch_json):
    create_coin(session, candle_count=10)

    [snapshot] = fetch_json("/snapshots?tf=1h")

    assert (snapshot["label"], snapshot["rsi"], snapshot["ema200"]) == ("neutral", None, None)


@pytest.mark.parametrize("url", ["/snapshots?tf=30m", "/candles?symbol=ETHUSDT&tf=30m"])
@pytest.mark.parametrize("plan", [Plan.FREE, Plan.PRO])
def test_30m_is_refused_below_platinum_even_when_cached(
    session, client, platinum_headers, url, plan
):
    create_coin(session)
    assert client.get(url, headers=platinum_headers).status_code == 200

    response = client.get(url, headers=build_auth_headers(create_user(session, plan=plan)))

    assert (response.status_code, response.json()["limit"]) == (403, "timeframe")


def test_screener_holds_only_the_timeframes_of_the_plan(session, client, headers, platinum_headers):
    create_coin(session)

    def list_timeframes(request_headers):
        [row] = client.get("/screener", headers=request_headers).json()
        return [reading["timeframe"] for reading in row["readings"]]

    assert list_timeframes(platinum_headers) == ["30m", "1h", "4h"]
    assert list_timeframes(headers) == ["1h", "4h"]


def test_screener_row_agrees_with_the_snapshot(session, fetch_json):
    create_coin(session, candles=RISING_PRICES)

    [row] = fetch_json("/screener")
    [snapshot] = fetch_json("/snapshots?tf=1h")

    assert row["readings"][0] == {
        "timeframe": "1h",
        "closeTime": DEFAULT_END_TIME,
        "label": "bullish",
        "rsi": snapshot["rsi"],
    }


def test_sparkline_spans_the_last_24_hours_from_0_to_100(session, fetch_json):
    create_coin(session, candles=RISING_PRICES)

    sparkline = fetch_json("/screener")[0]["sparkline"]

    assert (len(sparkline), sparkline[0], sparkline[-1]) == (25, 0, 100)


def test_sparkline_of_a_constant_price_is_level(session, fetch_json):
    create_coin(session, candles=[5.0] * 6)

    assert fetch_json("/screener")[0]["sparkline"] == [50, 50, 50]


def test_coin_with_incomplete_history_reports_its_progress(session, fetch_json):
    create_coin(session, history_ready=False)

    coin = fetch_json("/screener")[0]["coin"]

    assert (coin["historyReady"], coin["backfillProgress"]) == (False, 0.5)


def test_new_close_replaces_the_cached_responses(session, fetch_json):
    create_coin(session)
    fetch_json("/screener")
    fetch_json("/snapshots?tf=1h")

    close_time = close_candles(session, "ETHUSDT", [100, 101])

    assert fetch_json("/screener")[0]["readings"][0]["closeTime"] == close_time
    assert fetch_json("/snapshots?tf=1h")[0]["close"] == 101


def test_new_price_replaces_the_cached_responses(session, fetch_json):
    coin = create_coin(session)
    fetch_json("/screener")
    fetch_json("/coins")

    coin.last_price = Decimal("123.45")
    session.commit()

    assert fetch_json("/screener")[0]["coin"]["lastPrice"] == "123.45"
    assert fetch_json("/coins")[0]["lastPrice"] == "123.45"


def test_client_without_gzip_gets_the_same_json(session, client, headers):
    create_coin(session)

    compressed = client.get("/screener", headers=headers)
    plain = client.get("/screener", headers=headers | {"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert plain.json() == compressed.json()


def test_delisted_coin_keeps_its_detail_without_30m(session, fetch_json):
    create_coin(session, active=False)

    detail = fetch_json("/coins/ethusdt")

    assert (detail["coin"]["active"], detail["coin"]["rank"]) == (False, None)
    assert [snapshot["timeframe"] for snapshot in detail["snapshots"]] == ["1h", "4h"]


def test_coin_with_a_non_ascii_symbol_is_found(session, fetch_json):
    create_coin(session, "币安人生USDT")

    assert fetch_json("/coins/币安人生USDT")["coin"]["base"] == "币安人生"


def test_unknown_coin_is_not_found(client, headers):
    response = client.get("/coins/NOPEUSDT", headers=headers)

    assert (response.status_code, response.json()["code"]) == (404, "unknown_coin")


def test_market_reports_the_latest_state_and_the_credited_sentiment(session, fetch_json):
    create_coin(session)
    create_market_state(session, DEFAULT_END_TIME - 8 * CANDLE_MS)
    create_market_state(session, btc_trend=Trend.DOWN, breadth_up_pct=12, breadth_down_pct=70)
    reading = create_sentiment_reading(session, 23)

    market = fetch_json("/market")

    assert market["state"] == {
        "time": DEFAULT_END_TIME,
        "btcTrend": "down",
        "breadthUpPct": 12,
        "breadthDownPct": 70,
    }
    assert market["sentiment"] == {"time": reading.time, "fearGreed": 23, "credit": "Test index"}


def test_new_market_state_replaces_the_cached_response(session, fetch_json):
    create_coin(session)
    fetch_json("/market")

    create_market_state(session, breadth_up_pct=12)

    assert fetch_json("/market")["state"]["breadthUpPct"] == 12


def test_market_omits_an_expired_sentiment_reading(session, fetch_json):
    create_coin(session)
    create_sentiment_reading(session, time=DEFAULT_END_TIME - 4 * DAY_MS)

    assert fetch_json("/market")["sentiment"] is None


def test_market_state_is_provisional_during_the_backfill(session, fetch_json):
    create_coin(session, "BTCUSDT", RISING_PRICES, history_ready=False)
    set_feed_state(session, history_ready=False, is_sample=True)

    market = fetch_json("/market")

    assert (market["historyReady"], market["isSample"]) == (False, True)
    assert (market["state"]["btcTrend"], market["state"]["breadthUpPct"]) == ("up", 100)


def test_market_has_no_state_before_the_first_ingestion(fetch_json):
    market = fetch_json("/market")

    assert (market["state"], market["lastCloseTime"], market["historyReady"]) == (None, None, False)


def test_a_request_succeeds_after_the_database_closed_the_connections(session, fetch_json):
    create_coin(session)
    expected_rows = fetch_json("/screener")
    session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert fetch_json("/screener") == expected_rows
