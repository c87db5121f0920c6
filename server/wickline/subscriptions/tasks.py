import time
from contextlib import suppress

from wickline.accounts.models import User
from wickline.core.database import open_transaction
from wickline.core.errors import ApiError
from wickline.core.queue import celery_app, schedule_task
from wickline.subscriptions.service import list_user_ids_to_recheck, refresh_plan

RECHECK_TASK = "subscriptions.recheck_plans"
RECHECK_INTERVAL_SECONDS = 60
# A slow store must not occupy the maintenance worker; the next run continues the list.
MAX_RUN_SECONDS = 30


@celery_app.task(name=RECHECK_TASK)
def recheck_plans() -> None:
    """Refresh the store plans that have expired or were not checked recently."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    with open_transaction() as session:
        user_ids = list_user_ids_to_recheck(session)
    for user_id in user_ids:
        if time.monotonic() > deadline:
            return
        # A store failure is logged by refresh_plan and leaves that user's plan unchanged.
        with suppress(ApiError), open_transaction() as session:
            if user := session.get(User, user_id):
                refresh_plan(session, user)


schedule_task(RECHECK_TASK, interval_seconds=RECHECK_INTERVAL_SECONDS)
