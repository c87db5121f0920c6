"""Alerts through the real processes and Celery, on a Redis that these tests may empty."""

from collections import Counter
from dataclasses import replace
from uuid import uuid4

import httpx2
import psycopg
import pytest

from dev.databases import get_development_storage
from dev.polling import wait_until
from dev.private_servers import start_private_redis
from dev.stack import PROCESS_NAMES, start_temporary_stack
from tests.factories.strategies import build_condition, build_groups, build_strategy_body
from tests.support.channels import ChannelStandIns
from wickline.alerts.delivery import BATCH_SIZE
from wickline.engine.timeframes import HOUR_MS

TIMEOUT_SECONDS = 120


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


@pytest.fixture
def channels(stack):
    stand_ins = ChannelStandIns(stack.stand_ins_url)
    with stand_ins.client:
        yield stand_ins


@pytest.fixture
def create_trader(stack):
    traders = []

    def register_trader(plan):
        traders.append(Trader(stack.create_client(plan)))
        return traders[-1]

    yield register_trader
    for trader in traders:
        trader.client.delete("/me").raise_for_status()
        trader.client.close()


class Trader:
    """A signed-in user with one device."""

    def __init__(self, client):
        self.client = client
        self.token = uuid4().hex
        registration = {"token": self.token, "platform": "android"}
        client.put("/me/push-token", json=registration).raise_for_status()

    def link_chat(self, channels):
        chat_id = uuid4().hex
        code = self.client.post("/me/chat-link").json()["code"]
        response = channels.client.post("/chat/code", json={"chatId": chat_id, "code": code})
        assert response.json()["isLinked"]
        return chat_id

    def create_strategy(self, symbol="ETHUSDT", timeframe="30m"):
        """Create a strategy that alternates between an entry and an exit at every close."""
        body = build_strategy_body(
            symbol=symbol,
            entryGroups=build_groups([build_condition("close", timeframe, "gt", 0)]),
            exits={"conditions": [], "maxBars": 1},
        )
        return self.client.post("/strategies", json=body).raise_for_status().json()["id"]

    def start_strategies(self, count, **options):
        strategy_ids = [self.create_strategy(**options) for _ in range(count)]
        for strategy_id in strategy_ids:
            self.client.post(f"/strategies/{strategy_id}/live").raise_for_status()
        return strategy_ids

    def wait_for_alerts(self, count, status="sent"):
        """Wait until at least `count` alerts have the push `status`, and return all alerts."""

        def list_matching_alerts():
            alerts = self.client.get("/alerts?limit=100").raise_for_status().json()["items"]
            statuses = [alert["deliveries"][0]["status"] for alert in alerts]
            return statuses.count(status) >= count and alerts

        return wait_for(list_matching_alerts, f"{count} alerts are {status}")


def wait_for(get_result, description):
    return wait_until(
        get_result, description, timeout_seconds=TIMEOUT_SECONDS, interval_seconds=0.2
    )


def control_market(stack, action, **body):
    url = f"{stack.stand_ins_url}/control/market/{action}"
    return httpx2.post(url, json=body, timeout=TIMEOUT_SECONDS).raise_for_status().json()


def close_hourly_candle(stack):
    while control_market(stack, "close")["marketTime"] % HOUR_MS >= HOUR_MS / 2:
        pass


def connect_to_database(stack, **options):
    return psycopg.connect(stack.storage.database_url, **options)


def wait_for_blocked_statement(stack, prefix):
    query = (
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock' AND starts_with(query, %s)"
    )
    with connect_to_database(stack, autocommit=True) as connection:
        wait_for(lambda: connection.execute(query, [prefix]).rowcount, f"{prefix} is blocked")


def close_and_kill_live_worker(stack):
    """Kill the worker after it has updated positions, and before it has inserted their alerts."""
    with connect_to_database(stack) as connection:
        connection.execute("LOCK TABLE alerts IN SHARE MODE")
        control_market(stack, "close")
        wait_for_blocked_statement(stack, "INSERT INTO alerts")
        stack.kill_process("live")
    stack.start_process("live")


