"""Submits backtests through the API and runs their jobs in the test's own process."""

from tests.factories.strategies import build_condition, build_groups, build_rules
from tests.support.queue import run_queued_tasks
from wickline.core.queue import Queue


def build_active_rules(timeframe="1h", **overrides):
    """Return rules that trade often on any random walk."""
    entry = build_condition("rsi", timeframe, "crossesAbove", 50)
    exits = {"conditions": [], "takeProfitPct": 1, "stopLossPct": 1, "maxBars": 6}
    return build_rules(**{"entryGroups": build_groups([entry]), "exits": exits} | overrides)


def post_backtest(client, headers, strategy, **body):
    return client.post("/backtests", json={"strategyId": str(strategy.id), **body}, headers=headers)


def read_backtest(client, headers, run_id):
    return client.get(f"/backtests/{run_id}", headers=headers).raise_for_status().json()


def complete_backtest(client, headers, strategy, **body):
    run_id = post_backtest(client, headers, strategy, **body).raise_for_status().json()["id"]
    run_queued_tasks(Queue.JOBS)
    return read_backtest(client, headers, run_id)
