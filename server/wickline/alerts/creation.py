"""Stores new alerts together with their deliveries."""

from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from functools import partial
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.alerts.destinations import IS_LISTED_USER, load_destinations
from wickline.alerts.events import publish_alerts_changed
from wickline.alerts.models import Alert, AlertChannel, Delivery
from wickline.alerts.scheduling import schedule_delivery
from wickline.core.bulk import insert_new_rows, insert_rows
from wickline.core.clock import get_wall_time
from wickline.core.database import run_after_commit
from wickline.core.queue import HIGH_PRIORITY, NORMAL_PRIORITY
from wickline.engine.rules import Direction
from wickline.engine.simulation import ExitReason, TransitionKind
from wickline.engine.timeframes import Timeframe
from wickline.plans.limits import PLAN_LIMITS

LOCK_RECIPIENTS = (
    select(User.id, User.plan)
    .where(IS_LISTED_USER)
    .with_for_update(read=True, key_share=True, skip_locked=True)
)


class AlertValues(TypedDict):
    id: UUID
    user_id: UUID
    strategy_id: UUID
    strategy_name: str
    symbol: str
    base: str
    timeframe: Timeframe
    direction: Direction
    kind: TransitionKind
    candle_time: int
    price: Decimal
    exit_reason: ExitReason | None
    round_trip_pct: float | None
    stop_price: Decimal | None
    target_price: Decimal | None
    is_late: bool


def lock_recipients(session: Session, user_ids: Collection[UUID]) -> dict[UUID, int]:
    """Keep the users from deletion until commit, and return the delivery priority of each.

    A user whose row is locked is left out. Account deletion waits for the caller's strategy
    locks, so waiting for it here would deadlock.
    """
    if not user_ids:
        return {}
    rows = session.execute(LOCK_RECIPIENTS, {"user_ids": list(user_ids)})
    return {
        user_id: HIGH_PRIORITY if PLAN_LIMITS[plan].priority_alerts else NORMAL_PRIORITY
        for user_id, plan in rows
    }


def store_alerts(
    session: Session, alerts: Sequence[AlertValues], priorities: Mapping[UUID, int]
) -> None:
    """Store `alerts`, except repeats of a strategy and candle. See `lock_recipients`."""
    new_ids = insert_new_rows(session, Alert, alerts)
    new_alerts = [alert for alert in alerts if alert["id"] in new_ids]
    if not new_alerts:
        return
    user_ids = {alert["user_id"] for alert in new_alerts}
    now = get_wall_time()
    for channel in AlertChannel:
        destinations = load_destinations(session, channel, user_ids)
        deliveries = [
            {
                "alert_id": alert["id"],
                "channel": channel,
                "priority": priorities[alert["user_id"]],
                "next_attempt_at": now,
            }
            for alert in new_alerts
            if alert["user_id"] in destinations
        ]
        if deliveries:
            insert_rows(session, Delivery, deliveries)
            run_after_commit(session, partial(schedule_delivery, channel))
    publish_alerts_changed(session, user_ids)
