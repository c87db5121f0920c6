"""Evaluations that overlap with each other, with a crash, or with a user's request."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.alerts import (
    create_breakout_rules,
    create_breakout_strategy,
    create_device,
    link_chat,
    list_stored_alerts,
)
from tests.factories.market import DEFAULT_END_TIME, close_candle
from tests.factories.strategies import create_strategy
from tests.live.evaluation_process import evaluate_in_new_process
from tests.support.deliveries import run_deliveries
from tests.support.locks import run_blocked_actions
from tests.support.queue import run_queued_tasks
from wickline.accounts.models import User
from wickline.alerts.models import AlertChannel
from wickline.alerts.tasks import deliver_due_alerts
from wickline.core.database import create_session, open_transaction
from wickline.core.queue import Queue
from wickline.engine.simulation import FLAT_POSITION
from wickline.live.evaluation import evaluate_strategies
from wickline.live.tasks import enqueue_due_coins, evaluate_coin
from wickline.strategies.activation import activate_strategy, pause_strategies
from wickline.strategies.models import PauseReason
from wickline.strategies.service import delete_strategy, lock_strategy


@pytest.fixture
def strategy(session, user, coin):
    """A live strategy whose entry candle is stored and not yet evaluated."""
    live_strategy = create_breakout_strategy(session, user)
    close_candle(session, coin.symbol, 100)
    return live_strategy


def run_during_evaluation(action):
    """Start `action` while an evaluation is uncommitted, and commit once it waits for a lock."""
    [result] = run_blocked_actions(lambda session: evaluate_strategies(session, "ETHUSDT"), action)
    return result


def test_a_close_that_reaches_two_workers_and_a_restart_alerts_once(
    session, user, strategy, channels
):
    token, chat_id = create_device(session, user), link_chat(session, user)

    run_during_evaluation(lambda: evaluate_coin("ETHUSDT"))
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(deliver_due_alerts, [*AlertChannel, *AlertChannel]))
    evaluate_in_new_process("ETHUSDT")
    run_deliveries()

    assert len(list_stored_alerts(session)) == 1
    assert len(channels.list_pushes(token)) == 1
    assert len(channels.list_chat_messages(chat_id)) == 1


def test_a_crash_before_commit_stores_neither_position_nor_alert(session, strategy):
    with create_session() as worker_session:
        evaluate_strategies(worker_session, "ETHUSDT")

    assert list_stored_alerts(session) == []
    assert strategy.position == FLAT_POSITION
    evaluate_coin("ETHUSDT")
    assert len(list_stored_alerts(session)) == 1


def test_a_repeated_transition_is_suppressed_by_its_key(session, user, strategy, channels):
    token = create_device(session, user)
    evaluate_coin("ETHUSDT")
    session.refresh(strategy)
    strategy.position, strategy.last_evaluated_close = FLAT_POSITION, DEFAULT_END_TIME
    session.commit()

    evaluate_coin("ETHUSDT")
    run_deliveries()

    assert len(list_stored_alerts(session)) == len(channels.list_pushes(token)) == 1


@pytest.mark.parametrize(
    "stop_strategy",
    [
        pytest.param(lambda session, *_: pause_strategies(session, PauseReason.USER), id="pause"),
        pytest.param(delete_strategy, id="delete"),
    ],
)
def test_a_stop_that_starts_before_the_close_prevents_the_alert(
    session, user, strategy, stop_strategy
):
    with open_transaction() as request_session:
        stop_strategy(request_session, user, strategy.id)
        evaluate_coin("ETHUSDT")
    evaluate_coin("ETHUSDT")

    assert list_stored_alerts(session) == []


def test_a_pause_during_evaluation_ends_the_new_position(session, client, headers, strategy):
    path = f"/strategies/{strategy.id}/pause"

    response = run_during_evaluation(lambda: client.post(path, headers=headers))

    assert (response.json()["status"], response.json()["inPosition"]) == ("paused", False)
    assert len(list_stored_alerts(session)) == 1
    assert strategy.position == FLAT_POSITION


def test_a_delete_during_evaluation_keeps_the_alert(session, client, headers, strategy):
    path = f"/strategies/{strategy.id}"

    run_during_evaluation(lambda: client.delete(path, headers=headers)).raise_for_status()

    assert [alert.strategy_id for alert in list_stored_alerts(session)] == [None]


def test_an_account_deletion_during_evaluation_erases_the_alert(session, client, headers, strategy):
    run_during_evaluation(lambda: client.delete("/me", headers=headers)).raise_for_status()

    assert list_stored_alerts(session) == []


def test_going_live_during_a_close_does_not_act_on_it(session, user, coin, evaluate_candles):
    draft = create_strategy(session, user, rules=create_breakout_rules("1h"))
    evaluate_candles(100)
    close_candle(session, coin.symbol, 100)

    with open_transaction() as request_session:
        activate_strategy(request_session, request_session.get(User, user.id), draft.id)
        evaluate_coin(coin.symbol)
    evaluate_coin(coin.symbol)

    assert list_stored_alerts(session) == []


@pytest.mark.parametrize(
    "lock_row",
    [
        pytest.param(lock_strategy, id="strategy"),
        pytest.param(
            lambda session, user, _: session.get(User, user.id, with_for_update=True), id="user"
        ),
    ],
)
def test_a_strategy_skipped_for_a_locked_row_is_evaluated_by_the_sweep(
    session, user, strategy, lock_row
):
    with open_transaction() as request_session:
        lock_row(request_session, user, strategy.id)
        evaluate_coin("ETHUSDT")
    assert list_stored_alerts(session) == []

    enqueue_due_coins()
    run_queued_tasks(Queue.LIVE)

    assert len(list_stored_alerts(session)) == 1
