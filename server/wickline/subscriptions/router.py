from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.accounts.schemas import Account
from wickline.core.dependencies import DatabaseSession
from wickline.core.rate_limits import enforce_submission_limit
from wickline.plans.limits import PLAN_LIMITS
from wickline.subscriptions import service
from wickline.subscriptions.schemas import PlanDescription

router = APIRouter(tags=["subscriptions"])


@router.get("/plans")
def list_plans() -> list[PlanDescription]:
    return [PlanDescription(plan=plan, limits=limits) for plan, limits in PLAN_LIMITS.items()]


@router.post("/me/entitlements/refresh")
def refresh_entitlements(user: CurrentUser, session: DatabaseSession) -> Account:
    """Set the plan from the store's entitlements. The request itself can't name a plan."""
    enforce_submission_limit("entitlements", user.id)
    service.refresh_plan(session, user)
    return Account.model_validate(user)
