from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.alerts import create_alerts, create_device, link_chat, list_stored_alerts
from tests.support.deliveries import run_deliveries, run_retries
from tests.support.queue import run_queued_tasks, take_queued_tasks
from wickline.accounts.models import PushPlatform, PushToken
from wickline.adapters import notifications
from wickline.alerts import delivery
from wickline.alerts.models import AlertChannel, Delivery
from wickline.alerts.tasks import enqueue_due_deliveries
from wickline.core.clock import get_wall_time
from wickline.core.database import open_transaction
from wickline.core.queue import Queue
from wickline.plans.limits import Plan

pytestmark = pytest.mark.usefixtures("channels")


def get_statuses(session):
    [alert] = list_stored_alerts(session)
    return {item.channel: item.status for item in alert.deliveries}


def create_backlog(session, user, count):
    """Store one alert each for `count` strategies, and return the alert ids."""
    return [alert_id for _ in range(count) for alert_id in create_alerts(session, user)]


def test_each_device_and_the_chat_get_one_copy(session, user, channels):
    tokens = [create_device(session, user, platform) for platform in PushPlatform]
    chat_id = link_chat(session, user)
    alert_ids = create_alerts(session, user)

    run_deliveries()
    run_retries(session)

    assert [channels.list_pushed_alert_ids(token) for token in tokens] == [alert_ids, alert_ids]
    assert [message["id"] for message in channels.list_chat_messages(chat_id)] == alert_ids
    assert get_statuses(session) == {"push": "sent", "chat": "sent"}


def test_only_a_chat_message_is_sent_when_push_is_off(session, channels):
    user = create_user(session, push_enabled=False)
    token, chat_id = create_device(session, user), link_chat(session, user)
    create_alerts(session, user)

    run_deliveries()

    assert channels.list_pushes(token) == []
    assert len(channels.list_chat_messages(chat_id)) == 1
    assert get_statuses(session) == {"chat": "sent"}


def test_an_alert_is_stored_without_any_channel(session, user):
    create_alerts(session, user)

    assert get_statuses(session) == {}


@pytest.mark.parametrize("outcome", ["fail", "outage"])
def test_a_failed_push_is_recorded_and_the_chat_message_is_sent(session, user, channels, outcome):
    channels.set_push_behavior(create_device(session, user), outcome=outcome)
    link_chat(session, user)
    create_alerts(session, user)

    run_deliveries()

    assert get_statuses(session) == {"push": "retrying", "chat": "sent"}
    assert list_stored_alerts(session)[0].channels == ["chat"]


def test_a_retry_goes_only_to_the_device_that_failed(session, user, channels):
    working_token, failing_token = create_device(session, user), create_device(session, user)
    channels.set_push_behavior(failing_token, outcome="fail", count=1)
    alert_ids = create_alerts(session, user)
    run_deliveries()
    assert channels.list_pushes(failing_token) == []

    run_retries(session)

    assert channels.list_pushed_alert_ids(working_token) == alert_ids
    assert channels.list_pushed_alert_ids(failing_token) == alert_ids


def test_the_retry_delay_doubles(session, user, channels, monkeypatch):
    channels.set_push_behavior(create_device(session, user), outcome="outage")
    create_alerts(session, user)
    now = get_wall_time()
    monkeypatch.setattr(delivery, "get_wall_time", lambda: now)

    delays = []
    for _ in range(9):
        delivery.deliver_next_batch(AlertChannel.PUSH)
        next_attempt_at = session.scalar(select(Delivery.next_attempt_at))
        delays.append((next_attempt_at - now).total_seconds())
        now = next_attempt_at

    assert delays == [2, 4, 8, 16, 32, 64, 128, 256, 300]


def test_a_retry_waits_for_its_delay(session, user, channels, monkeypatch):
    token = create_device(session, user)
    channels.set_push_behavior(token, outcome="outage", count=1)
    create_alerts(session, user)
    now = get_wall_time()
    monkeypatch.setattr(delivery, "get_wall_time", lambda: now)
    run_deliveries()

    now += timedelta(seconds=1)
    delivery.deliver_next_batch(AlertChannel.PUSH)

    assert channels.list_pushes(token) == []


def test_delivery_fails_after_the_last_attempt(session, user, channels):
    channels.set_push_behavior(create_device(session, user), outcome="outage")
    create_alerts(session, user)

    for _ in range(delivery.MAX_ATTEMPT_COUNT):
        run_retries(session)

    assert get_statuses(session) == {"push": "failed"}
    assert session.scalar(select(Delivery.next_attempt_at)) is None


