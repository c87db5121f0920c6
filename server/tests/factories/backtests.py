"""Submits backtests through the API and runs their jobs in the test's own process."""

from tests.factories.rules import create_condition, create_rules
from tests.support.queue import run_queued_tasks
from wickline.core.queue import Queue

ACTIVE_EXITS = {"take_profit_pct": 1, "stop_loss_pct": 1, "max_bars": 6}


def create_active_rules(timeframe="1h", **options):
    """Return rules that trade often on any random walk. `options` are those of `create_rules`."""
    entry = create_condition("rsi", "crossesAbove", 50, timeframe)
    return create_rules(entry, **ACTIVE_EXITS, **options)


def post_backtest(client, headers, strategy, **body):
    return client.post("/backtests", json={"strategyId": str(strategy.id), **body}, headers=headers)


def read_backtest(client, headers, run_id):
    return client.get(f"/backtests/{run_id}", headers=headers).raise_for_status().json()


def complete_backtest(client, headers, strategy, **body):
    run_id = post_backtest(client, headers, strategy, **body).raise_for_status().json()["id"]
    run_queued_tasks(Queue.JOBS)
    return read_backtest(client, headers, run_id)
