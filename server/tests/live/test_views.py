import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.alerts import create_breakout_rules, create_breakout_strategy
from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    create_market_state,
    create_sentiment_reading,
    set_market_time,
)
from tests.factories.rules import build_condition, build_groups, create_condition, create_rules
from tests.factories.strategies import DEFAULT_RULES, build_strategy_body, create_strategy
from wickline.engine.rules import MarketFilters, StrategyRules
from wickline.plans.limits import Plan

pytestmark = pytest.mark.usefixtures("coin")

ALL_FILTERS = MarketFilters(btc_agree=True, sentiment="greed", breadth=True)


@pytest.fixture
def user(session):
    return create_user(session, plan=Plan.PLATINUM)


@pytest.fixture
def get_view(client, headers):
    def request_view(strategy):
        response = client.get(f"/strategies/{strategy.id}/live", headers=headers)
        return response.raise_for_status().json()

    return request_view


def list_checks(group):
    return [(item["value"], item["operandValue"], item["holds"]) for item in group["conditions"]]


def test_each_condition_shows_its_values_and_result(session, user, evaluate_candles, get_view):
    rules = create_rules(
        create_condition("close", "crossesAbove", 95, "30m"),
        create_condition("close", "gt", 95, "4h"),
        exit_conditions=[create_condition("close", "lt", "ema200", "1h")],
    )
    strategy = create_breakout_strategy(session, user, rules)
    evaluate_candles(100)

    view = get_view(strategy)

    assert list_checks(view["entryGroups"][0]) == [(100, 95, True), (90, 95, False)]
    assert view["entryGroups"][0]["holds"] is False
    assert list_checks(view["exitGroups"][0]) == [(90, None, False)]


def test_each_filter_shows_its_value_and_result(session, user, get_view):
    create_market_state(session, breadth_up_pct=62)
    create_sentiment_reading(session, 30)
    rules = create_breakout_rules(filters=ALL_FILTERS, max_bars=5)

    assert get_view(create_breakout_strategy(session, user, rules))["filters"] == [
        {"kind": "btcAgree", "holds": True, "value": None, "btcTrend": "up"},
        {"kind": "sentiment", "holds": False, "value": 30, "btcTrend": None},
        {"kind": "breadth", "holds": True, "value": 62, "btcTrend": None},
    ]


def test_the_last_check_is_the_last_evaluated_close(session, user, evaluate_candles, get_view):
    strategy = create_breakout_strategy(session, user)
    assert get_view(strategy)["lastCheckedTime"] is None

    evaluate_candles(90)

    view = get_view(strategy)
    assert (view["state"], view["position"]) == ("active", None)
    assert view["lastCheckedTime"] == DEFAULT_END_TIME + CANDLE_MS
    assert view["nextCheckTime"] == DEFAULT_END_TIME + 2 * CANDLE_MS


def test_a_stale_feed_is_reported(session, user, get_view):
    set_market_time(session, DEFAULT_END_TIME + 3 * CANDLE_MS)

    assert get_view(create_breakout_strategy(session, user))["state"] == "stale"


def test_the_wait_for_the_market_state_is_reported(session, user, get_view):
    rules = create_breakout_rules(filters=ALL_FILTERS, max_bars=5)

    assert get_view(create_breakout_strategy(session, user, rules))["state"] == "waitingForMarket"


def test_a_pending_entry_uses_the_signals_close(session, user, evaluate_candles, get_view):
    strategy = create_breakout_strategy(session, user)
    evaluate_candles(100)

    position = get_view(strategy)["position"]

    assert (position["phase"], position["entryPrice"], position["pct"]) == (
        "entryPending",
        "100",
        None,
    )


def test_an_open_position_shows_its_levels_and_return(session, user, evaluate_candles, get_view):
    rules = create_breakout_rules(stop_loss_pct=5, trailing_pct=10, take_profit_pct=20)
    strategy = create_breakout_strategy(session, user, rules)
    evaluate_candles(101, (100, 112, 100, 110))

    assert get_view(strategy)["position"] == {
        "phase": "open",
        "entryTime": DEFAULT_END_TIME + CANDLE_MS,
        "entryPrice": "100",
        "lastPrice": "110",
        "pct": pytest.approx(9.78, abs=0.005),
        "stopLossPrice": "95",
        "trailingStopPrice": "100.8",
        "takeProfitPrice": "120",
        "barCount": 1,
        "pendingExitReason": None,
    }


def test_the_record_compounds_the_closed_trades(session, user, evaluate_candles, get_view):
    strategy = create_breakout_strategy(session, user)
    evaluate_candles(100, (100, 111, 100, 111), 100, (100, 100, 94, 94))

    record = get_view(strategy)["record"]

    assert [trade["reason"] for trade in record["trades"]] == ["sl", "tp"]
    assert (record["tradeCount"], record["winRate"]) == (2, 50)
    assert record["totalPct"] == pytest.approx(100 * (1.0978 * 0.9481 - 1), abs=0.005)


def test_edited_rules_start_a_new_record(session, user, evaluate_candles, get_view):
    strategy = create_breakout_strategy(session, user)
    evaluate_candles(100, (100, 111, 100, 111))

    strategy.set_rules(strategy.symbol, DEFAULT_RULES)
    session.commit()

    record = get_view(strategy)["record"]
    assert (record["tradeCount"], record["winRate"], record["totalPct"]) == (0, None, 0)


def test_a_timeframe_outside_the_plan_shows_no_values(session, user, get_view):
    strategy = create_strategy(session, user, rules=create_breakout_rules("30m"))
    user.plan = Plan.FREE
    session.commit()

    view = get_view(strategy)

    assert view["state"] == "stopped"
    assert view["entryGroups"][0]["conditions"][0]["value"] is None


def test_another_users_strategy_is_not_found(session, client, user):
    strategy = create_breakout_strategy(session, user)
    headers = build_auth_headers(create_user(session))

    assert client.get(f"/strategies/{strategy.id}/live", headers=headers).status_code == 404


def test_a_summary_counts_the_nearest_group_of_each_live_strategy(session, client, user, headers):
    met, unmet = (build_condition("close", "gt", level) for level in (80, 99))
    groups = build_groups([met, unmet, unmet], [met, unmet])
    rules = StrategyRules.model_validate(build_strategy_body(entryGroups=groups))
    strategy = create_breakout_strategy(session, user, rules)
    create_strategy(session, user)
    create_breakout_strategy(session, create_user(session))

    [summary] = client.get("/live-summaries", headers=headers).json()

    assert summary["strategyId"] == str(strategy.id)
    assert (summary["metConditionCount"], summary["conditionCount"]) == (1, 2)
