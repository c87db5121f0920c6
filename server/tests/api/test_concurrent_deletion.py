"""The deletion of an account or a strategy, while another transaction writes its rows."""

from uuid import UUID

import pytest
from sqlalchemy import select, text, update

from tests.factories.accounts import create_user
from tests.factories.alerts import create_alerts, list_stored_alerts
from tests.factories.backtests import create_active_rules, post_backtest
from tests.factories.market import create_coin
from tests.factories.strategies import create_live_strategy, create_strategy
from tests.support.locks import run_blocked_actions
from tests.support.queue import run_queued_tasks
from wickline.accounts.models import User
from wickline.accounts.service import delete_user
from wickline.alerts.history import mark_read_through
from wickline.alerts.models import Alert
from wickline.core.database import open_transaction
from wickline.core.queue import Queue
from wickline.strategies.activation import pause_strategies
from wickline.strategies.models import PauseReason, Strategy
from wickline.strategies.service import delete_strategy


def request_during_deletion(user, send_request):
    [response] = run_blocked_actions(
        lambda session: delete_user(session, session.get(User, user.id)), send_request
    )
    return response


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/me/favorites/ETHUSDT"),
        ("DELETE", "/me"),
        ("DELETE", "/strategies/{strategy_id}"),
        ("POST", "/strategies/{strategy_id}/pause"),
    ],
)
def test_a_write_during_the_deletion_of_its_account_is_unauthorized(
    client, session, user, headers, method, path
):
    create_coin(session, candle_count=2)
    url = path.format(strategy_id=create_live_strategy(session, user).id)

    response = request_during_deletion(user, lambda: client.request(method, url, headers=headers))

    assert response.status_code == 401


def test_a_reset_code_request_during_the_deletion_succeeds(client, session, override_settings):
    override_settings(smtp_host="127.0.0.1")
    user = create_user(session, password_hash="hash")

    response = request_during_deletion(
        user, lambda: client.post("/auth/password-reset/code", json={"email": user.email})
    )

    assert response.status_code == 204


def test_an_account_is_deleted_while_a_delisting_pauses_its_strategies(
    client, session, user, headers
):
    # The deletion locks these rows in insertion order, and the pause in `id` order.
    _, middle, _ = (create_live_strategy(session, user, id=UUID(int=value)) for value in (3, 2, 1))

    def pause_delisted_strategies():
        with open_transaction() as ingest_session:
            return pause_strategies(ingest_session, PauseReason.DELISTED)

    paused_strategies, response = run_blocked_actions(
        lambda blocker: blocker.get(Strategy, middle.id, with_for_update=True),
        pause_delisted_strategies,
        lambda: client.delete("/me", headers=headers),
    )

    assert (len(paused_strategies), response.status_code) == (3, 204)


def test_a_strategy_is_deleted_while_its_alerts_are_marked_read(session, user):
    _, middle_id, newest_id = create_alerts(session, user, count=3)
    strategy_id = session.scalar(select(Strategy.id))
    # The two statements use different indexes, which then have opposite orders.
    session.execute(update(Alert).values(candle_time=-Alert.sequence))
    session.commit()

    def call_with_index_scans(service_function, row_id):
        with open_transaction() as request_session:
            request_session.execute(text("SET LOCAL enable_seqscan = off"))
            request_session.execute(text("SET LOCAL enable_bitmapscan = off"))
            service_function(request_session, request_session.get(User, user.id), row_id)

    run_blocked_actions(
        lambda blocker: blocker.get(Alert, middle_id, with_for_update=True),
        lambda: call_with_index_scans(mark_read_through, newest_id),
        lambda: call_with_index_scans(delete_strategy, strategy_id),
    )

    alerts = [(alert.is_read, alert.strategy_id) for alert in list_stored_alerts(session)]
    assert alerts == [(True, None)] * 3


def test_a_strategy_is_deleted_while_its_backtest_stores_a_result(client, session, user, headers):
    create_coin(session)
    strategy = create_strategy(session, user, rules=create_active_rules())
    post_backtest(client, headers, strategy).raise_for_status()

    # The table lock stops the worker after it has locked the run, and before its last write.
    _, response = run_blocked_actions(
        lambda blocker: blocker.execute(text("LOCK TABLE significance_tests IN SHARE MODE")),
        lambda: run_queued_tasks(Queue.JOBS),
        lambda: client.delete(f"/strategies/{strategy.id}", headers=headers),
    )

    assert response.status_code == 204
