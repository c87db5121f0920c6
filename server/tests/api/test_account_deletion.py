import pytest
from sqlalchemy import exists, select

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.alerts import create_alerts, create_device
from tests.factories.backtests import complete_backtest, create_active_rules, post_backtest
from tests.factories.finder import create_finder_job
from tests.factories.market import create_coin
from tests.factories.strategies import create_strategy
from tests.support.deliveries import run_deliveries
from tests.support.queue import run_queued_tasks
from wickline.accounts.models import PasswordReset
from wickline.core.clock import get_wall_time
from wickline.core.queue import Queue
from wickline.live.models import LiveTrade
from wickline.models import metadata

MARKET_TABLE_NAMES = {
    "candles",
    "coins",
    "feed_state",
    "market_states",
    "sentiment_readings",
    "snapshots",
}
USER_TABLE_NAMES = set(metadata.tables) - MARKET_TABLE_NAMES


@pytest.fixture
def strategy(session, user):
    create_coin(session)
    return create_strategy(session, user, rules=create_active_rules())


def list_filled_user_tables(session):
    return {
        name
        for name in USER_TABLE_NAMES
        if session.scalar(select(exists().select_from(metadata.tables[name])))
    }


def fill_user_tables(client, session, user, strategy):
    headers = build_auth_headers(user)
    run = complete_backtest(client, headers, strategy)
    client.post(f"/backtests/{run['id']}/comparison", headers=headers)
    client.put("/me/favorites/ETHUSDT", headers=headers)
    create_finder_job(session, user)
    create_device(session, user)
    create_alerts(session, user)
    fills = {"entry_time": 0, "entry_price": 1, "exit_time": 1, "exit_price": 2}
    session.add(LiveTrade(strategy_id=strategy.id, rules_digest="", pct=1, reason="tp", **fills))
    session.add(PasswordReset(user_id=user.id, code_hash="hash", expires_at=get_wall_time()))
    session.commit()


@pytest.mark.usefixtures("channels")
def test_no_table_keeps_a_row_of_a_deleted_user(client, session, user, headers, strategy):
    fill_user_tables(client, session, user, strategy)
    assert list_filled_user_tables(session) == USER_TABLE_NAMES

    client.delete("/me", headers=headers)

    assert list_filled_user_tables(session) == set()


def test_deletion_ends_the_token(client, headers):
    client.delete("/me", headers=headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_deletion_keeps_other_accounts(client, session, headers, strategy):
    other_user = create_user(session)
    create_strategy(session, other_user)

    client.delete("/me", headers=headers)

    assert len(client.get("/strategies", headers=build_auth_headers(other_user)).json()) == 1


def test_a_queued_job_of_a_deleted_user_stores_nothing(client, session, headers, strategy):
    post_backtest(client, headers, strategy).raise_for_status()

    client.delete("/me", headers=headers)
    run_queued_tasks(Queue.JOBS)

    assert list_filled_user_tables(session) == set()


def test_a_queued_alert_of_a_deleted_user_is_not_sent(client, session, user, headers, channels):
    token = create_device(session, user)
    create_alerts(session, user)

    client.delete("/me", headers=headers)
    run_deliveries()

    assert channels.list_pushes(token) == []
