import pytest

from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
)
from tests.factories.strategies import create_live_strategy
from wickline.engine.timeframes import Timeframe
from wickline.ingest.pruning import prune_snapshots
from wickline.market.snapshots import RETAINED_SNAPSHOT_COUNT, list_snapshots


@pytest.fixture(autouse=True)
def old_snapshots(session):
    create_coin(session, candle_count=800)
    close_candles(session, "ETHUSDT", [100] * 803)


def get_oldest_time(session, timeframe):
    return list_snapshots(session, "ETHUSDT", timeframe)[0].time


def test_latest_snapshots_of_each_timeframe_remain(session):
    prune_snapshots(session)

    counts = [len(list_snapshots(session, "ETHUSDT", timeframe)) for timeframe in Timeframe]
    assert counts == [RETAINED_SNAPSHOT_COUNT] * 3


def test_snapshots_that_a_live_strategy_has_not_evaluated_remain(session, user):
    create_live_strategy(session, user, last_evaluated_close=DEFAULT_END_TIME)

    prune_snapshots(session)

    for timeframe in Timeframe:
        assert get_oldest_time(session, timeframe) < DEFAULT_END_TIME - timeframe.duration_ms


def test_strategy_on_another_coin_keeps_nothing(session, user):
    create_live_strategy(session, user, last_evaluated_close=DEFAULT_END_TIME, symbol="SOLUSDT")

    prune_snapshots(session)

    assert get_oldest_time(session, Timeframe.THIRTY_MINUTES) > DEFAULT_END_TIME + 700 * CANDLE_MS


def test_snapshots_without_a_market_state_remain(session):
    create_market_state(session, DEFAULT_END_TIME)

    prune_snapshots(session)

    assert get_oldest_time(session, Timeframe.FOUR_HOURS) <= DEFAULT_END_TIME
