"""A user's stored alerts and their read marks."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session, selectinload

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.alerts import schemas
from wickline.alerts.events import publish_alerts_changed
from wickline.alerts.models import Alert
from wickline.core.errors import NotFoundError


def get_alert_sequence(session: Session, user: User, alert_id: UUID) -> int:
    sequence = session.scalar(
        select(Alert.sequence).where(Alert.id == alert_id, Alert.user_id == user.id)
    )
    if sequence is None:
        raise NotFoundError("alert")
    return sequence


def get_alert_page(
    session: Session, user: User, *, limit: int, before_id: UUID | None
) -> schemas.AlertPage:
    query = (
        select(Alert)
        .where(Alert.user_id == user.id)
        .options(selectinload(Alert.deliveries))
        .order_by(Alert.sequence.desc())
        .limit(limit + 1)
    )
    if before_id is not None:
        query = query.where(Alert.sequence < get_alert_sequence(session, user, before_id))
    alerts = session.scalars(query).all()
    return schemas.AlertPage(
        items=[schemas.Alert.model_validate(alert) for alert in alerts[:limit]],
        next_cursor=alerts[limit - 1].id if len(alerts) > limit else None,
    )


def count_unread_alerts(session: Session, user: User) -> int:
    query = select(func.count()).where(Alert.user_id == user.id, ~Alert.is_read)
    return session.execute(query).scalar_one()


def mark_read_through(session: Session, user: User, alert_id: UUID) -> None:
    """Mark `alert_id` and all older alerts as read. Newer ones, not yet shown, stay unread."""
    lock_user(session, user)
    sequence = get_alert_sequence(session, user, alert_id)
    changed_user_ids = session.scalars(
        update(Alert)
        .where(Alert.user_id == user.id, Alert.sequence <= sequence, ~Alert.is_read)
        .values(is_read=True)
        .returning(Alert.user_id)
    )
    publish_alerts_changed(session, changed_user_ids)
