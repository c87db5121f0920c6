from statistics import median

import pytest
from sqlalchemy import update

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.backtests import (
    complete_backtest,
    create_active_rules,
    post_backtest,
    read_backtest,
)
from tests.factories.market import DEFAULT_END_TIME, close_candles, create_coin, set_feed_state
from tests.factories.rules import create_condition
from tests.factories.strategies import create_strategy
from tests.support.queue import run_queued_tasks
from wickline.comparisons.models import Comparison
from wickline.core.jobs import JobStatus
from wickline.core.queue import Queue
from wickline.engine.timeframes import DAY_MS
from wickline.plans.limits import Plan

SYMBOLS = ["BTCUSDT", "ETHUSDT", "SOLUSDT", "XRPUSDT"]


@pytest.fixture
def strategy(session, user):
    for seed, symbol in enumerate(SYMBOLS):
        create_coin(session, symbol, seed=seed, candle_count=400)
    return create_strategy(session, user, rules=create_active_rules())


@pytest.fixture
def run(client, headers, strategy):
    return complete_backtest(client, headers, strategy)


def post_comparison(client, headers, run):
    return client.post(f"/backtests/{run['id']}/comparison", headers=headers)


def complete_comparison(client, headers, run):
    post_comparison(client, headers, run).raise_for_status()
    run_queued_tasks(Queue.JOBS)
    return client.get(f"/backtests/{run['id']}/comparison", headers=headers).json()["result"]


def open_row(client, headers, run, symbol):
    return client.post(f"/backtests/{run['id']}/comparison/coins/{symbol}", headers=headers)


def find_row(result, symbol):
    return next(row for row in result["rows"] if row["symbol"] == symbol)


def assert_row_equals_run(row, run):
    assert row == {field: run[field] for field in row}


def test_each_row_equals_its_single_backtest(client, session, user, headers, run):
    rows = complete_comparison(client, headers, run)["rows"]

    assert sorted(row["symbol"] for row in rows) == SYMBOLS
    for row in rows:
        strategy = create_strategy(session, user, row["symbol"], create_active_rules())
        assert row["trades"] > 0
        assert_row_equals_run(row, complete_backtest(client, headers, strategy))


def test_summary_describes_the_rows(client, headers, run):
    result = complete_comparison(client, headers, run)

    rows = result["rows"]
    returns = [row["totalPct"] for row in rows]
    assert returns == sorted(returns, reverse=True)
    assert result["summary"] == {
        "coinCount": 4,
        "tradedCount": 4,
        "profitableCount": len([pct for pct in returns if pct > 0]),
        "beatHoldCount": len([row for row in rows if row["totalPct"] > row["holdPct"]]),
        "medianPct": median(returns),
        "ownRank": returns.index(run["totalPct"]) + 1,
    }


def test_comparison_uses_the_rules_and_period_of_the_run(client, session, headers, strategy, run):
    strategy.set_rules("ETHUSDT", create_active_rules(direction="short"))
    for symbol in SYMBOLS:
        close_candles(session, symbol, [150] * 8)

    result = complete_comparison(client, headers, run)

    assert {row["period"]["endTime"] for row in result["rows"]} == {DEFAULT_END_TIME}
    assert_row_equals_run(find_row(result, "ETHUSDT"), run)


def test_coin_with_short_history_states_its_period(client, session, headers, run):
    create_coin(session, "ENAUSDT", candle_count=96)

    period = find_row(complete_comparison(client, headers, run), "ENAUSDT")["period"]

    assert (period["startTime"], period["isPartial"]) == (DEFAULT_END_TIME - 2 * DAY_MS, True)


def test_coins_without_usable_history_are_listed_as_skipped(client, session, headers, run):
    create_coin(session, "ADAUSDT", history_ready=False)
    create_coin(session, "ENAUSDT", candle_count=8, end_time=DEFAULT_END_TIME + DAY_MS)

    assert complete_comparison(client, headers, run)["skippedSymbols"] == ["ADAUSDT", "ENAUSDT"]


def test_only_the_users_own_coin_is_included_without_a_rank(client, session, user, headers):
    create_coin(session, "BTCUSDT")
    create_coin(session, "ETHUSDT", rank=None)
    create_coin(session, "SOLUSDT", rank=None)
    run = complete_backtest(client, headers, create_strategy(session, user))

    rows = complete_comparison(client, headers, run)["rows"]

    assert {row["symbol"] for row in rows} == {"BTCUSDT", "ETHUSDT"}


