from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    build_candles,
    close_candles,
    create_coin,
)
from tests.factories.strategies import create_live_strategy
from tests.support.queue import take_queued_tasks
from wickline.adapters.exchange_types import FeedError
from wickline.core.database import open_transaction
from wickline.core.queue import Queue
from wickline.engine.simulation import PositionPhase
from wickline.engine.timeframes import HOUR_MS, Timeframe
from wickline.ingest.appending import append_candles
from wickline.market.series import load_series
from wickline.market.snapshots import list_snapshots
from wickline.strategies.models import PauseReason, StrategyStatus

CANDLES_PER_DAY = 48


def append_rows(rows, start_time=DEFAULT_END_TIME):
    with open_transaction() as session:
        candles = build_candles(rows, start_time)
        return append_candles(session, "ETHUSDT", candles, history_start_time=0)


def list_new_snapshots(session, timeframe):
    return list_snapshots(session, "ETHUSDT", timeframe, from_time=DEFAULT_END_TIME)


def load_closes(session):
    session.expire_all()
    return load_series(session, "ETHUSDT").close.tolist()


def create_coins_with_btc_rows(session, btc_rows):
    create_coin(session, "ETHUSDT", [1, 2])
    create_coin(session, "BTCUSDT")
    close_candles(session, "BTCUSDT", btc_rows)


def test_repaired_gap_has_a_snapshot_of_every_closed_candle(session):
    create_coin(session)

    append_rows([100] * 75)

    counts = [len(list_new_snapshots(session, timeframe)) for timeframe in Timeframe]
    assert counts == [75, 37, 9]


def test_close_enqueues_live_evaluation(session):
    create_coin(session)

    append_rows([100])

    assert take_queued_tasks(Queue.LIVE) == [("live.evaluate_coin", ["ETHUSDT"])]


def test_coin_with_incomplete_history_is_not_evaluated(session):
    create_coin(session, history_ready=False)

    append_rows([100])

    assert take_queued_tasks(Queue.LIVE) == []


def test_concurrent_writers_store_a_candle_once(session):
    create_coin(session, candles=[1])

    with ThreadPoolExecutor(2) as executor:
        close_times = set(executor.map(append_rows, [[2], [2]]))

    assert close_times == {DEFAULT_END_TIME + CANDLE_MS, None}
    assert load_closes(session) == [1, 2]


def test_revised_candle_is_logged_and_keeps_its_first_values(session, caplog):
    create_coin(session, candles=[1])

    append_rows([9, 2], start_time=DEFAULT_END_TIME - CANDLE_MS)

    assert load_closes(session) == [1, 2]
    assert "revised" in caplog.text


def test_four_hour_candles_stay_aligned_across_six_missing_hours(session):
    create_coin(session)

    append_rows([101, 102, *[None] * 12, 103, 104, *[105] * 8])

    snapshots = list_new_snapshots(session, Timeframe.FOUR_HOURS)
    hours = [(snapshot.time - DEFAULT_END_TIME) // HOUR_MS for snapshot in snapshots]
    assert hours == [0, 4, 8]
    assert [(row.open, row.close) for row in snapshots] == [(101, 102), (103, 104), (105, 105)]


def test_missing_candles_are_not_filled_in(session):
    create_coin(session)

    append_rows([101, 102, *[None] * 12, 103, 104])

    snapshots = list_new_snapshots(session, Timeframe.ONE_HOUR)
    assert [(snapshot.time - DEFAULT_END_TIME) // HOUR_MS for snapshot in snapshots] == [0, 7]


def test_candle_whose_last_input_is_missing_closes_with_the_next_input(session):
    create_coin(session)
    append_rows([101])

    append_rows([101, None, 102])

    assert [row.close for row in list_new_snapshots(session, Timeframe.ONE_HOUR)] == [101]


def test_gap_of_more_than_a_day_restarts_the_series(session):
    create_coins_with_btc_rows(session, [100] * 60)

    append_rows([*[None] * (CANDLES_PER_DAY + 1), 300, 301])

    assert load_closes(session) == [300, 301]
    snapshots = list_snapshots(session, "ETHUSDT", Timeframe.THIRTY_MINUTES)
    assert [snapshot.close for snapshot in snapshots] == [300, 301]


def test_gap_of_exactly_a_day_continues_the_series(session):
    create_coins_with_btc_rows(session, [100] * 60)

    append_rows([*[None] * CANDLES_PER_DAY, 3])

    assert load_closes(session) == [1, 2, 3]


def test_exchange_wide_halt_continues_the_series(session):
    create_coins_with_btc_rows(session, [*[None] * 60, 100])

    append_rows([*[None] * 60, 3])

    assert load_closes(session) == [1, 2, 3]


def test_long_gap_is_not_stored_before_bitcoin_has_caught_up(session):
    create_coins_with_btc_rows(session, [100])

    with pytest.raises(FeedError, match="BTCUSDT"):
        append_rows([*[None] * 60, 3])

    assert load_closes(session) == [1, 2]


def test_relisting_pauses_only_strategies_with_a_position(session, user):
    create_coins_with_btc_rows(session, [100] * 61)
    flat = create_live_strategy(session, user)
    in_position = create_live_strategy(session, user, position_phase=PositionPhase.OPEN)

    append_rows([*[None] * 60, 300])

    session.expire_all()
    assert flat.status is StrategyStatus.LIVE
    assert (in_position.pause_reason, in_position.in_position) == (PauseReason.RELISTED, False)
