from datetime import timedelta

import httpx2
import pytest
from pydantic import SecretStr
from typer.testing import CliRunner

from dev.stand_ins.store.router import create_router
from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.strategies import create_live_strategy
from tests.support.servers import serve_router
from wickline.cli import app as cli_app
from wickline.core.clock import get_wall_time
from wickline.plans.limits import Plan, PlanSource
from wickline.subscriptions.tasks import recheck_plans


@pytest.fixture(scope="module")
def store_url(tmp_path_factory):
    with serve_router(create_router(tmp_path_factory.mktemp("store"))) as url:
        yield url


@pytest.fixture(autouse=True)
def store(store_url, override_settings):
    override_settings(
        store_entitlements_url=f"{store_url}/store/entitlements", store_api_key=SecretStr("key")
    )
    with httpx2.Client(base_url=store_url) as store_client:
        yield store_client


@pytest.fixture
def expired_user(session):
    return create_user(
        session, plan=Plan.PRO, plan_source=PlanSource.STORE, plan_expires_at=get_wall_time()
    )


def purchase_plan(store, user, plan):
    store.post("/store/purchases", json={"userId": str(user.id), "planId": plan})


def start_outage(store, user):
    store.post("/control/store/behavior", json={"userId": str(user.id), "outcome": "outage"})


def refresh_entitlements(client, user, **request_options):
    headers = build_auth_headers(user)
    return client.post("/me/entitlements/refresh", headers=headers, **request_options)


def load_plan(session, user):
    session.refresh(user)
    return user.plan


def test_a_purchase_sets_the_plan(client, store, user):
    purchase_plan(store, user, "platinum")

    account = refresh_entitlements(client, user).json()

    assert (account["plan"], account["planSource"]) == ("platinum", "store")


def test_a_refresh_without_a_purchase_leaves_the_plan_free(client, user):
    assert refresh_entitlements(client, user, json={"plan": "platinum"}).json()["plan"] == "free"


def test_a_refresh_during_a_store_outage_is_reported(client, store, user):
    start_outage(store, user)

    assert refresh_entitlements(client, user).json()["code"] == "store_unavailable"


def test_a_store_failure_is_logged_without_the_url(
    client, user, store_url, override_settings, caplog
):
    override_settings(store_entitlements_url=f"{store_url}/secret-path")

    refresh_entitlements(client, user)

    [message] = [record.message for record in caplog.records if record.name.startswith("wickline")]
    assert message == f"Could not read the entitlements of user {user.id}: HTTP 404"


def test_an_expired_plan_ends_without_the_app(session, expired_user):
    recheck_plans()

    assert load_plan(session, expired_user) is Plan.FREE


def test_a_renewed_plan_continues(session, store, expired_user):
    purchase_plan(store, expired_user, "pro")

    recheck_plans()

    assert load_plan(session, expired_user) is Plan.PRO
    assert expired_user.plan_expires_at > get_wall_time()


def test_a_refunded_plan_ends_before_its_expiry(session):
    user = create_user(
        session,
        plan=Plan.PRO,
        plan_source=PlanSource.STORE,
        plan_expires_at=get_wall_time() + timedelta(days=20),
        plan_checked_at=get_wall_time() - timedelta(hours=7),
    )

    recheck_plans()

    assert load_plan(session, user) is Plan.FREE


def test_a_store_outage_changes_no_plan(session, store, expired_user):
    start_outage(store, expired_user)

    recheck_plans()

    assert load_plan(session, expired_user) is Plan.PRO


def test_a_downgrade_pauses_the_newest_strategies_over_the_limit(client, session, expired_user):
    for _ in range(10):
        create_live_strategy(session, expired_user, last_evaluated_close=0)

    recheck_plans()

    newest_first = client.get("/strategies", headers=build_auth_headers(expired_user)).json()
    assert [strategy["status"] for strategy in newest_first] == ["paused"] * 8 + ["live"] * 2


def test_a_refresh_keeps_a_plan_from_the_operator(client, session):
    user = create_user(session, plan=Plan.PRO, plan_source=PlanSource.OPERATOR)

    assert refresh_entitlements(client, user).json()["plan"] == "pro"


def test_a_higher_purchase_replaces_a_plan_from_the_operator(client, session, store):
    user = create_user(session, plan=Plan.PRO, plan_source=PlanSource.OPERATOR)
    purchase_plan(store, user, "platinum")

    assert refresh_entitlements(client, user).json()["plan"] == "platinum"


def test_the_operator_command_sets_a_plan(session, user):
    CliRunner().invoke(cli_app, ["set-plan", user.email.upper(), "Pro"])

    assert load_plan(session, user) is Plan.PRO
    assert user.plan_source is PlanSource.OPERATOR


def test_the_operator_command_refuses_an_email_that_two_accounts_share(session, user):
    create_user(session, email=user.email)

    result = CliRunner().invoke(cli_app, ["set-plan", user.email, "pro"])

    assert result.exit_code == 2
    assert load_plan(session, user) is Plan.FREE
