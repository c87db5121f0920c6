from sqlalchemy import select

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.alerts import create_device, link_chat, list_stored_alerts
from wickline.accounts.models import PushToken
from wickline.adapters.notifications import SendResult
from wickline.alerts.channels import MAX_DEVICES_PER_USER
from wickline.core.settings import get_settings


def register_token(client, user, token):
    body = {"token": token, "platform": "ios"}
    response = client.put("/me/push-token", json=body, headers=build_auth_headers(user))
    return response.raise_for_status().json()


def revoke_token(client, user, token):
    return client.post("/push-tokens/revocations", json={"token": token, "userId": str(user.id)})


def get_token_owners(session):
    return dict(session.execute(select(PushToken.token, PushToken.user_id)).all())


def test_channels_that_the_operator_did_not_configure_are_unavailable(client, headers):
    assert client.get("/me/alert-channels", headers=headers).json() == {
        "push": {"isAvailable": False, "isEnabled": True, "deviceCount": 0},
        "chat": {"isAvailable": False, "name": None, "isLinked": False},
    }


def test_push_can_be_turned_off(client, headers):
    client.put("/me/push", json={"isEnabled": False}, headers=headers)

    assert client.get("/me/alert-channels", headers=headers).json()["push"]["isEnabled"] is False


def test_registering_a_token_twice_counts_one_device(client, user):
    register_token(client, user, "phone")

    assert register_token(client, user, "phone")["push"]["deviceCount"] == 1


def test_a_token_belongs_to_the_last_account_that_registered_it(session, client, user):
    next_user = create_user(session)
    register_token(client, user, "phone")

    register_token(client, next_user, "phone")

    assert get_token_owners(session) == {"phone": next_user.id}


def test_the_oldest_device_is_dropped_above_the_limit(session, client, user):
    tokens = [f"phone-{index}" for index in range(MAX_DEVICES_PER_USER + 1)]

    for token in tokens:
        register_token(client, user, token)

    assert set(get_token_owners(session)) == set(tokens[1:])


def test_a_token_is_revoked_without_a_jwt(session, client, user):
    register_token(client, user, "phone")

    assert revoke_token(client, user, "phone").status_code == 204
    assert get_token_owners(session) == {}


def test_a_late_revocation_keeps_the_next_users_registration(session, client, user):
    next_user = create_user(session)
    register_token(client, next_user, "phone")

    assert revoke_token(client, user, "phone").status_code == 204
    assert get_token_owners(session) == {"phone": next_user.id}


def test_a_test_alert_reports_each_channel(session, client, user, headers, channels):
    token = create_device(session, user)
    channels.set_chat_behavior(link_chat(session, user), outcome="outage")

    response = client.post("/me/test-alert", headers=headers)

    assert response.json()["deliveries"] == [
        {"channel": "push", "status": "sent"},
        {"channel": "chat", "status": "failed"},
    ]
    assert [push["title"] for push in channels.list_pushes(token)] == ["Wickline test alert"]


def test_a_test_alert_is_not_stored(session, client, user, headers, channels):
    create_device(session, user)

    client.post("/me/test-alert", headers=headers).raise_for_status()

    assert list_stored_alerts(session) == []


def test_a_test_alert_needs_a_channel(client, headers, channels):
    response = client.post("/me/test-alert", headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "no_alert_channel")


def test_a_test_alert_removes_a_dead_token(session, client, user, headers, channels):
    channels.set_push_behavior(create_device(session, user), outcome="unregistered")

    client.post("/me/test-alert", headers=headers).raise_for_status()

    assert get_token_owners(session) == {}


def test_a_test_alert_holds_no_database_session_while_it_is_sent(
    session, client, user, headers, channels, monkeypatch
):
    create_device(session, user)
    free_session_counts = []

    def count_free_sessions(*_):
        free_session_counts.append(client.app.state.session_semaphore.value)
        return [SendResult.ACCEPTED]

    monkeypatch.setattr("wickline.alerts.sending.send_pushes", count_free_sessions)
    client.post("/me/test-alert", headers=headers).raise_for_status()

    assert free_session_counts == [get_settings().database_pool_size]