@pytest.mark.parametrize("platform", list(PushPlatform))
def test_a_dead_token_is_removed(session, user, channels, platform):
    channels.set_push_behavior(create_device(session, user, platform), outcome="unregistered")
    create_alerts(session, user)

    run_deliveries()

    assert session.scalars(select(PushToken)).all() == []
    assert get_statuses(session) == {"push": "failed"}


def test_a_chat_that_is_gone_is_unlinked(session, user, channels):
    channels.set_chat_behavior(link_chat(session, user), outcome="blocked")
    create_alerts(session, user)

    run_deliveries()

    assert get_statuses(session) == {"chat": "failed"}
    assert user.chat_id is None


def test_a_queued_push_does_not_reach_the_next_user_of_a_phone(session, client, user, channels):
    token = create_device(session, user)
    create_alerts(session, user)
    next_user_headers = build_auth_headers(create_user(session))
    client.put(
        "/me/push-token", json={"token": token, "platform": "ios"}, headers=next_user_headers
    )

    run_deliveries()

    assert channels.list_pushes(token) == []
    assert get_statuses(session) == {"push": "cancelled"}


def test_a_chat_message_has_the_strategy_name_as_plain_text(session, user, channels):
    name = "dip_buy *v2 <b>["
    chat_id = link_chat(session, user)
    create_alerts(session, user, strategy_name=name)

    run_deliveries()

    [message] = channels.list_chat_messages(chat_id)
    assert message["text"] == f"ETH long entry\n{name}: price 3,241.8."


def test_two_bridge_timeouts_give_one_message(session, user, channels, monkeypatch):
    chat_id = link_chat(session, user)
    channels.set_chat_behavior(chat_id, delaySeconds=2, count=2)
    create_alerts(session, user)

    with monkeypatch.context() as patch:
        patch.setattr(notifications, "REQUEST_TIMEOUT_SECONDS", 0.5)
        run_deliveries()
        run_retries(session)
    assert get_statuses(session) == {"chat": "retrying"}
    run_retries(session)

    assert len(channels.list_chat_messages(chat_id)) == 1
    assert get_statuses(session) == {"chat": "sent"}


def test_a_push_does_not_wait_for_the_chat_worker(session, user):
    create_device(session, user)
    link_chat(session, user)
    create_alerts(session, user)

    run_queued_tasks(Queue.PUSH)

    assert get_statuses(session) == {"push": "sent", "chat": "pending"}


def test_the_sweep_delivers_an_alert_whose_task_was_lost(session, user, channels):
    token = create_device(session, user)
    alert_ids = create_alerts(session, user)
    take_queued_tasks(Queue.PUSH)

    enqueue_due_deliveries()
    run_deliveries()

    assert channels.list_pushed_alert_ids(token) == alert_ids


def test_a_delivery_that_another_worker_holds_is_skipped(session, user, channels):
    token = create_device(session, user)
    create_alerts(session, user)

    with open_transaction() as other_worker:
        assert len(delivery.claim_batch(other_worker, AlertChannel.PUSH)) == 1
        run_deliveries()

    assert channels.list_pushes(token) == []


def test_the_alerts_of_one_strategy_arrive_in_order(session, user, channels):
    token = create_device(session, user)
    alert_ids = create_alerts(session, user, count=10)

    run_deliveries()

    assert channels.list_pushed_alert_ids(token) == alert_ids


def test_an_alert_waits_while_another_worker_sends_the_previous_one(session, user, channels):
    token = create_device(session, user)
    entry_id, _ = create_alerts(session, user, count=2)

    with open_transaction() as other_worker:
        other_worker.get(Delivery, (entry_id, AlertChannel.PUSH), with_for_update=True)
        run_deliveries()

    assert channels.list_pushes(token) == []


def test_an_alert_does_not_wait_for_a_retry_of_the_previous_one(session, user, channels):
    token = create_device(session, user)
    channels.set_push_behavior(token, outcome="fail", count=1)
    _, exit_id = create_alerts(session, user, count=2)

    run_deliveries()

    assert channels.list_pushed_alert_ids(token)[0] == exit_id


def test_one_task_leads_to_the_delivery_of_a_whole_backlog(session, user, channels):
    token = create_device(session, user)
    alert_ids = create_backlog(session, user, 2 * delivery.BATCH_SIZE + 1)

    run_deliveries()

    assert sorted(channels.list_pushed_alert_ids(token)) == sorted(alert_ids)


def test_a_platinum_alert_is_sent_before_an_older_backlog(session, user, channels):
    platinum_user = create_user(session, plan=Plan.PLATINUM)
    create_device(session, user)
    token = create_device(session, platinum_user)
    create_backlog(session, user, 2 * delivery.BATCH_SIZE)
    alert_ids = create_alerts(session, platinum_user)

    delivery.deliver_next_batch(AlertChannel.PUSH)

    assert channels.list_pushed_alert_ids(token) == alert_ids
