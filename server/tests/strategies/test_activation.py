from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.market import DEFAULT_END_TIME, create_coin, set_market_time
from tests.factories.rules import create_condition, create_rules
from tests.factories.strategies import build_strategy_body, create_live_strategy, create_strategy
from wickline.engine.simulation import FLAT_POSITION, ExitReason, Position, PositionPhase
from wickline.engine.timeframes import HOUR_MS, MINUTE_MS
from wickline.plans.limits import Plan
from wickline.strategies.activation import enforce_plan_limits, pause_strategies
from wickline.strategies.models import PauseReason, Strategy, StrategyStatus

OPEN_POSITION = Position(PositionPhase.OPEN, DEFAULT_END_TIME, 100.0, 104.0, 3)
EXIT_PENDING_POSITION = Position(PositionPhase.EXIT_PENDING, 0, 100.0, 104.0, 3, ExitReason.SIGNAL)


def create_timeframe_rules(timeframe):
    return create_rules(create_condition("rsi", "lt", 30, timeframe), stop_loss_pct=2)


def post_action(client, headers, strategy, action):
    return client.post(f"/strategies/{strategy.id}/{action}", headers=headers)


def change_plan(session, user, plan):
    user.plan = plan
    enforce_plan_limits(session, user)
    session.commit()


def list_pause_reasons(strategies):
    return [strategy.pause_reason for strategy in strategies]


@pytest.mark.parametrize(("timeframe", "elapsed_hours"), [("1h", 1), ("4h", 0)])
def test_going_live_starts_flat_from_the_next_close(
    client, session, user, headers, timeframe, elapsed_hours
):
    strategy = create_strategy(session, user, rules=create_timeframe_rules(timeframe))
    market_time = DEFAULT_END_TIME + 95 * MINUTE_MS
    set_market_time(session, market_time)

    body = post_action(client, headers, strategy, "live").json()

    session.refresh(strategy)
    assert (body["status"], strategy.position) == ("live", FLAT_POSITION)
    assert strategy.last_evaluated_close == DEFAULT_END_TIME + elapsed_hours * HOUR_MS
    assert body["liveSince"] >= market_time


@pytest.mark.parametrize(("plan", "limit"), [(Plan.FREE, 2), (Plan.PRO, 15), (Plan.PLATINUM, 50)])
def test_going_live_over_the_plans_limit_is_refused(client, session, plan, limit):
    user = create_user(session, plan=plan)
    for _ in range(limit - 1):
        create_live_strategy(session, user)
    headers = build_auth_headers(user)

    accepted = post_action(client, headers, create_strategy(session, user), "live")
    refused = post_action(client, headers, create_strategy(session, user), "live")

    assert (accepted.status_code, refused.status_code) == (200, 403)
    assert "limit reached" in refused.json()["message"]
    assert refused.json()["limit"] == "liveStrategies"


def test_concurrent_requests_never_exceed_the_limit(client, session, user, headers):
    strategies = [create_strategy(session, user) for _ in range(8)]

    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(
            lambda strategy: post_action(client, headers, strategy, "live"), strategies
        )

    assert sorted(response.status_code for response in responses) == [200] * 2 + [403] * 6


def test_going_live_again_at_the_limit_keeps_the_position(client, session, user, headers):
    create_live_strategy(session, user)
    strategy = create_live_strategy(session, user, position=OPEN_POSITION)

    response = post_action(client, headers, strategy, "live")

    session.refresh(strategy)
    assert response.status_code == 200
    assert (strategy.position, strategy.last_evaluated_close) == (OPEN_POSITION, 0)


@pytest.mark.parametrize(
    ("coin_values", "code"),
    [({"active": False}, "coin_delisted"), ({"history_ready": False}, "history_loading")],
)
def test_going_live_needs_a_ready_coin(client, session, user, headers, coin_values, code):
    create_coin(session, "SOLUSDT", candle_count=8, **coin_values)

    response = post_action(client, headers, create_strategy(session, user, "SOLUSDT"), "live")

    assert (response.status_code, response.json()["code"]) == (409, code)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (FLAT_POSITION, False),
        (Position(PositionPhase.ENTRY_PENDING), True),
        (OPEN_POSITION, True),
        (EXIT_PENDING_POSITION, False),
    ],
    ids=list(PositionPhase),
)
def test_strategy_is_in_position_between_its_alerts(
    client, session, user, headers, position, expected
):
    create_live_strategy(session, user, position=position)

    assert client.get("/strategies", headers=headers).json()[0]["inPosition"] is expected


