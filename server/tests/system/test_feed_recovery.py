"""The real ingest process, killed, stalled and duplicated."""

import os
import signal
import subprocess
from contextlib import contextmanager

import pytest
from sqlalchemy import create_engine, func, select
from sqlalchemy.orm import Session

from dev.paths import ROOT_DIRECTORY
from dev.polling import wait_until
from dev.stack import start_temporary_stack
from tests.support.feed import StandInExchange
from tests.system.assertions import assert_candles_match_the_exchange
from wickline.engine.timeframes import DAY_MS, Timeframe
from wickline.market.market_state import get_latest_market_state
from wickline.market.models import Candle
from wickline.market.snapshots import list_snapshots
from wickline.market.status import get_feed_status

CANDLES_PER_DAY = 48
COIN_COUNT = 2


class FeedStack:
    def __init__(self, stack):
        self.stack = stack
        self.exchange = StandInExchange(stack.stand_ins_url)
        self.engine = create_engine(stack.storage.database_url, pool_pre_ping=True)

    def query_database(self, read):
        self.stack.require_running_processes()
        with Session(self.engine) as session:
            return read(session)

    def wait_for_history(self):
        wait_until(
            lambda: self.query_database(get_feed_status).history_ready,
            "the history is ready",
            timeout_seconds=300,
        )

    def start_extra_ingest(self, **environment):
        return subprocess.Popen(
            self.stack.commands["ingest"],
            cwd=ROOT_DIRECTORY,
            env=os.environ | self.stack.environment | environment,
            stderr=subprocess.PIPE,
            text=True,
        )

    def assert_candles_match_the_exchange(self):
        assert_candles_match_the_exchange(self.engine, self.exchange, coin_count=COIN_COUNT)


@contextmanager
def start_feed_stack(environment):
    environment = {"DEV_MARKET_COIN_COUNT": str(COIN_COUNT), **environment}
    with start_temporary_stack(["stand-ins", "ingest"], environment) as stack:
        feed = FeedStack(stack)
        try:
            yield feed
        finally:
            feed.engine.dispose()


@pytest.fixture(scope="module")
def feed():
    with start_feed_stack({"FEED_HISTORY_MONTHS": "2"}) as feed_stack:
        feed_stack.wait_for_history()
        yield feed_stack


def count_candles(session):
    return session.scalar(select(func.count()).select_from(Candle))


def test_kill_during_the_backfill_ends_with_the_same_candles():
    # Tiny pages stretch the backfill over thousands of requests, so that the kill lands inside it.
    with start_feed_stack({"EXCHANGE_PAGE_SIZE": "10"}) as feed:
        wait_until(lambda: feed.query_database(count_candles) > 2200, "older candles arrive")
        feed.stack.kill_process("ingest")
        assert feed.query_database(get_feed_status).ready_coin_count == 0

        del feed.stack.environment["EXCHANGE_PAGE_SIZE"]
        feed.stack.start_process("ingest")
        feed.wait_for_history()

        feed.assert_candles_match_the_exchange()


def test_stall_of_one_day_ends_with_the_same_candles(feed):
    feed.exchange.post_control("stall", stalled=True)
    close_time = feed.exchange.close_candles(CANDLES_PER_DAY)
    assert feed.query_database(get_feed_status).is_stale

    feed.exchange.post_control("stall", stalled=False)
    feed.exchange.close_candles(0)

    feed.assert_candles_match_the_exchange()
    snapshots = feed.query_database(
        lambda session: list_snapshots(
            session, "ETHUSDT", Timeframe.THIRTY_MINUTES, from_time=close_time - DAY_MS
        )
    )
    assert len(snapshots) == CANDLES_PER_DAY
    assert close_time - feed.query_database(get_latest_market_state).time < DAY_MS / 6


def test_second_process_does_no_harm_and_stops_cleanly(feed):
    with feed.start_extra_ingest() as process:
        try:
            assert any("stands by" in line for line in process.stderr)
            feed.exchange.close_candles(2)
        finally:
            process.send_signal(signal.SIGTERM)

    assert process.returncode == 0
    feed.assert_candles_match_the_exchange()


def test_process_refuses_to_start_on_another_feed(feed):
    with feed.start_extra_ingest(FEED_ID="real-exchange", FEED_IS_SAMPLE="false") as process:
        _, output = process.communicate()

    assert process.returncode == 1
    assert "'real-exchange'" in output
    assert "Traceback" not in output
