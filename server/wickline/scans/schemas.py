from pydantic import Field, ValidationInfo, field_validator

from wickline.engine.filters import FilterKind
from wickline.engine.rules import (
    NO_FILTERS,
    Direction,
    EntryGroups,
    MarketFilters,
    get_shortest_timeframe,
    list_conditions,
)
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel


class ScanRequest(ApiModel):
    entry_groups: EntryGroups
    direction: Direction
    filters: MarketFilters = NO_FILTERS
    timeframe: Timeframe | None = Field(
        default=None,
        description=(
            "The timeframe whose last close is scanned; by default the shortest in entryGroups. "
            "A strategy runs on a shorter one when its exit conditions use it."
        ),
    )

    @field_validator("timeframe")
    @classmethod
    def reject_longer_timeframe(
        cls, timeframe: Timeframe | None, info: ValidationInfo
    ) -> Timeframe | None:
        if timeframe is not None and "entry_groups" in info.data:
            shortest = get_shortest_timeframe(list_conditions(info.data["entry_groups"]))
            if timeframe.duration_ms > shortest.duration_ms:
                raise ValueError(f"must not be longer than {shortest}, which entryGroups uses")
        return timeframe

    @property
    def bar_timeframe(self) -> Timeframe:
        return self.timeframe or get_shortest_timeframe(list_conditions(self.entry_groups))

    @property
    def timeframes(self) -> set[Timeframe]:
        conditions = list_conditions(self.entry_groups)
        return {self.bar_timeframe, *(condition.timeframe for condition in conditions)}


class ScanResult(ApiModel):
    timeframe: Timeframe
    close_time: int | None = Field(description="The scanned close; null before the first candle.")
    symbols: list[str] = Field(description="The matching coins, by rank.")
    scanned_count: int
    loading_count: int = Field(description="Coins skipped because their history is still loading.")
    stale_count: int = Field(description="Coins skipped because they have no current candle.")
    failed_filters: list[FilterKind] = Field(
        description="The market filters that block every entry at this close."
    )
