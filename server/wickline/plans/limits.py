"""What each plan allows."""

from collections.abc import Iterable
from enum import StrEnum

from wickline.core.errors import LimitName, PlanLimitError
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel


class Plan(StrEnum):
    """In ascending order."""

    FREE = "free"
    PRO = "pro"
    PLATINUM = "platinum"


class PlanSource(StrEnum):
    DEFAULT = "default"
    STORE = "store"
    OPERATOR = "operator"


class PlanLimits(ApiModel):
    live_strategies: int
    backtest_months: int
    finder_searches: int | None
    """Searches per UTC month; None is unlimited."""
    timeframes: list[Timeframe]
    priority_alerts: bool


STANDARD_TIMEFRAMES = [Timeframe("1h"), Timeframe("4h")]

PLAN_LIMITS = {
    Plan.FREE: PlanLimits(
        live_strategies=2,
        backtest_months=3,
        finder_searches=3,
        timeframes=STANDARD_TIMEFRAMES,
        priority_alerts=False,
    ),
    Plan.PRO: PlanLimits(
        live_strategies=15,
        backtest_months=24,
        finder_searches=30,
        timeframes=STANDARD_TIMEFRAMES,
        priority_alerts=False,
    ),
    Plan.PLATINUM: PlanLimits(
        live_strategies=50,
        backtest_months=24,
        finder_searches=None,
        timeframes=list(Timeframe),
        priority_alerts=True,
    ),
}


def get_plan_rank(plan: Plan) -> int:
    return list(Plan).index(plan)


def require_timeframes(plan: Plan, timeframes: Iterable[Timeframe]) -> None:
    for timeframe in timeframes:
        if timeframe not in PLAN_LIMITS[plan].timeframes:
            raise PlanLimitError(
                LimitName.TIMEFRAME, f"The {timeframe} timeframe is part of Platinum."
            )
