"""The failure and delay switches that the push gateway and the chat bridge share."""

from typing import Generic, TypeVar

from pydantic import Field

from wickline.schema import ApiModel


class DeliveryBehavior(ApiModel):
    """With a `count`, the behavior ends after that many requests."""

    delay_seconds: float = Field(default=0, ge=0, le=60)
    count: int | None = Field(default=None, ge=1)


BehaviorT = TypeVar("BehaviorT", bound=DeliveryBehavior)


class BehaviorTable(Generic[BehaviorT]):
    """Behaviors by destination address. The one under None applies to all other addresses."""

    def __init__(self, default: BehaviorT) -> None:
        self.default = default
        self.behaviors: dict[str | None, BehaviorT] = {}

    def set_behavior(self, address: str | None, behavior: BehaviorT) -> None:
        self.behaviors[address] = behavior

    def consume_behavior(self, address: str) -> BehaviorT:
        """Return the behavior for one request to `address`."""
        key = address if address in self.behaviors else None
        behavior = self.behaviors.get(key, self.default)
        if behavior.count is not None:
            behavior.count -= 1
            if behavior.count == 0:
                del self.behaviors[key]
        return behavior
