from typing import Annotated, Literal

from pydantic import Field, RootModel

from wickline.accounts.schemas import AccountChangedEvent, SessionsRevokedEvent
from wickline.alerts.schemas import AlertChannelsChangedEvent, AlertsChangedEvent
from wickline.live.schemas import LiveEvaluatedEvent
from wickline.market.events import CandlesClosedEvent, MarketChangedEvent, PricesEvent
from wickline.schema import PRINTABLE, ApiModel, create_text_constraints
from wickline.strategies.schemas import StrategiesChangedEvent


class AuthenticationMessage(ApiModel):
    """The client's first message. A token in the URL would be written to access logs."""

    type: Literal["authenticate"]
    access_token: Annotated[str, create_text_constraints(4096), PRINTABLE]


class ReadyEvent(ApiModel):
    """The token was accepted, and every later event will be delivered."""

    type: Literal["ready"]


class ServerEvent(RootModel[object]):
    """A message that the server sends on the WebSocket."""

    root: Annotated[
        ReadyEvent
        | PricesEvent
        | CandlesClosedEvent
        | MarketChangedEvent
        | LiveEvaluatedEvent
        | AlertsChangedEvent
        | AlertChannelsChangedEvent
        | AccountChangedEvent
        | StrategiesChangedEvent
        | SessionsRevokedEvent,
        Field(discriminator="type"),
    ]
