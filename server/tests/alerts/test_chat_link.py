import json
import time
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.channels import BRIDGE_SECRET
from wickline.adapters.chat_bridge import SIGNATURE_HEADER, sign_body
from wickline.alerts import chat_link
from wickline.core.clock import get_wall_time


@pytest.fixture
def code(client, headers, channels):
    return client.post("/me/chat-link", headers=headers).raise_for_status().json()["code"]


def build_webhook(code, chat_id="chat-1", secret=BRIDGE_SECRET, age_seconds=0):
    body = json.dumps({"id": uuid4().hex, "chatId": chat_id, "code": code}).encode()
    signature = sign_body(secret, body, int(time.time()) - age_seconds)
    return {
        "url": "/chat-bridge/link-codes",
        "content": body,
        "headers": {"Content-Type": "application/json", SIGNATURE_HEADER: signature},
    }


def send_code(client, code, **options):
    return client.post(**build_webhook(code, **options)).raise_for_status().json()["isLinked"]


def get_chat_id(session, user):
    session.refresh(user)
    return user.chat_id


def test_the_signature_matches_the_documented_example():
    signature = sign_body("example-secret", b'{"id":"1"}', 1700000000)

    expected_digest = "5f57fbf4d827ad5e7c54436bbfc6e5f6aaa3d5f209f6e147c4d199ec3a9bdf3e"
    assert signature == f"t=1700000000,v1={expected_digest}"


def test_a_code_links_the_chat_that_sent_it(session, client, user, headers, code):
    assert send_code(client, code)

    assert get_chat_id(session, user) == "chat-1"
    assert client.get("/me/alert-channels", headers=headers).json()["chat"]["isLinked"]


def test_a_code_is_accepted_as_people_type_it(client, code):
    assert send_code(client, f" {code.lower().replace('-', ' ')}\n")


def test_a_code_works_once(session, client, user, code):
    send_code(client, code)

    assert not send_code(client, code, chat_id="chat-2")
    assert get_chat_id(session, user) == "chat-1"


def test_a_code_expires_after_ten_minutes(client, code, monkeypatch):
    monkeypatch.setattr(chat_link, "get_wall_time", lambda: get_wall_time() + timedelta(minutes=10))

    assert not send_code(client, code)


def test_a_new_code_replaces_the_previous_one(client, headers, code):
    client.post("/me/chat-link", headers=headers)

    assert not send_code(client, code)


@pytest.mark.parametrize("text", ["hello, how do I start?", "👋", "a\x00b"])
def test_other_text_gets_an_explanation(client, code, text):
    result = client.post(**build_webhook(text)).json()

    assert result["isLinked"] is False
    assert "Settings" in result["reply"]


def test_unlinking_removes_the_chat(session, client, user, headers, code):
    send_code(client, code)

    assert client.delete("/me/chat-link", headers=headers).json()["chat"]["isLinked"] is False
    assert get_chat_id(session, user) is None


def test_unlinking_cancels_an_unused_code(client, headers, code):
    client.delete("/me/chat-link", headers=headers)

    assert not send_code(client, code)


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"secret": "another-secret"}, id="wrong secret"),
        pytest.param({"age_seconds": 600}, id="expired"),
        pytest.param({"age_seconds": -600}, id="from the future"),
    ],
)
def test_a_webhook_with_an_invalid_signature_is_refused(session, client, user, code, options):
    assert client.post(**build_webhook(code, **options)).status_code == 401
    assert get_chat_id(session, user) is None


def test_a_webhook_without_a_signature_is_refused(client, code):
    body = {"id": "1", "chatId": "chat-1", "code": code}

    assert client.post("/chat-bridge/link-codes", json=body).status_code == 401


def test_a_webhook_with_a_changed_body_is_refused(client, code):
    webhook = build_webhook(code)
    webhook["content"] = webhook["content"].replace(b"chat-1", b"chat-2")

    assert client.post(**webhook).status_code == 401


def test_a_replayed_webhook_is_refused(client, code):
    webhook = build_webhook(code)
    client.post(**webhook)

    response = client.post(**webhook)

    assert (response.status_code, response.json()["code"]) == (409, "replayed_request")


def test_wrong_codes_from_one_chat_are_rate_limited(client, code):
    for _ in range(10):
        send_code(client, "AAAA-AAAA")

    assert client.post(**build_webhook(code)).status_code == 429
    assert send_code(client, code, chat_id="chat-2")


def test_no_code_is_issued_without_a_bridge(client, headers):
    response = client.post("/me/chat-link", headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "chat_unavailable")
