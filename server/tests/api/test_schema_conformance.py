"""Generates requests from server/openapi.json, and sends them to the application in process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.paths import SERVER_DIRECTORY
from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.alerts import create_alerts
from tests.factories.backtests import complete_backtest, create_active_rules
from tests.factories.finder import create_finder_job
from tests.factories.market import create_coin, create_market_state
from tests.factories.strategies import create_live_strategy
from wickline.api import create_app
from wickline.plans.limits import Plan

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# 503 is the documented answer of a service that the operator has not configured.
schema.config.checks.not_a_server_error.expected_statuses = ["2xx", "4xx", "503"]

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def app(storage):
    """Schemathesis starts and stops the application's lifespan, so it can't share `client`'s."""
    return create_app()


@pytest.fixture
def user(session, override_settings):
    override_settings(address_requests_per_minute=10_000, job_submissions_per_minute=10_000)
    return create_user(session, plan=Plan.PLATINUM)


@pytest.fixture
def existing_values(client, session, user):
    """Parameter values that name stored records, so that requests get beyond a 404."""
    create_coin(session)
    create_market_state(session)
    create_alerts(session, user)
    strategy = create_live_strategy(session, user, rules=create_active_rules())
    return {
        "symbol": "ETHUSDT",
        "strategy_id": str(strategy.id),
        "strategyId": str(strategy.id),
        "run_id": complete_backtest(client, build_auth_headers(user), strategy)["id"],
        "job_id": str(create_finder_job(session, user).id),
    }


def substitute_values(case, values):
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: values[name] for name in container.keys() & values.keys()})


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_responses_follow_the_schema(case, app, headers, existing_values):
    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
    substitute_values(case, existing_values)
    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
