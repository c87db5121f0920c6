from wickline.backtests import execution, service
from wickline.backtests.models import BacktestRun, SignificanceTest
from wickline.core.database import open_transaction
from wickline.core.jobs import REQUEUE_INTERVAL_SECONDS, execute_job, requeue_lost_jobs
from wickline.core.queue import celery_app, schedule_task

REQUEUE_TASK_NAME = "backtests.requeue_lost_backtests"
CLEANUP_TASK_NAME = "backtests.delete_expired_runs"
CLEANUP_INTERVAL_SECONDS = 3600


@celery_app.task(name=BacktestRun.task_name)
def run_backtest(run_id: str) -> None:
    execute_job(
        BacktestRun,
        run_id,
        compute_result=execution.compute_backtest_result,
        store_result=execution.store_backtest_result,
    )


@celery_app.task(name=SignificanceTest.task_name)
def run_significance_test(test_id: str) -> None:
    execute_job(
        SignificanceTest,
        test_id,
        compute_result=execution.compute_run_significance,
        store_result=execution.store_run_significance,
    )


@celery_app.task(name=REQUEUE_TASK_NAME)
def requeue_lost_backtests() -> None:
    requeue_lost_jobs(BacktestRun)
    requeue_lost_jobs(SignificanceTest)


@celery_app.task(name=CLEANUP_TASK_NAME)
def delete_expired_runs() -> None:
    with open_transaction() as session:
        service.delete_expired_runs(session)


schedule_task(CLEANUP_TASK_NAME, interval_seconds=CLEANUP_INTERVAL_SECONDS)
schedule_task(REQUEUE_TASK_NAME, interval_seconds=REQUEUE_INTERVAL_SECONDS)
