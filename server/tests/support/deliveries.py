"""Runs the delivery of stored alerts in the test's own process."""

from sqlalchemy import update

from tests.support.queue import run_queued_tasks
from wickline.alerts.models import Delivery
from wickline.alerts.tasks import enqueue_due_deliveries
from wickline.core.clock import get_wall_time
from wickline.core.queue import Queue


def run_deliveries():
    run_queued_tasks(Queue.PUSH, Queue.CHAT)


def run_retries(session):
    """Make every scheduled retry due, then run the sweep and the deliveries that it starts."""
    is_scheduled = Delivery.next_attempt_at.is_not(None)
    session.execute(update(Delivery).where(is_scheduled).values(next_attempt_at=get_wall_time()))
    session.commit()
    enqueue_due_deliveries()
    run_deliveries()