@pytest.mark.parametrize(
    ("indicator", "operand", "is_comparable"),
    [
        ("close", 100, False),
        ("ema50", 100, False),
        ("macd", 0.5, False),
        ("volume", 1000, False),
        ("close", "ema50", True),
        ("macdHist", 0, True),
        ("relativeVolume", 2, True),
    ],
)
def test_value_on_one_coins_scale_prevents_the_comparison(
    client, session, user, headers, indicator, operand, is_comparable
):
    create_coin(session)
    condition = create_condition(indicator, "gt", operand)
    rules = create_active_rules(exit_conditions=[condition])
    run = complete_backtest(client, headers, create_strategy(session, user, rules=rules))

    response = post_comparison(client, headers, run)

    assert run["coinSpecificConditions"] == ([] if is_comparable else [condition.model_dump()])
    assert response.json().get("code") == (None if is_comparable else "coin_specific_rules")


def test_repeated_submission_returns_the_same_comparison(client, headers, run):
    first, second = (post_comparison(client, headers, run).json() for _ in range(2))

    assert first["id"] == second["id"]


def test_failed_comparison_can_be_retried(client, session, headers, run):
    post_comparison(client, headers, run)
    session.execute(update(Comparison).values(status=JobStatus.FAILED))
    session.commit()

    assert complete_comparison(client, headers, run)["summary"]["coinCount"] == 4


def test_user_runs_one_comparison_at_a_time(client, headers, strategy, run):
    second_run = complete_backtest(client, headers, strategy)
    post_comparison(client, headers, run)

    refused = post_comparison(client, headers, second_run)
    run_queued_tasks(Queue.JOBS)

    assert (refused.status_code, refused.json()["code"]) == (409, "comparison_in_progress")
    assert post_comparison(client, headers, second_run).status_code == 201


def test_another_users_comparison_does_not_block_a_submission(client, session, headers, run):
    other_user = create_user(session)
    other_headers = build_auth_headers(other_user)
    other_run = complete_backtest(client, other_headers, create_strategy(session, other_user))
    post_comparison(client, other_headers, other_run)

    assert post_comparison(client, headers, run).status_code == 201


@pytest.mark.parametrize(
    ("months", "timeframe", "limit"), [(24, "1h", "backtestMonths"), (3, "30m", "timeframe")]
)
def test_comparison_follows_the_plan_after_a_downgrade(client, session, months, timeframe, limit):
    create_coin(session)
    user = create_user(session, plan=Plan.PLATINUM)
    headers = build_auth_headers(user)
    strategy = create_strategy(session, user, rules=create_active_rules(timeframe))
    run = complete_backtest(client, headers, strategy, months=months)
    user.plan = Plan.FREE
    session.commit()

    response = post_comparison(client, headers, run)

    assert (response.status_code, response.json()["limit"]) == (403, limit)


def test_unfinished_backtest_is_refused(client, headers, strategy):
    queued_run = post_backtest(client, headers, strategy).json()

    assert post_comparison(client, headers, queued_run).json()["code"] == "backtest_not_done"


def test_comparison_is_refused_during_the_backfill(client, session, headers, run):
    set_feed_state(session, history_ready=False)

    assert post_comparison(client, headers, run).json()["code"] == "history_loading"


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", ""), ("GET", ""), ("POST", "/coins/SOLUSDT")]
)
def test_another_users_comparison_is_not_found(client, session, headers, run, method, suffix):
    complete_comparison(client, headers, run)
    path = f"/backtests/{run['id']}/comparison{suffix}"

    response = client.request(method, path, headers=build_auth_headers(create_user(session)))

    assert response.status_code == 404


def test_row_opens_as_a_full_backtest_of_that_coin(client, session, headers, run):
    row = find_row(complete_comparison(client, headers, run), "SOLUSDT")
    close_candles(session, "SOLUSDT", [150] * 8)

    coin_run_id = open_row(client, headers, run, "solusdt").json()["id"]
    run_queued_tasks(Queue.JOBS)

    coin_run = read_backtest(client, headers, coin_run_id)
    assert_row_equals_run(row, coin_run)
    assert (coin_run["sourceRunId"], coin_run["isOutdated"]) == (run["id"], False)


def test_opening_a_row_again_returns_the_same_run(client, headers, run):
    complete_comparison(client, headers, run)

    first, second = (open_row(client, headers, run, "SOLUSDT").json() for _ in range(2))

    assert first["id"] == second["id"]


def test_row_of_the_runs_own_coin_opens_that_run(client, headers, run):
    complete_comparison(client, headers, run)

    assert open_row(client, headers, run, "ETHUSDT").json()["id"] == run["id"]


def test_opening_a_row_keeps_the_strategys_last_backtest(client, headers, strategy, run):
    complete_comparison(client, headers, run)

    open_row(client, headers, run, "SOLUSDT")
    run_queued_tasks(Queue.JOBS)

    response = client.get(f"/strategies/{strategy.id}", headers=headers)
    assert response.json()["lastBacktest"]["runId"] == run["id"]


def test_coin_outside_the_comparison_is_not_found(client, headers, run):
    complete_comparison(client, headers, run)

    assert open_row(client, headers, run, "DOGEUSDT").status_code == 404
