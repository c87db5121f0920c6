import re

import pytest
from sqlalchemy import select, update

from dev.environment import LOOPBACK_HOST, find_free_port
from dev.stand_ins.mail.sink import Inbox, run_smtp_sink
from tests.factories.accounts import create_user
from wickline.accounts.models import PasswordReset, PushPlatform, PushToken
from wickline.accounts.passwords import hash_password
from wickline.accounts.tokens import InvalidSessionError
from wickline.alerts.channels import store_push_token
from wickline.core.clock import get_wall_time

NEW_PASSWORD = "a new password"


@pytest.fixture
def inbox(override_settings):
    inbox, port = Inbox(), find_free_port()
    override_settings(
        smtp_host=LOOPBACK_HOST, smtp_port=port, smtp_start_tls=False, mail_sender="a@example.com"
    )
    with run_smtp_sink(inbox, port):
        yield inbox


@pytest.fixture
def user(session):
    return create_user(session, password_hash=hash_password("the old password"), chat_id="chat-1")


@pytest.fixture
def code(client, user, inbox):
    request_code(client, user.email)
    return re.search(r"\w{4}-\w{4}", inbox.mails[0].body).group()


def request_code(client, email):
    return client.post("/auth/password-reset/code", json={"email": email})


def reset_password(client, user, code):
    body = {"email": user.email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


def test_the_emailed_code_sets_a_new_password(client, user, code):
    reset_password(client, user, code)

    response = client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_the_code_ignores_case_spaces_and_the_dash(client, user, code):
    assert reset_password(client, user, f" {code.lower().replace('-', ' ')} ").status_code == 200


def test_the_code_works_once(client, user, code):
    reset_password(client, user, code)

    assert reset_password(client, user, code).json()["fields"][0]["field"] == "code"


def test_an_expired_code_is_refused(client, session, user, code):
    session.execute(update(PasswordReset).values(expires_at=get_wall_time()))
    session.commit()

    assert reset_password(client, user, code).status_code == 422


def test_guessing_codes_is_rate_limited(client, user, code):
    for _ in range(10):
        reset_password(client, user, "0000-0000")

    assert reset_password(client, user, code).status_code == 429


def test_a_reset_revokes_earlier_tokens(client, user, headers, code):
    reset_password(client, user, code)

    assert client.get("/me", headers=headers).status_code == 401


def test_a_reset_removes_push_tokens_and_the_chat_link(client, session, user, code):
    session.add(PushToken(token="device-1", user_id=user.id, platform=PushPlatform.IOS))
    session.commit()

    reset_password(client, user, code)

    session.refresh(user)
    assert user.chat_id is None
    assert session.scalars(select(PushToken)).all() == []


def test_a_request_authenticated_before_a_reset_registers_no_device(client, session, user, code):
    reset_password(client, user, code)

    with pytest.raises(InvalidSessionError):
        store_push_token(session, user, token="device-1", platform=PushPlatform.IOS)


def test_an_account_without_a_password_gets_the_same_answer_and_no_mail(client, session, inbox):
    social_user = create_user(session, identity_issuer="issuer", identity_subject="subject")

    assert request_code(client, social_user.email).status_code == 204
    assert inbox.mails == []


def test_without_mail_settings_a_reset_is_reported_as_unavailable(client, user):
    assert request_code(client, user.email).json()["code"] == "not_configured"
