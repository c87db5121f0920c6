from uuid import uuid4

import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.backtests import complete_backtest, create_active_rules, post_backtest
from tests.factories.market import create_coin, set_feed_state
from tests.factories.rules import BTC_FILTER
from tests.factories.strategies import create_strategy
from wickline.plans.limits import Plan


@pytest.fixture
def strategy(session, user):
    create_coin(session)
    return create_strategy(session, user)


def test_new_run_is_queued_without_a_result(client, headers, strategy):
    response = post_backtest(client, headers, strategy, months=2)

    assert response.status_code == 201
    run = response.json()
    assert (run["strategyId"], run["months"], run["status"]) == (str(strategy.id), 2, "queued")
    assert (run["trades"], run["totalPct"], run["tradesList"]) == (None, None, [])


@pytest.mark.parametrize(("plan", "months"), [(Plan.FREE, 3), (Plan.PRO, 24), (Plan.PLATINUM, 24)])
def test_months_default_to_the_plan_limit(client, session, plan, months):
    create_coin(session)
    user = create_user(session, plan=plan)

    response = post_backtest(client, build_auth_headers(user), create_strategy(session, user))

    assert response.json()["months"] == months


@pytest.mark.parametrize(("plan", "months"), [(Plan.FREE, 4), (Plan.PRO, 25), (Plan.PLATINUM, 36)])
def test_months_beyond_the_plan_are_a_plan_limit(client, session, plan, months):
    create_coin(session)
    user = create_user(session, plan=plan)
    strategy = create_strategy(session, user)

    response = post_backtest(client, build_auth_headers(user), strategy, months=months)

    assert (response.status_code, response.json()["limit"]) == (403, "backtestMonths")
    assert "limit reached" in response.json()["message"]


def test_30m_strategy_needs_platinum(client, session, user, headers):
    create_coin(session)
    strategy = create_strategy(session, user, rules=create_active_rules("30m"))

    response = post_backtest(client, headers, strategy)

    assert (response.status_code, response.json()["limit"]) == (403, "timeframe")


@pytest.mark.parametrize("months", [0, -1, 1.5, "3", True, 10**30])
def test_invalid_months_name_the_field(client, headers, strategy, months):
    response = post_backtest(client, headers, strategy, months=months)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "months"


def test_unknown_strategy_is_not_found(client, headers):
    response = client.post("/backtests", json={"strategyId": str(uuid4())}, headers=headers)

    assert response.status_code == 404


def test_another_users_strategy_is_not_found(client, session, strategy):
    other_headers = build_auth_headers(create_user(session))

    assert post_backtest(client, other_headers, strategy).status_code == 404


def test_another_users_run_is_not_found(client, session, headers, strategy):
    run = complete_backtest(client, headers, strategy)
    other_headers = build_auth_headers(create_user(session))

    assert client.get(f"/backtests/{run['id']}", headers=other_headers).status_code == 404


@pytest.mark.parametrize(
    ("coin_state", "code"),
    [({"history_ready": False}, "history_loading"), ({"active": False}, "coin_delisted")],
)
def test_unavailable_coin_is_refused_with_the_reason(
    client, session, user, headers, coin_state, code
):
    create_coin(session, **coin_state)

    response = post_backtest(client, headers, create_strategy(session, user))

    assert (response.status_code, response.json()["code"]) == (409, code)


def test_market_filter_is_refused_until_the_market_history_is_ready(client, session, user, headers):
    create_coin(session)
    set_feed_state(session, history_ready=False)
    rules = create_active_rules(filters=BTC_FILTER)

    response = post_backtest(client, headers, create_strategy(session, user, rules=rules))

    assert (response.status_code, response.json()["code"]) == (409, "history_loading")


def test_submissions_are_rate_limited(client, headers, strategy, override_settings):
    override_settings(job_submissions_per_minute=2)

    statuses = [post_backtest(client, headers, strategy).status_code for _ in range(3)]

    assert statuses == [201, 201, 429]
