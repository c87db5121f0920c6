from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from wickline.accounts.models import PushPlatform
from wickline.alerts.models import AlertChannel, DeliveryStatus
from wickline.engine.rules import Direction
from wickline.engine.simulation import ExitReason, TransitionKind
from wickline.engine.timeframes import Timeframe
from wickline.schema import PRINTABLE, ApiModel, FixedDecimal, create_text_constraints

DeviceToken = Annotated[str, create_text_constraints(512), PRINTABLE]
BridgeIdentifier = Annotated[str, create_text_constraints(256), PRINTABLE]


class AlertDelivery(ApiModel):
    channel: AlertChannel
    status: DeliveryStatus


class Alert(ApiModel):
    id: UUID
    strategy_id: UUID | None
    strategy_name: str
    symbol: str
    base: str
    timeframe: Timeframe
    kind: TransitionKind
    direction: Direction
    price: FixedDecimal
    candle_time: int
    round_trip_pct: float | None
    exit_reason: ExitReason | None
    stop_price: FixedDecimal | None
    target_price: FixedDecimal | None
    is_late: bool
    is_read: bool
    sent_at: datetime
    channels: list[AlertChannel]
    deliveries: list[AlertDelivery]


class AlertPage(ApiModel):
    items: list[Alert]
    next_cursor: UUID | None


class UnreadAlerts(ApiModel):
    count: int


class MarkAlertsReadRequest(ApiModel):
    through_id: UUID


class PushChannel(ApiModel):
    is_available: bool
    is_enabled: bool
    device_count: int


class ChatChannel(ApiModel):
    is_available: bool
    name: str | None
    is_linked: bool


class AlertChannels(ApiModel):
    push: PushChannel
    chat: ChatChannel


class PushPreference(ApiModel):
    is_enabled: bool


class PushTokenRegistration(ApiModel):
    token: DeviceToken
    platform: PushPlatform


class PushTokenRevocation(ApiModel):
    token: DeviceToken
    user_id: UUID


class ChatLinkCode(ApiModel):
    code: str
    expires_at: datetime


class ChatLinkRequest(ApiModel):
    """`code` is a chat message as the user typed it."""

    id: BridgeIdentifier
    chat_id: BridgeIdentifier
    code: Annotated[str, create_text_constraints(4096)]


class ChatLinkResult(ApiModel):
    is_linked: bool
    reply: str


class TestAlertResult(ApiModel):
    deliveries: list[AlertDelivery]


class AlertsChangedEvent(ApiModel):
    type: Literal["alertsChanged"]


class AlertChannelsChangedEvent(ApiModel):
    type: Literal["alertChannelsChanged"]
