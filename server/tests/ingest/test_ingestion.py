"""All ingest jobs together, through the real adapters, against the stand-in exchange."""

import json
from contextlib import ExitStack
from decimal import Decimal

import pytest
from sqlalchemy import select

from dev.polling import wait_until
from tests.factories.market import CANDLE_MS
from tests.factories.rules import create_condition, create_rules
from tests.factories.strategies import create_live_strategy
from tests.support.feed import (
    list_stored_candles,
    query_database,
    serve_exchange,
    start_ingestion,
    wait_for_history,
)
from tests.support.queue import run_queued_tasks
from wickline.alerts.models import Alert
from wickline.core.events import build_event_channel
from wickline.core.queue import Queue
from wickline.core.redis import get_redis
from wickline.engine.timeframes import Timeframe, subtract_months
from wickline.market.market_state import get_current_sentiment, get_latest_market_state
from wickline.market.models import Coin
from wickline.market.snapshots import list_snapshots
from wickline.market.status import get_feed_status
from wickline.strategies.models import PauseReason

SYMBOLS = ("BTCUSDT", "ETHUSDT", "SOLUSDT")


@pytest.fixture
def stand_in(session, tmp_path):
    with serve_exchange(tmp_path) as exchange:
        yield exchange


@pytest.fixture
def ingestion(stand_in):
    with start_ingestion(stand_in.url):
        wait_for_history()
        yield


@pytest.fixture
def wait_for_event(storage):
    with get_redis().pubsub(ignore_subscribe_messages=True) as subscription:
        subscription.subscribe(build_event_channel(None))

        def receive_event(fields):
            message = subscription.get_message()
            event = json.loads(message["data"]) if message else {}
            return event if fields.items() <= event.items() else None

        yield lambda **fields: wait_until(lambda: receive_event(fields), f"{fields} is published")


def read_coin(symbol):
    return query_database(lambda session: session.get(Coin, symbol) or Coin())


def read_latest_snapshot(symbol, timeframe=Timeframe.THIRTY_MINUTES):
    return query_database(lambda session: list_snapshots(session, symbol, timeframe)[-1])


def create_strategy_on_30m(session, user, stand_in, symbol, indicator="rsi", **comparison):
    condition = create_condition(indicator, timeframe="30m", **comparison)
    rules = create_rules(condition, take_profit_pct=4, stop_loss_pct=2)
    return create_live_strategy(
        session, user, stand_in.get_close_time(), symbol=symbol, rules=rules
    )


def list_alerted_symbols(session):
    run_queued_tasks(Queue.LIVE)
    return session.scalars(select(Alert.symbol)).all()


def assert_candles_match_the_exchange(session, stand_in):
    for symbol in SYMBOLS:
        expected = stand_in.list_closed_candles(symbol, read_coin(symbol).backfill_start_time)
        assert len(expected) > 2000
        assert list_stored_candles(session, symbol) == expected


def test_backfill_stores_every_closed_candle_of_the_period(session, stand_in, ingestion):
    assert read_coin("ETHUSDT").series_start_time == subtract_months(stand_in.get_close_time(), 2)
    assert_candles_match_the_exchange(session, stand_in)


def test_sentiment_is_ingested(stand_in, ingestion):
    close_time = stand_in.get_close_time()

    wait_until(
        lambda: query_database(lambda session: get_current_sentiment(session, close_time)),
        "a sentiment reading applies",
    )


def test_close_is_announced_with_its_timeframes(stand_in, ingestion, wait_for_event):
    close_time = stand_in.close_candles(2)

    assert wait_for_event(type="candlesClosed", closeTime=close_time)["timeframes"] == ["30m", "1h"]


def test_four_hour_close_stores_the_market_state(session, stand_in, ingestion):
    close_time = stand_in.close_candles(8)

    assert get_latest_market_state(session).time == close_time


def test_last_price_is_stored(stand_in, ingestion):
    stand_in.post_control("price", symbol="ETH", price=0.00000271)

    wait_until(lambda: read_coin("ETHUSDT").last_price == Decimal("0.00000271"), "ETH has moved")


def test_last_price_is_published(stand_in, ingestion, wait_for_event):
    stand_in.post_control("price", symbol="ETH", price=0.00000271)

    wait_until(
        lambda: "0.00000271" in json.dumps(wait_for_event(type="prices")), "the price is published"
    )