def close_and_kill_push_worker(stack, channels, token):
    """Kill the worker after the gateway has taken a push, and before it has answered."""
    push_count = len(channels.list_pushes(token))
    channels.set_push_behavior(token, delaySeconds=10)
    control_market(stack, "close")
    wait_for(lambda: len(channels.list_pushes(token)) > push_count, "a push is in flight")
    stack.kill_process("push")
    channels.set_push_behavior(token)
    stack.start_process("push")


def close_and_empty_redis(stack, redis):
    stack.kill_process("live")
    control_market(stack, "close")
    redis.stop()
    redis.start()
    stack.start_process("live")


def test_every_transition_gets_one_delivered_alert_despite_faults(
    stack, redis, channels, create_trader
):
    trader = create_trader("platinum")
    chat_id = trader.link_chat(channels)
    strategy_ids = trader.start_strategies(3) + trader.start_strategies(2, symbol="BTCUSDT")

    close_and_kill_live_worker(stack)
    trader.wait_for_alerts(5)
    close_and_kill_push_worker(stack, channels, trader.token)
    trader.wait_for_alerts(10)
    close_and_empty_redis(stack, redis)
    trader.wait_for_alerts(15)
    channels.set_push_behavior(trader.token, outcome="outage")
    control_market(stack, "close")
    trader.wait_for_alerts(5, "retrying")
    wait_for(lambda: len(channels.list_chat_messages(chat_id)) == 20, "the chat has every alert")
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


def test_platinum_alerts_are_delivered_first_from_a_backlog(stack, channels, create_trader):
    stack.kill_process("push")
    pro_traders = [create_trader("pro") for _ in range(2)]
    for trader in pro_traders:
        trader.start_strategies(15, timeframe="1h")
    close_hourly_candle(stack)
    for trader in pro_traders:
        trader.wait_for_alerts(15, "pending")
    platinum_trader = create_trader("platinum")
    platinum_trader.start_strategies(BATCH_SIZE)
    control_market(stack, "close")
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


def test_an_alert_is_delivered_while_every_job_thread_is_busy(stack, create_trader):
    trader = create_trader("platinum")
    trader.start_strategies(1)
    draft_id = trader.create_strategy()
    runs = [
        trader.client.post(path, json=body).raise_for_status().json()
        for path, body in [
            ("/backtests", {"strategyId": draft_id, "months": 1}),
            ("/finder/jobs", {"symbol": "ETHUSDT", "direction": "long", "timeframe": "4h"}),
        ]
    ]

    # The backtest cannot store its result while its strategy is locked, so it keeps running.
    with connect_to_database(stack) as connection:
        connection.execute("SELECT 1 FROM strategies WHERE id = %s FOR NO KEY UPDATE", [draft_id])
        stack.commands["jobs"].append("--threads=1")
        stack.start_process("jobs")
        wait_for_blocked_statement(stack, "UPDATE strategies SET last_backtest")
        control_market(stack, "close")
        trader.wait_for_alerts(1)

        assert trader.client.get(f"/backtests/{runs[0]['id']}").json()["status"] == "running"
    stack.kill_process("jobs")


def test_a_coin_with_a_zero_price_and_a_delisting_does_not_stop_other_alerts(stack, create_trader):
    trader = create_trader("platinum")
    [faulty_id] = trader.start_strategies(1, symbol="SOLUSDT")
    other_trader = create_trader("platinum")
    other_trader.start_strategies(1, symbol="ETHUSDT")

    control_market(stack, "fault", kind="zeroPrice", symbol="SOLUSDT")
    control_market(stack, "close")
    other_trader.wait_for_alerts(1)
    assert trader.client.get("/alerts").json()["items"] == []
    control_market(stack, "listing", symbol="SOLUSDT", listed=False)
    control_market(stack, "close")
    pause_reason = wait_for(
        lambda: trader.client.get(f"/strategies/{faulty_id}").json()["pauseReason"],
        "the delisted coin's strategy is paused",
    )

    assert pause_reason == "delisted"
    assert len(other_trader.wait_for_alerts(2)) == 2
