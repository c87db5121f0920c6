import pytest
from sqlalchemy import select, update

from tests.factories.backtests import (
    ACTIVE_EXITS,
    complete_backtest,
    create_active_rules,
    post_backtest,
    read_backtest,
)
from tests.factories.market import (
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
)
from tests.factories.rules import BTC_FILTER, create_condition, create_rules
from tests.factories.strategies import build_strategy_body, create_strategy
from tests.support.queue import run_queued_tasks, take_queued_tasks
from wickline.backtests import tasks
from wickline.backtests.models import BacktestRun
from wickline.backtests.service import RUN_RETENTION
from wickline.core.clock import get_wall_time
from wickline.core.queue import Queue
from wickline.engine.labels import Trend
from wickline.engine.timeframes import DAY_MS, HOUR_MS

CANDLES_PER_DAY = 48
BREAKOUT_RULES = create_rules(
    create_condition("close", "crossesAbove", 100), take_profit_pct=4, stop_loss_pct=2
)
ALWAYS_TRUE = create_condition("close", "gt", 0)


def repeat_as_hours(rows):
    """Return 30m rows whose 1h candles equal `rows`."""
    return [row for row in rows for _ in range(2)]


@pytest.fixture
def strategy(session, user):
    create_coin(session, candle_count=45 * CANDLES_PER_DAY)
    return create_strategy(session, user, rules=create_active_rules())


def test_result_holds_the_closed_trade_and_its_metrics(client, session, user, headers):
    create_coin(session, candles=repeat_as_hours([99, 101, (100, 105, 100, 104), 104]))
    strategy = create_strategy(session, user, rules=BREAKOUT_RULES)

    run = complete_backtest(client, headers, strategy)

    fill_time = DEFAULT_END_TIME - 2 * HOUR_MS
    expected_pct = pytest.approx(3.79220779)
    assert run["tradesList"] == [
        {
            "entryTime": fill_time,
            "entryPrice": "100",
            "exitTime": fill_time,
            "exitPrice": "104",
            "pct": expected_pct,
            "reason": "tp",
        }
    ]
    assert (run["status"], run["trades"], run["winRate"]) == ("done", 1, 100)
    assert (run["ciLow"], run["ciHigh"]) == pytest.approx((20.654931, 100))
    assert (run["avgPct"], run["totalPct"]) == (expected_pct, expected_pct)
    assert run["holdPct"] == pytest.approx(100 * (104 * 0.999 / (99 * 1.001) - 1))


def test_open_position_is_listed_apart_and_counts_in_the_total(client, session, user, headers):
    create_coin(session, candles=repeat_as_hours([99, 101, (100, 102, 100, 102)]))
    strategy = create_strategy(session, user, rules=BREAKOUT_RULES)

    run = complete_backtest(client, headers, strategy)

    assert (run["trades"], run["winRate"], run["tradesList"]) == (0, None, [])
    assert (run["openTrade"]["entryPrice"], run["openTrade"]["lastPrice"]) == ("100", "102")
    assert run["totalPct"] == pytest.approx(run["openTrade"]["pct"])


def test_tiny_prices_keep_their_digits(client, session, user, headers):
    create_coin(session, candles=[0.00000271] * 8)
    rules = create_rules(ALWAYS_TRUE, **ACTIVE_EXITS)

    run = complete_backtest(client, headers, create_strategy(session, user, rules=rules))

    assert run["openTrade"]["entryPrice"] == "0.00000271"


def test_only_the_last_20_trades_are_listed(client, headers, strategy):
    run = complete_backtest(client, headers, strategy)

    assert run["trades"] > 20
    assert len(run["tradesList"]) == 20


def test_equity_curve_is_downsampled_and_keeps_the_worst_drawdown(client, headers, strategy):
    run = complete_backtest(client, headers, strategy)

    equity = [100 + point["strategyPct"] for point in run["equityCurve"]]
    drawdown = max(100 * (1 - value / max(equity[: i + 1])) for i, value in enumerate(equity))
    assert len(equity) <= 300
    assert drawdown == pytest.approx(run["maxDrawdownPct"])


def test_period_starts_calendar_months_before_the_last_close(client, headers, strategy):
    run = complete_backtest(client, headers, strategy, months=1)

    assert run["period"] == {
        "startTime": DEFAULT_END_TIME - 31 * DAY_MS,
        "endTime": DEFAULT_END_TIME,
        "isPartial": False,
    }


def test_short_history_states_the_period_that_it_covers(client, headers, strategy):
    period = complete_backtest(client, headers, strategy, months=3)["period"]

    assert (period["startTime"], period["isPartial"]) == (DEFAULT_END_TIME - 45 * DAY_MS, True)


