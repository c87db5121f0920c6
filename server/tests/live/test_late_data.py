"""Stale feeds, late candles, lost tasks and the wait for the market state."""

import pytest

from tests.factories.alerts import (
    QUIET_CANDLES,
    create_breakout_rules,
    create_breakout_strategy,
    list_stored_alerts,
)
from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    close_candle,
    close_candles,
    create_coin,
    create_market_state,
    set_market_time,
)
from tests.factories.rules import BTC_FILTER
from tests.support.queue import run_queued_tasks, take_queued_tasks
from wickline.core.queue import Queue
from wickline.engine.labels import Trend
from wickline.live.tasks import enqueue_due_coins, evaluate_coin

NEXT_STATE_TIME = DEFAULT_END_TIME + 8 * CANDLE_MS


def run_sweep():
    enqueue_due_coins()
    run_queued_tasks(Queue.LIVE)


def test_a_stale_coin_is_not_evaluated(session, user, coin):
    strategy = create_breakout_strategy(session, user)
    close_time = close_candle(session, coin.symbol, 100)
    set_market_time(session, close_time + 2 * CANDLE_MS + 1)

    run_sweep()

    assert list_stored_alerts(session) == []
    assert strategy.last_evaluated_close == DEFAULT_END_TIME


def test_late_candles_open_no_position(session, user, coin):
    strategy = create_breakout_strategy(session, user)
    close_candles(session, coin.symbol, [100, 100, 90, 90, 90])

    run_sweep()

    assert list_stored_alerts(session) == []
    assert strategy.last_evaluated_close == coin.last_close_time


def test_a_candle_that_is_one_bar_behind_still_opens_a_position(session, user, coin):
    create_breakout_strategy(session, user)
    close_candles(session, coin.symbol, [100, 101])

    run_sweep()

    assert [(alert.price, alert.is_late) for alert in list_stored_alerts(session)] == [(100, False)]


def test_an_exit_in_late_candles_is_sent_once_and_marked_late(
    session, user, coin, evaluate_candles
):
    create_breakout_strategy(session, user)
    evaluate_candles(100)
    close_candles(session, coin.symbol, [(100, 100, 94, 96), 96, 96, 96, 96])

    run_sweep()
    evaluate_coin(coin.symbol)

    [_, alert] = list_stored_alerts(session)
    assert (alert.exit_reason, alert.price, alert.is_late) == ("sl", 95, True)


def test_the_sweep_catches_up_on_candles_that_arrived_on_time(session, user, coin):
    create_breakout_strategy(session, user)
    for row in [100, 100, 100, 100, (100, 100, 94, 96)]:
        close_candle(session, coin.symbol, row)

    run_sweep()

    alerts = [(alert.kind, alert.is_late) for alert in list_stored_alerts(session)]
    assert alerts == [("entry", True), ("exit", False)]


def test_the_history_lists_the_alerts_of_a_catch_up_newest_first(
    session, client, user, headers, coin
):
    create_breakout_strategy(session, user)
    for row in [100, (100, 100, 94, 96)] * 3:
        close_candle(session, coin.symbol, row)

    run_sweep()

    alerts = client.get("/alerts", headers=headers).json()["items"]
    expected_times = [DEFAULT_END_TIME + index * CANDLE_MS for index in reversed(range(6))]
    assert [alert["candleTime"] for alert in alerts] == expected_times


def test_the_sweep_enqueues_nothing_for_an_evaluated_coin(session, user, evaluate_candles):
    create_breakout_strategy(session, user)
    evaluate_candles(100)

    enqueue_due_coins()

    assert take_queued_tasks(Queue.LIVE) == []


def test_an_entry_fills_at_the_first_open_after_a_gap(session, user, coin, evaluate_candles):
    strategy = create_breakout_strategy(session, user)
    evaluate_candles(100)
    close_candles(session, coin.symbol, [None] * 12 + [103])

    run_sweep()

    session.refresh(strategy)
    assert strategy.position.entry_price == 103
    assert strategy.position.entry_time == coin.last_close_time - CANDLE_MS


@pytest.mark.parametrize("is_state_first", [True, False])
@pytest.mark.parametrize(("btc_trend", "expected_count"), [(Trend.DOWN, 0), (Trend.UP, 1)])
def test_the_filter_uses_the_state_of_the_same_close_in_either_order(
    session, user, evaluate_candles, is_state_first, btc_trend, expected_count
):
    create_market_state(session, btc_trend=Trend.UP)
    create_breakout_strategy(session, user, create_breakout_rules(filters=BTC_FILTER, max_bars=5))
    evaluate_candles(*[90] * 7)
    steps = [
        lambda: evaluate_candles(100),
        lambda: create_market_state(session, NEXT_STATE_TIME, btc_trend=btc_trend),
    ]

    for step in reversed(steps) if is_state_first else steps:
        step()
        run_sweep()

    assert len(list_stored_alerts(session)) == expected_count


def test_catching_up_stops_at_the_close_without_a_market_state(session, user, coin):
    create_market_state(session)
    rules = create_breakout_rules(filters=BTC_FILTER, max_bars=5)
    strategy = create_breakout_strategy(session, user, rules)
    close_candles(session, coin.symbol, [90] * 8)

    run_sweep()

    session.refresh(strategy)
    assert strategy.last_evaluated_close == NEXT_STATE_TIME - CANDLE_MS


def test_a_strategy_without_filters_does_not_wait(session, user, evaluate_candles):
    create_breakout_strategy(session, user, create_breakout_rules(filters=BTC_FILTER, max_bars=5))
    unfiltered = create_breakout_strategy(session, user)

    evaluate_candles(100)

    assert [alert.strategy_id for alert in list_stored_alerts(session)] == [unfiltered.id]


def test_a_stale_coin_does_not_delay_another(session, user, coin):
    create_coin(session, "SOLUSDT", QUIET_CANDLES)
    for symbol in ("ETHUSDT", "SOLUSDT"):
        create_breakout_strategy(session, user, symbol=symbol)
    close_candle(session, "SOLUSDT", 100)
    close_candles(session, "ETHUSDT", [90, 90, 90, 90, 100])

    run_sweep()

    assert [alert.symbol for alert in list_stored_alerts(session)] == ["ETHUSDT"]
