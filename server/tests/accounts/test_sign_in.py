import unicodedata
from datetime import datetime, timedelta

import jwt
import pytest

from tests.factories.accounts import build_auth_headers, create_user
from wickline.accounts import tokens
from wickline.accounts.passwords import hash_password
from wickline.core.clock import get_wall_time
from wickline.plans.limits import Plan

EMAIL = "trader@example.com"
PASSWORD = "correct horse battery"


def register_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def read_claims(response):
    return jwt.decode(response.json()["accessToken"], options={"verify_signature": False})


def test_registration_signs_in_to_a_free_account(client):
    token = register_user(client).json()["accessToken"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["plan"]) == (EMAIL, "free")


def test_email_ignores_case_and_surrounding_spaces(client):
    register_user(client, email="  Trader@Example.COM ")

    assert log_in(client, email="TRADER@example.com ").status_code == 200


def test_an_email_registers_only_once(client):
    register_user(client)

    assert register_user(client, email=EMAIL.upper()).json()["code"] == "email_taken"


@pytest.mark.parametrize("password", ["🔑" * 128, "null\x00byte", " spaced password "])
def test_any_unicode_password_up_to_the_limit_works(client, password):
    register_user(client, password=password)

    assert log_in(client, password=password).status_code == 200


def test_the_end_of_a_long_password_counts(client):
    register_user(client, password="x" * 127 + "a")

    assert log_in(client, password="x" * 127 + "b").status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client):
    register_user(client, password=unicodedata.normalize("NFC", "crème brûlée"))

    assert log_in(client, password=unicodedata.normalize("NFD", "crème brûlée")).status_code == 200


@pytest.mark.parametrize(("password", "limit"), [("x" * 7, "8"), ("x" * 129, "128")])
def test_a_password_outside_the_limits_is_refused_with_the_limit(client, password, limit):
    [problem] = register_user(client, password=password).json()["fields"]

    assert problem["field"] == "password"
    assert limit in problem["message"]


def test_a_refusal_does_not_echo_the_password(client):
    assert "hunter2" not in register_user(client, password="hunter2").text


def test_an_unknown_email_and_a_wrong_password_get_the_same_answer(client):
    register_user(client)

    wrong_password = log_in(client, password="not the password")
    unknown_email = log_in(client, email="nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_repeated_failures_lock_sign_in_for_that_account(client):
    register_user(client)
    for _ in range(10):
        log_in(client, password="not the password")

    response = log_in(client)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_successful_sign_ins_do_not_lock_the_account(client):
    register_user(client)

    assert {log_in(client).status_code for _ in range(12)} == {200}


def test_one_address_is_limited_across_accounts(client, override_settings):
    override_settings(address_requests_per_minute=2)

    statuses = [
        register_user(client, email=f"{index}@example.com").status_code for index in range(3)
    ]

    assert statuses == [201, 201, 429]


def test_the_token_carries_the_plan(client, session):
    create_user(session, email=EMAIL, password_hash=hash_password(PASSWORD), plan=Plan.PRO)

    assert read_claims(log_in(client))["plan"] == "pro"


def test_the_token_lasts_30_days(client):
    claims = read_claims(register_user(client))

    assert claims["exp"] == pytest.approx((get_wall_time() + timedelta(30)).timestamp(), abs=600)


def test_the_plan_comes_from_the_database_and_not_the_token(client, session):
    user = create_user(session, plan=Plan.PLATINUM)
    headers = build_auth_headers(user)
    user.plan = Plan.FREE
    session.commit()

    assert client.get("/me", headers=headers).json()["limits"]["liveStrategies"] == 2


def test_an_expired_token_is_refused(client, user, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))

    assert client.get("/me", headers=build_auth_headers(user)).status_code == 401


def test_a_token_signed_with_another_secret_is_refused(client, user):
    key = jwt.Key.load("another secret" * 3, "HS256")
    token = jwt.encode({"sub": str(user.id), "version": 0, "exp": 2**32}, key, "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_the_disclaimer_keeps_its_first_acceptance_time(client, headers):
    first_time = client.put("/me/disclaimer", headers=headers).json()["disclaimerAcceptedAt"]
    second_time = client.put("/me/disclaimer", headers=headers).json()["disclaimerAcceptedAt"]

    assert datetime.fromisoformat(second_time) == datetime.fromisoformat(first_time)
