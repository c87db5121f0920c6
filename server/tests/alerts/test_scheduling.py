from tests.factories.alerts import create_alerts, create_device
from tests.support.deliveries import run_deliveries
from tests.support.queue import take_queued_tasks
from wickline.alerts import scheduling
from wickline.core.queue import Queue


def test_alerts_stored_before_the_task_starts_share_it(session, user, channels, monkeypatch):
    monkeypatch.setattr(scheduling, "SCHEDULED_FLAG_SECONDS", 600)
    create_device(session, user)

    for _ in range(3):
        create_alerts(session, user)

    assert len(take_queued_tasks(Queue.PUSH)) == 1


def test_an_alert_stored_after_the_task_started_gets_another(session, user, channels):
    token = create_device(session, user)
    first_ids = create_alerts(session, user)
    run_deliveries()

    second_ids = create_alerts(session, user)
    run_deliveries()

    assert channels.list_pushed_alert_ids(token) == first_ids + second_ids
