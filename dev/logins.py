"""The test logins. Running this module creates those that are missing."""

import json

from dev.paths import DEV_DIRECTORY
from wickline.accounts.service import find_password_user, register_user
from wickline.core.database import open_transaction
from wickline.plans.limits import Plan, PlanSource

LOGINS = json.loads((DEV_DIRECTORY / "logins.json").read_text())
TEST_PASSWORD: str = LOGINS["password"]
EMAILS_BY_PLAN = {Plan(plan): str(email) for plan, email in LOGINS["emailsByPlan"].items()}


def create_test_logins() -> None:
    with open_transaction() as session:
        for plan, email in EMAILS_BY_PLAN.items():
            if find_password_user(session, email) is None:
                user = register_user(session, email=email, password=TEST_PASSWORD)
                user.plan = plan
                user.plan_source = PlanSource.DEFAULT if plan is Plan.FREE else PlanSource.OPERATOR


if __name__ == "__main__":
    create_test_logins()
