"""Sets a user's plan from the store or an operator, and applies the limits of the new plan."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import String, cast, or_, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.schemas import AccountChangedEvent
from wickline.accounts.service import lock_user
from wickline.adapters.store import Entitlement, StoreUnavailableError, fetch_entitlements
from wickline.core.clock import get_wall_time
from wickline.core.errors import UnavailableError
from wickline.core.events import publish_after_commit
from wickline.plans.limits import Plan, PlanSource, get_plan_rank
from wickline.strategies.activation import enforce_plan_limits

logger = logging.getLogger(__name__)

# A refund ends an entitlement before its expiry.
RECHECK_INTERVAL = timedelta(hours=6)
PAID_PLANS = (Plan.PRO, Plan.PLATINUM)


def change_plan(
    session: Session, user: User, plan: Plan, source: PlanSource, expires_at: datetime | None = None
) -> None:
    previous_plan = user.plan
    user.plan = plan
    user.plan_source = PlanSource.DEFAULT if plan is Plan.FREE else source
    user.plan_expires_at = expires_at
    if plan is not previous_plan:
        enforce_plan_limits(session, user)
        publish_after_commit(session, AccountChangedEvent(type="accountChanged"), user_id=user.id)


def select_entitled_plan(entitlements: Sequence[Entitlement]) -> tuple[Plan, datetime | None]:
    """Return the highest unexpired plan with its expiry, or Free."""
    now = get_wall_time()
    active = [
        (Plan(entitlement.plan), entitlement.expires_at)
        for entitlement in entitlements
        if entitlement.plan in PAID_PLANS and entitlement.expires_at > now
    ]
    if not active:
        return Plan.FREE, None
    return max(active, key=lambda pair: (get_plan_rank(pair[0]), pair[1]))


def refresh_plan(session: Session, user: User) -> None:
    """Apply the store's entitlements. An operator's plan is replaced only by a higher one."""
    # Locking before the request keeps an older answer from overwriting a newer one.
    lock_user(session, user)
    try:
        plan, expires_at = select_entitled_plan(fetch_entitlements(user.id))
    except StoreUnavailableError as error:
        logger.warning("Could not read the entitlements of user %s: %s", user.id, error)
        raise UnavailableError(
            "store_unavailable", "The store isn't answering. Your plan is unchanged."
        ) from None
    user.plan_checked_at = get_wall_time()
    is_upgrade = get_plan_rank(plan) > get_plan_rank(user.plan)
    if is_upgrade or user.plan_source is not PlanSource.OPERATOR:
        change_plan(session, user, plan, PlanSource.STORE, expires_at)


def list_user_ids_to_recheck(session: Session) -> Sequence[UUID]:
    now = get_wall_time()
    return session.scalars(
        select(User.id)
        .where(
            User.plan_source == PlanSource.STORE,
            or_(User.plan_expires_at <= now, User.plan_checked_at <= now - RECHECK_INTERVAL),
        )
        .order_by(User.plan_expires_at)
    ).all()


def find_users(session: Session, email_or_id: str) -> Sequence[User]:
    text = email_or_id.strip().lower()
    return session.scalars(
        select(User).where(or_(User.email == text, cast(User.id, String) == text))
    ).all()


def set_operator_plan(session: Session, user: User, plan: Plan) -> None:
    lock_user(session, user)
    change_plan(session, user, plan, PlanSource.OPERATOR)
