"""Follows background jobs through the API of a running stack."""

from typing import Any

import httpx2

from dev.polling import wait_until
from wickline.core.jobs import UNFINISHED_STATUSES, JobStatus

JOB_TIMEOUT_SECONDS = 240


def wait_for_job(
    client: httpx2.Client,
    path: str,
    *,
    status_field: str = "status",
    interval_seconds: float = 0.05,
) -> dict[str, Any]:
    """Poll `path` until its `status_field` is `done`, and return that response."""

    def get_finished_job() -> dict[str, Any] | None:
        job: dict[str, Any] = client.get(path).raise_for_status().json()
        return None if job[status_field] in UNFINISHED_STATUSES else job

    job = wait_until(
        get_finished_job,
        f"the job at {path} ends",
        timeout_seconds=JOB_TIMEOUT_SECONDS,
        interval_seconds=interval_seconds,
    )
    if job[status_field] != JobStatus.DONE:
        raise RuntimeError(f"{status_field} at {path} is {job[status_field]}: {job['error']}")
    return job


def post_strategy(client: httpx2.Client, strategy: dict[str, Any]) -> str:
    """Create the strategy and return its id."""
    return str(client.post("/strategies", json=strategy).raise_for_status().json()["id"])


def submit_backtest(client: httpx2.Client, strategy_id: str, months: int | None = None) -> str:
    """Queue a backtest and return its path."""
    response = client.post("/backtests", json={"strategyId": strategy_id, "months": months})
    return f"/backtests/{response.raise_for_status().json()['id']}"
