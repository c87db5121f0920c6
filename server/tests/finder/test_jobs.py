from datetime import timedelta

import pytest

from tests.factories.engine import create_metrics
from tests.factories.finder import SEARCH_BODY, create_finder_job
from tests.support.queue import run_queued_tasks
from wickline.core.clock import get_wall_time
from wickline.core.jobs import MAX_ATTEMPT_COUNT, JobStatus
from wickline.core.queue import Queue
from wickline.engine.backtest import Window, run_backtest
from wickline.engine.rules import StrategyRules
from wickline.engine.search import Rejection
from wickline.engine.series import CoinSeries
from wickline.finder.results import describe_rejection
from wickline.finder.tasks import requeue_lost_searches, run_search
from wickline.market.series import load_series


def get_job(client, headers, job_id):
    return client.get(f"/finder/jobs/{job_id}", headers=headers).json()


def create_lost_job(session, user, attempt_count):
    return create_finder_job(
        session,
        user,
        status=JobStatus.RUNNING,
        attempt_count=attempt_count,
        heartbeat_at=get_wall_time() - timedelta(hours=1),
    )


@pytest.fixture
def finished_job(client, headers, coin):
    job_id = client.post("/finder/jobs", json=SEARCH_BODY, headers=headers).json()["id"]
    run_queued_tasks(Queue.JOBS)
    return get_job(client, headers, job_id)


def test_a_finished_job_grades_or_rejects_each_of_ten_candidates(finished_job):
    candidates = finished_job["candidates"]

    assert (finished_job["status"], finished_job["progress"], len(candidates)) == ("done", 1, 10)
    assert {
        (item["accepted"], bool(item["significance"]), bool(item["rejectReason"]))
        for item in candidates
    } == {(True, True, False), (False, False, True)}


def test_the_list_summarizes_a_finished_job(client, headers, finished_job):
    accepted = [item for item in finished_job["candidates"] if item["accepted"]]

    [summary] = [job["summary"] for job in client.get("/finder/jobs", headers=headers).json()]

    assert summary["testedCount"] >= 20_000
    assert summary["acceptedCount"] == len(accepted)
    assert summary["significantCount"] == sum(
        item["significance"]["isSignificant"] for item in accepted
    )


def test_a_saved_candidate_reproduces_its_figures(client, session, headers, finished_job):
    summary = finished_job["summary"]
    series = CoinSeries(load_series(session, "ETHUSDT"))
    windows = {
        "train": Window(summary["startTime"], summary["splitTime"]),
        "validation": Window(summary["splitTime"], summary["endTime"]),
    }

    for candidate in finished_job["candidates"]:
        body = candidate["rules"] | {"name": "Found", "symbol": "ETHUSDT"}
        saved = client.post("/strategies", json=body, headers=headers).raise_for_status().json()
        for period, window in windows.items():
            backtest = run_backtest(StrategyRules.model_validate(saved), series, window)
            assert backtest.metrics.model_dump() == candidate[period]


def test_a_redelivered_task_changes_nothing(client, session, headers, coin, finished_job):
    coin.active = False
    session.commit()

    run_search(finished_job["id"])

    assert get_job(client, headers, finished_job["id"]) == finished_job


def test_a_failed_job_says_why_and_returns_its_search(client, session, headers, coin):
    job_id = client.post("/finder/jobs", json=SEARCH_BODY, headers=headers).json()["id"]
    coin.active = False
    session.commit()

    run_queued_tasks(Queue.JOBS)

    job = get_job(client, headers, job_id)
    assert (job["status"], job["error"]) == ("failed", "ETH is no longer traded on the exchange.")
    assert client.get("/finder/quota", headers=headers).json()["remaining"] == 3


def test_a_job_whose_worker_died_is_run_again(client, session, user, headers, coin):
    job = create_lost_job(session, user, attempt_count=1)

    requeue_lost_searches()
    run_queued_tasks(Queue.JOBS)

    assert get_job(client, headers, job.id)["status"] == "done"


def test_a_job_lost_on_every_attempt_fails_and_returns_its_search(client, session, user, headers):
    job = create_lost_job(session, user, attempt_count=MAX_ATTEMPT_COUNT)

    requeue_lost_searches()

    assert get_job(client, headers, job.id)["status"] == "failed"
    assert client.get("/finder/quota", headers=headers).json()["remaining"] == 3


@pytest.mark.parametrize(
    ("rejection", "figures", "expected"),
    [
        (Rejection.TOO_FEW_TRADES, {"trades": 0}, "No trades on unseen candles; 15 are needed."),
        (Rejection.TOO_FEW_TRADES, {"trades": 1}, "Only 1 trade on unseen candles; 15 are needed."),
        (
            Rejection.TOO_FEW_TRADES,
            {"trades": 9},
            "Only 9 trades on unseen candles; 15 are needed.",
        ),
        (Rejection.NO_PROFIT, {"total_pct": -6.24}, "Lost 6.2% on unseen candles."),
        (Rejection.NO_PROFIT, {"total_pct": -0.01}, "Made 0.0% on unseen candles."),
        (
            Rejection.WIN_RATE_DROP,
            {"win_rate": 41.2},
            "Win rate fell from 64% to 41% on unseen candles.",
        ),
    ],
)
def test_a_reject_reason_quotes_its_figures(rejection, figures, expected):
    training, validation = create_metrics(win_rate=64), create_metrics(**figures)

    assert describe_rejection(rejection, training, validation) == expected