def test_open_candle_changes_no_label_and_sends_no_alert(session, user, stand_in, ingestion):
    stand_in.post_control("price", symbol="ETH", changePct=5)
    stand_in.close_candles()
    snapshot = read_latest_snapshot("ETHUSDT")
    create_strategy_on_30m(session, user, stand_in, "ETHUSDT", comparator="lt", operand=30)

    crash_price = stand_in.post_control("price", symbol="ETH", changePct=-60)["close"]
    wait_until(lambda: float(read_coin("ETHUSDT").last_price) == crash_price, "ETH has crashed")
    assert read_latest_snapshot("ETHUSDT").time == snapshot.time
    stand_in.post_control("price", symbol="ETH", changePct=1)
    stand_in.close_candles()

    assert read_latest_snapshot("ETHUSDT").label == snapshot.label
    assert list_alerted_symbols(session) == []


def test_zero_price_then_delisting_affects_only_that_coin(session, user, stand_in, ingestion):
    condition = {"indicator": "close", "comparator": "gt", "operand": 0}
    sol_strategy = create_strategy_on_30m(session, user, stand_in, "SOLUSDT", **condition)
    create_strategy_on_30m(session, user, stand_in, "ETHUSDT", **condition)

    stand_in.post_control("fault", kind="zeroPrice", symbol="SOL")
    stand_in.close_candles()
    stand_in.post_control("listing", symbol="SOL", listed=False)
    wait_until(lambda: not read_coin("SOLUSDT").active, "SOL is inactive")

    session.refresh(sol_strategy)
    assert sol_strategy.pause_reason is PauseReason.DELISTED
    assert list_alerted_symbols(session) == ["ETHUSDT"]


@pytest.mark.parametrize("kind", ["timeout", "serverError", "emptyPage"])
def test_failing_coin_holds_up_no_other_and_catches_up(session, stand_in, kind):
    with start_ingestion(stand_in.url, exchange_timeout_seconds=2):
        wait_for_history()
        stand_in.post_control("fault", kind=kind, symbol="BTC")
        close_time = stand_in.close_candles()
        last_close_times = [read_coin(symbol).last_close_time for symbol in SYMBOLS]
        stand_in.post_control("fault", kind=None)
        stand_in.close_candles(0)

    assert last_close_times == [close_time - CANDLE_MS, close_time, close_time]
    assert_candles_match_the_exchange(session, stand_in)


@pytest.mark.parametrize(
    ("kind", "request_count"),
    [
        ("rateLimit", 1),
        ("blockedRegion", 6),
        ("emptyPage", 9),
        ("shortPage", None),
        ("duplicateRow", None),
    ],
)
def test_backfill_through_faults_stores_the_same_candles(session, stand_in, kind, request_count):
    stand_in.post_control("fault", kind=kind, count=request_count)

    with start_ingestion(stand_in.url):
        wait_for_history()
        stand_in.post_control("fault", kind=None)
        stand_in.close_candles(0)

    assert_candles_match_the_exchange(session, stand_in)


def test_coin_that_never_loads_does_not_block_readiness(stand_in):
    stand_in.post_control("fault", kind="serverError", symbol="SOL")

    with start_ingestion(stand_in.url):
        wait_for_history()

    status = query_database(get_feed_status)
    assert (status.ready_coin_count, status.coin_count) == (2, 3)


def test_downtime_is_repaired_after_a_restart(session, stand_in):
    with start_ingestion(stand_in.url):
        wait_for_history()
    stand_in.close_candles(600, wait=False)
    close_time = stand_in.close_candles(600, wait=False)

    with start_ingestion(stand_in.url):
        stand_in.close_candles(0)

    assert_candles_match_the_exchange(session, stand_in)
    assert get_latest_market_state(session).time == close_time


def test_late_listing_starts_at_its_first_candle(session, tmp_path):
    with serve_exchange(tmp_path, coin_count=6) as stand_in, start_ingestion(stand_in.url):
        wait_for_history()

        expected = stand_in.list_closed_candles("BNBUSDT", 0)

    assert read_coin("BNBUSDT").series_start_time > read_coin("BTCUSDT").series_start_time
    assert list_stored_candles(session, "BNBUSDT") == expected


def test_backfill_starts_the_series_after_a_relisting(stand_in):
    stand_in.post_control("gap", symbol="SOL", count=49)
    relisting_time = stand_in.close_candles(49, wait=False)
    stand_in.close_candles(5, wait=False)

    with start_ingestion(stand_in.url):
        wait_for_history()
        wait_until(lambda: read_coin("SOLUSDT").history_ready, "SOL is ready")

    assert read_coin("SOLUSDT").series_start_time == relisting_time


def test_second_ingestion_stands_by_and_takes_over(session, stand_in, caplog):
    with ExitStack() as first_scope:
        first_scope.enter_context(start_ingestion(stand_in.url))
        wait_for_history()
        with start_ingestion(stand_in.url):
            wait_until(lambda: "stands by" in caplog.text, "the second one stands by")
            stand_in.close_candles()
            first_scope.close()
            stand_in.close_candles()

    assert_candles_match_the_exchange(session, stand_in)
