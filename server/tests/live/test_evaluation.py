from decimal import Decimal

import pytest
from sqlalchemy import event, select

from tests.factories.alerts import (
    create_breakout_rules,
    create_breakout_strategy,
    create_device,
    list_stored_alerts,
)
from tests.factories.market import CANDLE_MS, DEFAULT_END_TIME, close_candle
from tests.factories.rules import create_condition, create_rules
from tests.factories.strategies import create_strategy
from tests.live.evaluation_process import evaluate_in_new_process
from tests.support.deliveries import run_deliveries
from wickline.core.database import get_engine
from wickline.engine.rules import Direction
from wickline.live.models import LiveTrade
from wickline.live.tasks import evaluate_coin


def test_an_entry_stores_one_alert(session, user, evaluate_candles):
    strategy = create_breakout_strategy(session, user)

    evaluate_candles(100)

    [alert] = list_stored_alerts(session)
    assert (alert.kind, alert.price, alert.candle_time) == ("entry", 100, DEFAULT_END_TIME)
    assert (alert.stop_price, alert.target_price, alert.is_late) == (95, 110, False)
    assert strategy.in_position


def test_an_entry_sends_one_push(session, user, channels, evaluate_candles):
    token = create_device(session, user)
    strategy = create_breakout_strategy(session, user)

    evaluate_candles(100)
    run_deliveries()

    [alert] = list_stored_alerts(session)
    [push] = channels.list_pushes(token)
    assert push["title"] == "ETH long entry"
    assert push["data"]["body"] == {"alertId": str(alert.id), "strategyId": str(strategy.id)}


@pytest.mark.parametrize(("direction", "expected"), [(Direction.LONG, 98), (Direction.SHORT, 102)])
def test_an_entry_quotes_the_nearer_stop(session, user, evaluate_candles, direction, expected):
    rules = create_breakout_rules(direction=direction, stop_loss_pct=5, trailing_pct=2)
    create_breakout_strategy(session, user, rules)

    evaluate_candles(100)

    assert list_stored_alerts(session)[0].stop_price == expected


def test_a_stop_on_the_entry_candle_gives_two_alerts(session, user, evaluate_candles):
    rules = create_breakout_rules(stop_loss_pct=5, take_profit_pct=5)
    create_breakout_strategy(session, user, rules)

    evaluate_candles(100, (100, 106, 94, 103))

    entry_alert, exit_alert = list_stored_alerts(session)
    assert (entry_alert.kind, exit_alert.exit_reason, exit_alert.price) == ("entry", "sl", 95)
    assert exit_alert.round_trip_pct == pytest.approx(-5.19, abs=0.005)


def test_a_trailing_stop_resumes_from_the_stored_peak(session, user, evaluate_candles):
    create_breakout_strategy(session, user, create_breakout_rules(trailing_pct=5))
    evaluate_candles(100, (100, 120, 100, 119))
    close_candle(session, "ETHUSDT", (116, 117, 113, 115))

    evaluate_in_new_process("ETHUSDT")

    alerts = [(alert.kind, alert.price) for alert in list_stored_alerts(session)]
    assert alerts == [("entry", 100), ("exit", 114)]


def test_a_time_exit_quotes_the_close_and_trades_at_the_next_open(session, user, evaluate_candles):
    create_breakout_strategy(session, user, create_breakout_rules(max_bars=1))

    evaluate_candles(100, (101, 104, 101, 104), (97, 98, 97, 98))

    exit_alert = list_stored_alerts(session)[1]
    trade = session.scalars(select(LiveTrade)).one()
    assert (exit_alert.exit_reason, exit_alert.price) == ("time", 104)
    assert (trade.entry_price, trade.exit_price) == (101, 97)


def test_a_pause_between_an_exit_alert_and_its_fill_records_no_trade(
    session, client, user, headers, evaluate_candles
):
    strategy = create_breakout_strategy(session, user, create_breakout_rules(max_bars=1))
    evaluate_candles(100, 101)

    client.post(f"/strategies/{strategy.id}/pause", headers=headers).raise_for_status()
    evaluate_candles(97)

    assert [alert.kind for alert in list_stored_alerts(session)] == ["entry", "exit"]
    assert session.scalars(select(LiveTrade)).all() == []


def test_a_tiny_price_is_stored_exactly(session, user, evaluate_candles):
    rules = create_rules(create_condition("close", "lt", 1, "30m"), max_bars=5)
    create_breakout_strategy(session, user, rules)

    evaluate_candles(0.00000271)

    assert list_stored_alerts(session)[0].price == Decimal("0.00000271")


def test_a_strategy_is_evaluated_only_at_its_own_closes(session, user, evaluate_candles):
    create_breakout_strategy(session, user, create_breakout_rules("1h"))

    evaluate_candles(100, 90, 100, 101)

    [alert] = list_stored_alerts(session)
    assert (alert.price, alert.candle_time) == (101, DEFAULT_END_TIME + 2 * CANDLE_MS)


def test_going_live_starts_from_the_next_close(session, client, user, headers, evaluate_candles):
    strategy = create_strategy(session, user, rules=create_breakout_rules("1h"))
    evaluate_candles(100, 100)
    client.post(f"/strategies/{strategy.id}/live", headers=headers).raise_for_status()

    evaluate_coin("ETHUSDT")
    assert list_stored_alerts(session) == []
    evaluate_candles(101, 102)

    assert [alert.price for alert in list_stored_alerts(session)] == [102]


def test_an_edit_to_a_longer_timeframe_alerts_on_a_candle_with_the_same_open_time(
    session, client, user, headers, evaluate_candles
):
    strategy = create_breakout_strategy(session, user, create_breakout_rules("1h"))
    evaluate_candles(100, 100)
    client.post(f"/strategies/{strategy.id}/pause", headers=headers).raise_for_status()
    strategy.set_rules(strategy.symbol, create_breakout_rules("4h"))
    session.commit()
    client.post(f"/strategies/{strategy.id}/live", headers=headers).raise_for_status()

    evaluate_candles(*[100] * 6)

    candles = [(alert.timeframe, alert.candle_time) for alert in list_stored_alerts(session)]
    assert candles == [("1h", DEFAULT_END_TIME), ("4h", DEFAULT_END_TIME)]


def test_a_coin_that_is_still_loading_is_not_evaluated(session, user, coin, evaluate_candles):
    create_breakout_strategy(session, user)
    coin.history_ready = False
    session.commit()

    evaluate_candles(100)

    assert list_stored_alerts(session) == []


def count_evaluation_queries(symbol):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    evaluate_coin(symbol)
    event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def test_the_query_count_does_not_grow_with_the_strategy_count(session, user, coin, channels):
    create_device(session, user)
    query_counts = []
    for strategy_count in (1, 20):
        for _ in range(strategy_count):
            create_breakout_strategy(session, user)
        close_candle(session, coin.symbol, 100)
        query_counts.append(count_evaluation_queries(coin.symbol))

    assert len(list_stored_alerts(session)) == 21
    assert query_counts[0] == query_counts[1]
