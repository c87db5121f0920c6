"""Builders of alerts, devices and live strategies that react to a scripted price."""

from decimal import Decimal
from uuid import uuid4

from sqlalchemy import select

from tests.factories.market import DEFAULT_END_TIME
from tests.factories.rules import create_condition, create_rules
from tests.factories.strategies import create_live_strategy, create_strategy
from wickline.accounts.models import PushPlatform, PushToken
from wickline.alerts.creation import lock_recipients, store_alerts
from wickline.alerts.models import Alert
from wickline.core.database import commit_session

# History for `create_coin` on which `create_breakout_strategy` has no signal.
QUIET_CANDLES = [90] * 16


def create_device(session, user, platform=PushPlatform.ANDROID):
    """Register a new device for `user`, and return its token."""
    token = uuid4().hex
    session.add(PushToken(token=token, user_id=user.id, platform=platform))
    session.commit()
    return token


def link_chat(session, user):
    user.chat_id = uuid4().hex
    session.commit()
    return user.chat_id


def create_breakout_rules(timeframe="30m", **options):
    """Return rules that enter when the close is above 99."""
    condition = create_condition("close", "gt", 99, timeframe)
    return create_rules(condition, **options or {"stop_loss_pct": 5, "take_profit_pct": 10})


def create_breakout_strategy(session, user, rules=None, **values):
    rules = rules or create_breakout_rules()
    return create_live_strategy(session, user, DEFAULT_END_TIME, rules=rules, **values)


def create_alerts(session, user, count=1, **values):
    """Store `count` alerts of a new strategy with their deliveries, and return their ids."""
    strategy = create_strategy(session, user)
    defaults = {
        "user_id": user.id,
        "strategy_id": strategy.id,
        "strategy_name": strategy.name,
        "symbol": "ETHUSDT",
        "base": "ETH",
        "timeframe": "1h",
        "direction": "long",
        "kind": "entry",
        "price": Decimal("3241.8"),
        "is_late": False,
    }
    alerts = [defaults | {"id": uuid4(), "candle_time": index} | values for index in range(count)]
    store_alerts(session, alerts, lock_recipients(session, [user.id]))
    commit_session(session)
    return [str(alert["id"]) for alert in alerts]


def list_stored_alerts(session, *criteria):
    session.expire_all()
    return session.scalars(select(Alert).where(*criteria).order_by(Alert.sequence)).all()
