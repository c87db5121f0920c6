from wickline.core.jobs import REQUEUE_INTERVAL_SECONDS, execute_job, requeue_lost_jobs
from wickline.core.queue import celery_app, schedule_task
from wickline.finder.models import FinderJob
from wickline.finder.results import compute_search_result, store_search_result

REQUEUE_TASK_NAME = "finder.requeue_lost_searches"


@celery_app.task(name=FinderJob.task_name)
def run_search(job_id: str) -> None:
    execute_job(
        FinderJob, job_id, compute_result=compute_search_result, store_result=store_search_result
    )


@celery_app.task(name=REQUEUE_TASK_NAME)
def requeue_lost_searches() -> None:
    requeue_lost_jobs(FinderJob)


schedule_task(REQUEUE_TASK_NAME, interval_seconds=REQUEUE_INTERVAL_SECONDS)
