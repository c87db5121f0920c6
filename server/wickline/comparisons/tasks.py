from wickline.comparisons import execution
from wickline.comparisons.models import Comparison
from wickline.core.jobs import REQUEUE_INTERVAL_SECONDS, execute_job, requeue_lost_jobs
from wickline.core.queue import celery_app, schedule_task

REQUEUE_TASK_NAME = "comparisons.requeue_lost_comparisons"


@celery_app.task(name=Comparison.task_name)
def run_comparison(comparison_id: str) -> None:
    execute_job(
        Comparison,
        comparison_id,
        compute_result=execution.compute_comparison_result,
        store_result=execution.store_comparison_result,
    )


@celery_app.task(name=REQUEUE_TASK_NAME)
def requeue_lost_comparisons() -> None:
    requeue_lost_jobs(Comparison)


schedule_task(REQUEUE_TASK_NAME, interval_seconds=REQUEUE_INTERVAL_SECONDS)
