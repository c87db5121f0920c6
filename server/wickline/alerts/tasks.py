from wickline.alerts.delivery import deliver_next_batch, has_due_deliveries
from wickline.alerts.models import AlertChannel
from wickline.alerts.scheduling import DELIVER_TASK, enqueue_delivery
from wickline.core.database import open_transaction
from wickline.core.queue import celery_app, schedule_task

SWEEP_TASK = "alerts.enqueue_due_deliveries"
SWEEP_INTERVAL_SECONDS = 2


@celery_app.task(name=DELIVER_TASK)
def deliver_due_alerts(channel: str) -> None:
    deliver_next_batch(AlertChannel(channel))


@celery_app.task(name=SWEEP_TASK)
def enqueue_due_deliveries() -> None:
    """Start the retries that are due, and the deliveries whose task was lost."""
    with open_transaction() as session:
        for channel in AlertChannel:
            if has_due_deliveries(session, channel):
                enqueue_delivery(channel)


schedule_task(SWEEP_TASK, interval_seconds=SWEEP_INTERVAL_SECONDS)
