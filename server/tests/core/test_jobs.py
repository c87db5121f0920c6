"""The shared job lifecycle, exercised on the table of backtest runs."""

import pytest
from sqlalchemy import delete, func, select, update

from dev.polling import wait_until
from tests.factories.strategies import create_strategy
from tests.support.queue import take_queued_tasks
from wickline.backtests.models import BacktestRun
from wickline.core.database import commit_session
from wickline.core.jobs import (
    HEARTBEAT_TIMEOUT,
    INTERNAL_ERROR_MESSAGE,
    INTERRUPTED_MESSAGE,
    MAX_ATTEMPT_COUNT,
    JobError,
    JobStatus,
    execute_job,
    requeue_lost_jobs,
    submit_job,
)
from wickline.core.queue import Queue


@pytest.fixture
def job(session, user):
    strategy = create_strategy(session, user)
    run = BacktestRun(strategy=strategy, symbol="ETHUSDT", rules_document={}, months=1, end_time=0)
    submit_job(session, run)
    commit_session(session)
    return run


def execute_with(job, compute_value):
    """Execute `job`, storing what `compute_value(report_progress)` returns."""

    def store_result(_session, run, value):
        run.result = {"value": value}

    execute_job(
        BacktestRun,
        str(job.id),
        compute_result=lambda _session, _run, report_progress: compute_value(report_progress),
        store_result=store_result,
    )


def reload_job(session, job):
    session.refresh(job)
    return job


def expire_heartbeat(session, **values):
    expired_at = func.now() - 2 * HEARTBEAT_TIMEOUT
    session.execute(update(BacktestRun).values(heartbeat_at=expired_at, **values))
    session.commit()


def test_submission_enqueues_the_task_with_the_job_id(job):
    assert take_queued_tasks(Queue.JOBS) == [(BacktestRun.task_name, [str(job.id)])]


def test_redelivered_task_does_not_repeat_a_finished_job(session, job):
    execute_with(job, lambda _: "first")
    execute_with(job, lambda _: "second")

    reload_job(session, job)
    assert (job.status, job.progress, job.result) == (JobStatus.DONE, 1, {"value": "first"})


def test_running_job_is_not_claimed_again(session, job):
    def redeliver_task(_):
        execute_with(job, lambda _: "second")
        return "first"

    execute_with(job, redeliver_task)

    assert (reload_job(session, job).attempt_count, job.result) == (1, {"value": "first"})


def test_progress_is_visible_while_the_job_runs(session, job):
    def report_and_wait(report_progress):
        report_progress(0.25)
        wait_until(lambda: reload_job(session, job).progress == 0.25, "the stored progress")
        return job.status

    execute_with(job, report_and_wait)

    assert reload_job(session, job).result == {"value": "running"}


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [(JobError("No candles."), "No candles."), (KeyError("internal"), INTERNAL_ERROR_MESSAGE)],
)
def test_error_fails_the_job_with_a_message_for_the_user(session, job, error, expected_message):
    def raise_error(_):
        raise error

    execute_with(job, raise_error)

    assert (reload_job(session, job).status, job.error) == (JobStatus.FAILED, expected_message)


def test_lost_database_connection_leaves_the_job_to_be_requeued(session, job):
    def disconnect_session(job_session, _run, _report_progress):
        job_session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    execute_job(BacktestRun, str(job.id), compute_result=disconnect_session, store_result=None)

    assert reload_job(session, job).status is JobStatus.RUNNING


def test_job_deleted_while_running_ends_quietly(session, job, caplog):
    def delete_job(_):
        session.execute(delete(BacktestRun))
        session.commit()

    execute_with(job, delete_job)

    assert not [record for record in caplog.records if record.levelname == "ERROR"]


def test_superseded_attempt_does_not_overwrite_the_result(session, job):
    def lose_claim(_):
        expire_heartbeat(session, status=JobStatus.QUEUED)
        execute_with(job, lambda _: "second")
        return "first"

    execute_with(job, lose_claim)

    assert reload_job(session, job).result == {"value": "second"}


@pytest.mark.parametrize("status", [JobStatus.QUEUED, JobStatus.RUNNING])
def test_job_without_a_heartbeat_is_requeued_once(session, job, status):
    take_queued_tasks(Queue.JOBS)
    expire_heartbeat(session, status=status)

    requeue_lost_jobs(BacktestRun)
    requeue_lost_jobs(BacktestRun)

    assert reload_job(session, job).status is JobStatus.QUEUED
    assert take_queued_tasks(Queue.JOBS) == [(BacktestRun.task_name, [str(job.id)])]


@pytest.mark.parametrize("status", [JobStatus.DONE, JobStatus.FAILED])
def test_finished_job_is_not_requeued(session, job, status):
    expire_heartbeat(session, status=status)

    requeue_lost_jobs(BacktestRun)

    assert reload_job(session, job).status is status


def test_job_fails_when_its_last_attempt_is_lost(session, job):
    expire_heartbeat(session, status=JobStatus.RUNNING, attempt_count=MAX_ATTEMPT_COUNT)

    requeue_lost_jobs(BacktestRun)

    assert (reload_job(session, job).status, job.error) == (JobStatus.FAILED, INTERRUPTED_MESSAGE)
