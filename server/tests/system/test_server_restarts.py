"""Every process, under load, while its PostgreSQL or its Redis crashes and restarts."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from http import HTTPStatus
from threading import Event

import httpx2
import pytest

from dev.databases import Storage
from dev.private_servers import start_private_postgres, start_private_redis
from dev.stack import PROCESS_NAMES, start_temporary_stack
from tests.support.jobs import submit_backtest, wait_for_job
from tests.system.assertions import assert_candles_match_the_exchange
from tests.system.traders import wait_for_result

COIN_COUNT = 2
LIVE_STRATEGY_COUNT = 4
REQUEST_INTERVAL_SECONDS = 0.3


@pytest.fixture(scope="module")
def servers():
    with start_private_postgres() as postgres, start_private_redis() as redis:
        yield {"postgres": postgres, "redis": redis}


@pytest.fixture(scope="module")
def stack(servers):
    with start_temporary_stack(
        [name for name in PROCESS_NAMES if name != "identity"],
        {"DEV_MARKET_COIN_COUNT": str(COIN_COUNT), "FEED_HISTORY_MONTHS": "2"},
        servers=Storage(servers["postgres"].url, servers["redis"].url, "unused"),
    ) as temporary_stack:
        temporary_stack.wait_for_history()
        yield temporary_stack


class Load:
    """Saves and backtests one strategy after another, and records what the API acknowledged."""

    def __init__(self, trader):
        self.trader = trader
        self.strategy_ids = []
        self.run_paths = []
        self.error_statuses = []
        self.stop_event = Event()

    def send_requests(self):
        while not self.stop_event.wait(REQUEST_INTERVAL_SECONDS):
            try:
                self.strategy_ids.append(self.trader.create_strategy())
                self.run_paths.append(submit_backtest(self.trader.client, self.strategy_ids[-1], 1))
            except httpx2.HTTPStatusError as error:
                self.error_statuses.append(error.response.status_code)

    def wait_for_new_run(self):
        run_count = len(self.run_paths)
        wait_for_result(lambda: len(self.run_paths) > run_count, "a backtest is accepted")


@contextmanager
def apply_load(trader):
    load = Load(trader)
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(load.send_requests)
        try:
            yield load
        finally:
            load.stop_event.set()
            future.result()


@pytest.mark.parametrize("server_name", ["postgres", "redis"])
def test_no_strategy_job_alert_or_candle_is_lost_in_a_restart(
    stack, servers, database, exchange, channels, create_trader, server_name
):
    trader = create_trader("platinum")
    chat_id = trader.link_chat(channels)
    live_ids = trader.start_strategies(LIVE_STRATEGY_COUNT)
    # Only the scheduler and the maintenance worker start a retry, so a push proves their recovery.
    channels.set_push_behavior(trader.token, outcome="outage")

    with apply_load(trader) as load:
        exchange.close_candles()
        load.wait_for_new_run()
        servers[server_name].stop()
        exchange.close_candles(wait=False)
        wait_for_result(lambda: load.error_statuses, "a request is refused")
        servers[server_name].start()
        load.wait_for_new_run()
    trader.wait_for_alerts(2 * LIVE_STRATEGY_COUNT, "retrying")
    channels.set_push_behavior(trader.token)
    alerts = trader.wait_for_alerts(2 * LIVE_STRATEGY_COUNT)

    assert set(load.error_statuses) == {HTTPStatus.SERVICE_UNAVAILABLE}
    stored_ids = {strategy["id"] for strategy in trader.client.get("/strategies").json()}
    assert stored_ids >= {*live_ids, *load.strategy_ids}
    assert all(wait_for_job(trader.client, path)["period"] for path in load.run_paths)
    assert sorted((alert["strategyId"], alert["kind"]) for alert in alerts) == sorted(
        (strategy_id, kind) for strategy_id in live_ids for kind in ("entry", "exit")
    )
    alert_ids = {alert["id"] for alert in alerts}
    assert set(channels.list_pushed_alert_ids(trader.token)) == alert_ids
    wait_for_result(
        lambda: {message["id"] for message in channels.list_chat_messages(chat_id)} == alert_ids,
        "the chat has every alert",
    )
    exchange.close_candles(0)
    assert_candles_match_the_exchange(database, exchange, coin_count=COIN_COUNT)
    assert stack.fetch_health()["status"] == "ok"
