"""Alerts through the real processes and Celery, on a Redis that these tests may empty."""

from collections import Counter
from dataclasses import replace

import psycopg
import pytest

from dev.databases import get_development_storage
from dev.private_servers import start_private_redis
from dev.stack import PROCESS_NAMES, start_temporary_stack
from tests.factories.finder import SEARCH_BODY
from tests.support.jobs import submit_backtest
from tests.system.traders import wait_for_result
from wickline.alerts.delivery import BATCH_SIZE
from wickline.engine.timeframes import HOUR_MS


@pytest.fixture(scope="module")
def redis():
    with start_private_redis() as private_redis:
        yield private_redis


@pytest.fixture(scope="module")
def stack(redis):
    with start_temporary_stack(
        [name for name in PROCESS_NAMES if name not in ("identity", "jobs")],
        {"DEV_MARKET_COIN_COUNT": "3"},
        servers=replace(get_development_storage(), redis_url=redis.url),
    ) as temporary_stack:
        temporary_stack.wait_for_history()
        yield temporary_stack


def close_hourly_candle(exchange):
    while exchange.close_candles() % HOUR_MS:
        pass


def connect_to_database(stack, **options):
    return psycopg.connect(stack.storage.database_url, **options)


def wait_for_blocked_statement(stack, prefix):
    query = (
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock' AND starts_with(query, %s)"
    )
    with connect_to_database(stack, autocommit=True) as connection:
        wait_for_result(
            lambda: connection.execute(query, [prefix]).rowcount, f"{prefix} is blocked"
        )


def close_and_kill_live_worker(stack, exchange):
    """Kill the worker after it has updated positions, and before it has inserted their alerts."""
    with connect_to_database(stack) as connection:
        connection.execute("LOCK TABLE alerts IN SHARE MODE")
        exchange.close_candles()
        wait_for_blocked_statement(stack, "INSERT INTO alerts")
        stack.kill_process("live")
    stack.start_process("live")


def close_and_kill_push_worker(stack, exchange, channels, token):
    """Kill the worker after the gateway has taken a push, and before it has answered."""
    push_count = len(channels.list_pushes(token))
    channels.set_push_behavior(token, delaySeconds=10)
    exchange.close_candles()
    wait_for_result(lambda: len(channels.list_pushes(token)) > push_count, "a push is in flight")
    stack.kill_process("push")
    channels.set_push_behavior(token)
    stack.start_process("push")


def close_and_empty_redis(stack, exchange, redis):
    stack.kill_process("live")
    exchange.close_candles()
    redis.stop()
    redis.start()
    stack.start_process("live")


def test_every_transition_gets_one_delivered_alert_despite_faults(
    stack, exchange, redis, channels, create_trader
):
    trader = create_trader("platinum")
    chat_id = trader.link_chat(channels)
    strategy_ids = trader.start_strategies(3) + trader.start_strategies(2, symbol="BTCUSDT")

    close_and_kill_live_worker(stack, exchange)
    trader.wait_for_alerts(5)
    close_and_kill_push_worker(stack, exchange, channels, trader.token)
    trader.wait_for_alerts(10)
    close_and_empty_redis(stack, exchange, redis)
    trader.wait_for_alerts(15)
    channels.set_push_behavior(trader.token, outcome="outage")
    exchange.close_candles()
    trader.wait_for_alerts(5, "retrying")
    wait_for_result(
        lambda: len(channels.list_chat_messages(chat_id)) == 20, "the chat has every alert"
    )
    channels.set_push_behavior(trader.token)
    alerts = trader.wait_for_alerts(20)

    for strategy_id in strategy_ids:
        kinds = [alert["kind"] for alert in reversed(alerts) if alert["strategyId"] == strategy_id]
        assert kinds == ["entry", "exit", "entry", "exit"]
    alert_ids = {alert["id"] for alert in alerts}
    assert {message["id"] for message in channels.list_chat_messages(chat_id)} == alert_ids
    push_counts = Counter(channels.list_pushed_alert_ids(trader.token))
    assert set(push_counts) == alert_ids
    # Only a push whose worker was killed can repeat.
    assert all(push_counts[alert["id"]] == 1 for alert in alerts if alert not in alerts[10:15])


def test_platinum_alerts_are_delivered_first_from_a_backlog(
    stack, exchange, channels, create_trader
):
    stack.kill_process("push")
    pro_traders = [create_trader("pro") for _ in range(2)]
    for trader in pro_traders:
        trader.start_strategies(15, timeframe="1h")
    close_hourly_candle(exchange)
    for trader in pro_traders:
        trader.wait_for_alerts(15, "pending")
    platinum_trader = create_trader("platinum")
    platinum_trader.start_strategies(BATCH_SIZE)
    exchange.close_candles()
    platinum_trader.wait_for_alerts(BATCH_SIZE, "pending")
    earlier_push_count = len(channels.list_pushes())

    # Batches that are in flight together arrive in any order, so the worker takes one at a time.
    stack.commands["push"].append("--threads=1")
    stack.start_process("push")
    for trader in pro_traders:
        trader.wait_for_alerts(15)

    tokens = [push["token"] for push in channels.list_pushes()[earlier_push_count:]]
    assert tokens[:BATCH_SIZE] == [platinum_trader.token] * BATCH_SIZE
    assert len(tokens) == BATCH_SIZE + 30


def test_an_alert_is_delivered_while_a_backtest_and_a_search_occupy_every_job_thread(
    stack, exchange, create_trader
):
    trader = create_trader("platinum")
    trader.start_strategies(1)
    search = trader.client.post("/finder/jobs", json=SEARCH_BODY | {"timeframe": "4h"})
    job_paths = [
        submit_backtest(trader.client, trader.create_strategy(), 1),
        f"/finder/jobs/{search.raise_for_status().json()['id']}",
    ]

    # This lock lets a worker claim and compute a job but not store its result, so it keeps running.
    with connect_to_database(stack) as connection:
        connection.execute("SELECT 1 FROM backtest_runs, finder_jobs FOR KEY SHARE")
        stack.commands["jobs"].append("--threads=2")
        stack.start_process("jobs")
        wait_for_blocked_statement(stack, "SELECT backtest_runs.")
        wait_for_blocked_statement(stack, "SELECT finder_jobs.")
        exchange.close_candles()
        trader.wait_for_alerts(1)

        statuses = [trader.client.get(path).json()["status"] for path in job_paths]
    stack.kill_process("jobs")

    assert statuses == ["running", "running"]


def test_a_coin_with_a_zero_price_and_a_delisting_does_not_stop_other_alerts(
    exchange, create_trader
):
    trader = create_trader("platinum")
    [faulty_id] = trader.start_strategies(1, symbol="SOLUSDT")
    other_trader = create_trader("platinum")
    other_trader.start_strategies(1, symbol="ETHUSDT")

    exchange.post_control("fault", kind="zeroPrice", symbol="SOLUSDT")
    exchange.close_candles()
    other_trader.wait_for_alerts(1)
    assert trader.client.get("/alerts").json()["items"] == []
    exchange.post_control("listing", symbol="SOLUSDT", listed=False)
    exchange.close_candles()
    pause_reason = wait_for_result(
        lambda: trader.client.get(f"/strategies/{faulty_id}").json()["pauseReason"],
        "the delisted coin's strategy is paused",
    )

    assert pause_reason == "delisted"
    assert len(other_trader.wait_for_alerts(2)) == 2
