"""Timeframes and their arithmetic. Every time is in UTC epoch milliseconds."""

import calendar
from datetime import UTC, datetime
from enum import StrEnum

MINUTE_MS = 60_000
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS


class Timeframe(StrEnum):
    THIRTY_MINUTES = "30m"
    ONE_HOUR = "1h"
    FOUR_HOURS = "4h"

    @property
    def duration_ms(self) -> int:
        return DURATIONS_MS[self]


DURATIONS_MS = {
    Timeframe.THIRTY_MINUTES: 30 * MINUTE_MS,
    Timeframe.ONE_HOUR: HOUR_MS,
    Timeframe.FOUR_HOURS: 4 * HOUR_MS,
}

# The only timeframe that is ingested; the others are resampled from it.
BASE_TIMEFRAME = Timeframe.THIRTY_MINUTES


def floor_time(time_ms: int, timeframe: Timeframe) -> int:
    """Return the last candle boundary of `timeframe` at or before `time_ms`."""
    return time_ms - time_ms % timeframe.duration_ms


def subtract_months(time_ms: int, months: int) -> int:
    """Return the same time of day `months` calendar months earlier, clamped to that month's end."""
    moment = datetime.fromtimestamp(time_ms / 1000, UTC)
    year, month_index = divmod(moment.year * 12 + moment.month - 1 - months, 12)
    month = month_index + 1
    day = min(moment.day, calendar.monthrange(year, month)[1])
    return round(moment.replace(year=year, month=month, day=day).timestamp() * 1000)