def test_an_exit_that_has_yet_to_fill_is_reported(client, session, user, headers):
    create_live_strategy(session, user, position=EXIT_PENDING_POSITION)

    assert client.get("/strategies", headers=headers).json()[0]["isExitPending"] is True


def test_pausing_ends_the_open_position(client, session, user, headers):
    strategy = create_live_strategy(session, user, position=OPEN_POSITION)

    body = post_action(client, headers, strategy, "pause").json()

    session.refresh(strategy)
    assert (body["status"], body["pauseReason"], body["inPosition"]) == ("paused", "user", False)
    assert strategy.position == FLAT_POSITION


def test_pausing_a_draft_changes_nothing(client, session, user, headers):
    body = post_action(client, headers, create_strategy(session, user), "pause").json()

    assert (body["status"], body["pauseReason"]) == ("draft", None)


def test_resuming_skips_the_closes_of_the_pause(client, session, user, headers):
    strategy = create_live_strategy(session, user, DEFAULT_END_TIME - 10 * HOUR_MS)
    post_action(client, headers, strategy, "pause")

    body = post_action(client, headers, strategy, "live").json()

    session.refresh(strategy)
    assert (body["pauseReason"], body["version"]) == (None, 1)
    assert strategy.last_evaluated_close == DEFAULT_END_TIME


def test_pausing_by_coin_affects_only_its_live_strategies(session, user):
    strategies = [
        create_live_strategy(session, user, symbol="SOLUSDT"),
        create_strategy(session, user, symbol="SOLUSDT"),
        create_live_strategy(session, user, symbol="ETHUSDT"),
    ]

    pause_strategies(session, PauseReason.DELISTED, Strategy.symbol == "SOLUSDT")

    assert list_pause_reasons(strategies) == [PauseReason.DELISTED, None, None]


def test_downgrade_pauses_the_newest_strategies(session):
    user = create_user(session, plan=Plan.PRO)
    strategies = [create_live_strategy(session, user, position=OPEN_POSITION) for _ in range(10)]

    change_plan(session, user, Plan.FREE)

    assert list_pause_reasons(strategies) == [None] * 2 + [PauseReason.PLAN_LIMIT] * 8
    assert [strategy.in_position for strategy in strategies] == [True] * 2 + [False] * 8


def test_downgrade_pauses_30m_strategies_before_counting(session):
    user = create_user(session, plan=Plan.PLATINUM)
    strategies = [
        create_live_strategy(session, user, rules=create_timeframe_rules(timeframe))
        for timeframe in ("30m", "1h", "4h", "1h")
    ]

    change_plan(session, user, Plan.FREE)

    expected = [PauseReason.TIMEFRAME, None, None, PauseReason.PLAN_LIMIT]
    assert list_pause_reasons(strategies) == expected


def test_downgrade_ignores_other_users(session):
    platinum_user = create_user(session, plan=Plan.PLATINUM)
    rules = create_timeframe_rules("30m")
    strategies = [create_live_strategy(session, platinum_user, rules=rules) for _ in range(3)]

    change_plan(session, create_user(session, plan=Plan.PRO), Plan.FREE)

    assert list_pause_reasons(strategies) == [None] * 3


def test_upgrade_resumes_nothing(session):
    user = create_user(session, plan=Plan.PRO)
    *_, newest = [create_live_strategy(session, user) for _ in range(3)]
    change_plan(session, user, Plan.FREE)

    change_plan(session, user, Plan.PRO)

    assert newest.status is StrategyStatus.PAUSED


def test_30m_strategy_cannot_go_live_below_platinum(client, session, user, headers):
    strategy = create_strategy(session, user, rules=create_timeframe_rules("30m"))

    response = post_action(client, headers, strategy, "live")

    assert (response.status_code, response.json()["limit"]) == (403, "timeframe")


def test_30m_strategy_is_invalid_below_platinum_until_edited(client, session, user, headers):
    path = f"/strategies/{create_strategy(session, user, rules=create_timeframe_rules('30m')).id}"

    before = client.get(path, headers=headers).json()
    after = client.put(path, json=build_strategy_body(version=1), headers=headers).json()

    assert (before["isAllowedOnPlan"], after["isAllowedOnPlan"]) == (False, True)