def test_run_keeps_the_rules_and_period_of_its_submission(client, session, headers, strategy):
    expected = complete_backtest(client, headers, strategy)
    run_id = post_backtest(client, headers, strategy).json()["id"]

    strategy.set_rules("ETHUSDT", create_active_rules(direction="short"))
    close_candles(session, "ETHUSDT", [150] * 8)
    run_queued_tasks(Queue.JOBS)

    run = read_backtest(client, headers, run_id)
    for field in ("rules", "period", "totalPct", "tradesList", "significance"):
        assert run[field] == expected[field]


def test_run_is_outdated_after_an_edit(client, headers, strategy):
    run = complete_backtest(client, headers, strategy)
    edit = build_strategy_body(version=strategy.version)

    client.put(f"/strategies/{strategy.id}", json=edit, headers=headers).raise_for_status()

    assert run["isOutdated"] is False
    assert read_backtest(client, headers, run["id"])["isOutdated"] is True


def test_strategy_shows_its_last_backtest(client, headers, strategy):
    run = complete_backtest(client, headers, strategy)

    summary = client.get(f"/strategies/{strategy.id}", headers=headers).json()["lastBacktest"]

    assert (summary["runId"], summary["totalPct"]) == (run["id"], run["totalPct"])
    assert summary["sparkline"][-1] == round(run["totalPct"], 2)


def test_earlier_run_that_finishes_later_keeps_the_last_backtest(client, headers, strategy):
    earlier_id, later_id = (post_backtest(client, headers, strategy).json()["id"] for _ in range(2))

    tasks.run_backtest(later_id)
    tasks.run_backtest(earlier_id)

    summary = client.get(f"/strategies/{strategy.id}", headers=headers).json()["lastBacktest"]
    assert summary["runId"] == later_id


def test_run_is_done_before_its_significance_test(client, headers, strategy):
    run_id = post_backtest(client, headers, strategy).json()["id"]
    take_queued_tasks(Queue.JOBS)

    tasks.run_backtest(run_id)

    run = read_backtest(client, headers, run_id)
    assert (run["status"], run["significanceStatus"]) == ("done", "queued")
    assert run["significance"] is None


def test_entries_that_precede_every_rise_beat_random_timing(client, session, user, headers):
    hours = []
    for quiet_hour_count in range(5, 30):
        hours += [99] * quiet_hour_count + [101, (101, 110, 101, 110)]
    create_coin(session, candles=repeat_as_hours(hours))

    run = complete_backtest(client, headers, create_strategy(session, user, rules=BREAKOUT_RULES))

    assert (run["significanceStatus"], run["significance"]["isSignificant"]) == ("done", True)


def test_run_without_trades_shows_how_often_each_condition_held(client, session, user, headers):
    create_coin(session, candle_count=200)
    never_true = create_condition("ema200", "gt", 0)
    rules = create_rules(ALWAYS_TRUE, never_true, **ACTIVE_EXITS)

    run = complete_backtest(client, headers, create_strategy(session, user, rules=rules))

    conditions = run["entryFrequencies"]["groups"][0]["conditions"]
    assert [(item["heldCount"], item["definedCount"]) for item in conditions] == [
        (100, 100),
        (0, 0),
    ]
    assert run["significanceStatus"] is None


@pytest.mark.parametrize(("btc_trend", "has_trades"), [(Trend.UP, True), (Trend.DOWN, False)])
def test_market_filter_uses_the_stored_state(client, session, user, headers, btc_trend, has_trades):
    create_coin(session)
    for index in range(10):
        create_market_state(session, DEFAULT_END_TIME - index * 4 * HOUR_MS, btc_trend=btc_trend)
    rules = create_rules(ALWAYS_TRUE, filters=BTC_FILTER, **ACTIVE_EXITS)

    run = complete_backtest(client, headers, create_strategy(session, user, rules=rules))

    assert (run["trades"] > 0) is has_trades


def test_coin_without_a_closed_bar_fails_with_the_reason(client, session, user, headers):
    create_coin(session, candles=[100], end_time=DEFAULT_END_TIME + HOUR_MS // 2)

    run = complete_backtest(client, headers, create_strategy(session, user))

    assert run["status"] == "failed"
    assert run["error"] == "This coin has no closed 1h candle in the period yet."


def test_deleting_the_strategy_deletes_its_queued_run(client, headers, strategy):
    run_id = post_backtest(client, headers, strategy).json()["id"]

    client.delete(f"/strategies/{strategy.id}", headers=headers).raise_for_status()
    run_queued_tasks(Queue.JOBS)

    assert client.get(f"/backtests/{run_id}", headers=headers).status_code == 404


def test_only_old_runs_that_were_superseded_expire(client, session, headers, strategy):
    _, recent_id, last_id = (complete_backtest(client, headers, strategy)["id"] for _ in range(3))
    expired_at = get_wall_time() - 2 * RUN_RETENTION
    session.execute(
        update(BacktestRun).where(BacktestRun.id != recent_id).values(created_at=expired_at)
    )
    session.commit()

    tasks.delete_expired_runs()

    assert set(map(str, session.scalars(select(BacktestRun.id)))) == {recent_id, last_id}
