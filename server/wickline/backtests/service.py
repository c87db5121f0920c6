"""Submits and reads backtests, within the user's plan."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, delete, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from wickline.accounts.models import User
from wickline.backtests.models import BacktestRun
from wickline.backtests.schemas import BacktestResult, BacktestRunResponse
from wickline.core.clock import get_wall_time
from wickline.core.errors import LimitName, NotFoundError, PlanLimitError
from wickline.core.jobs import submit_job
from wickline.engine.rules import Condition, StrategyRules, Unit, ValueOperand
from wickline.market.coins import require_ready_coin
from wickline.market.status import require_market_history
from wickline.plans.limits import require_timeframes
from wickline.strategies.models import Strategy, compute_rules_digest
from wickline.strategies.service import lock_strategy

RUN_RETENTION = timedelta(days=30)
COIN_SPECIFIC_UNITS = {Unit.PRICE, Unit.MACD, Unit.VOLUME}

EMPTY_RESULT: dict[str, object] = {
    **dict.fromkeys(BacktestResult.model_fields),
    "equity_curve": [],
    "trades_list": [],
}


def submit_backtest(
    session: Session, user: User, strategy_id: UUID, months: int | None
) -> BacktestRun:
    strategy = lock_strategy(session, user, strategy_id)
    rules = strategy.rules
    months = months or user.limits.backtest_months
    require_plan_coverage(user, rules, months)
    coin = require_ready_coin(session, strategy.symbol)
    if rules.filters.is_active:
        require_market_history(session)

    run = BacktestRun(
        strategy=strategy,
        symbol=coin.symbol,
        rules_document=rules.model_dump(mode="json"),
        months=months,
        end_time=coin.last_close_time or coin.series_start_time,
    )
    submit_job(session, run)
    return run


def require_plan_coverage(user: User, rules: StrategyRules, months: int) -> None:
    max_months = user.limits.backtest_months
    if months > max_months:
        raise PlanLimitError(
            LimitName.BACKTEST_MONTHS, f"Your plan's backtests cover up to {max_months} months."
        )
    require_timeframes(user.plan, rules.timeframes)


def get_run(session: Session, user: User, run_id: UUID) -> BacktestRun:
    run = session.scalar(
        select(BacktestRun)
        .join(BacktestRun.strategy)
        .where(BacktestRun.id == run_id, Strategy.user_id == user.id)
        .options(contains_eager(BacktestRun.strategy), joinedload(BacktestRun.significance_test))
    )
    if run is None:
        raise NotFoundError("backtest")
    return run


def delete_expired_runs(session: Session) -> None:
    """Delete old runs with their comparisons, except for each strategy's last backtest."""
    session.execute(
        delete(BacktestRun).where(
            BacktestRun.created_at < get_wall_time() - RUN_RETENTION,
            BacktestRun.source_run_id.is_(None),
            BacktestRun.strategy_id == Strategy.id,
            Strategy.last_backtest["runId"]
            .as_string()
            .is_distinct_from(cast(BacktestRun.id, Text)),
        )
    )


def list_coin_specific_conditions(rules: StrategyRules) -> list[Condition]:
    """Return the conditions whose value is on one coin's scale. Zero is the same on every scale."""
    return [
        condition
        for condition in rules.conditions
        if condition.indicator.unit in COIN_SPECIFIC_UNITS
        and isinstance(condition.operand, ValueOperand)
        and condition.operand.value != 0
    ]


def build_run_response(run: BacktestRun) -> BacktestRunResponse:
    rules, strategy, significance_test = run.rules, run.strategy, run.significance_test
    # A comparison row's coin differs from the strategy's by design.
    tested_symbol = strategy.symbol if run.source_run_id else run.symbol
    result_fields = dict(BacktestResult.model_validate(run.result)) if run.result else EMPTY_RESULT
    return BacktestRunResponse.model_validate(
        {
            "id": run.id,
            "strategy_id": strategy.id,
            "source_run_id": run.source_run_id,
            "strategy_name": strategy.name,
            "symbol": run.symbol,
            "rules": rules,
            "timeframe": rules.timeframe,
            "months": run.months,
            "is_outdated": compute_rules_digest(tested_symbol, rules) != strategy.rules_digest,
            "coin_specific_conditions": list_coin_specific_conditions(rules),
            "status": run.status,
            "progress": run.progress,
            "error": run.error,
            "created_at": run.created_at,
            "significance_status": significance_test and significance_test.status,
            "significance": significance_test and significance_test.result,
            **result_fields,
        }
    )
