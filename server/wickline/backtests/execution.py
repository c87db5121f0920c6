"""The worker's side of a backtest: loads its inputs, runs the engine and stores the result."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from wickline.backtests.models import BacktestRun, SignificanceTest
from wickline.backtests.schemas import (
    BacktestOpenTrade,
    BacktestPeriod,
    BacktestResult,
    BacktestTrade,
)
from wickline.core.clock import get_wall_time
from wickline.core.errors import NotFoundError
from wickline.core.jobs import JobError, JobStatus, ProgressReporter, submit_job
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.backtest import Backtest, EmptyWindowError, OpenTrade, Window, run_backtest
from wickline.engine.curves import compute_hold_pct, create_equity_curve
from wickline.engine.filters import EMPTY_MARKET_HISTORY, MarketHistory
from wickline.engine.frequencies import count_entry_frequencies
from wickline.engine.rules import StrategyRules
from wickline.engine.series import CoinSeries
from wickline.engine.significance import Significance, compute_significance
from wickline.engine.simulation import Trade
from wickline.engine.timeframes import DAY_MS
from wickline.market.market_state import load_market_history
from wickline.market.series import load_series
from wickline.strategies.schemas import BacktestSummary
from wickline.strategies.service import record_last_backtest

LISTED_TRADE_COUNT = 20
SPARKLINE_POINT_COUNT = 40


@dataclass(frozen=True)
class BacktestInputs:
    """Everything that a run's result depends on, except for the coin."""

    rules: StrategyRules
    window: Window
    market: MarketHistory

    def simulate_coin(self, series: CoinSeries) -> Backtest:
        try:
            return run_backtest(self.rules, series, self.window, self.market)
        except EmptyWindowError:
            raise JobError(
                f"This coin has no closed {self.rules.timeframe} candle in the period yet."
            ) from None

    def describe_period(self, backtest: Backtest) -> BacktestPeriod:
        start_time, end_time = backtest.covered_window
        missing_ms = (self.window.end_ms - self.window.start_ms) - (end_time - start_time)
        # Aligning the window with whole bars loses less than a day.
        return BacktestPeriod(
            start_time=start_time, end_time=end_time, is_partial=missing_ms >= DAY_MS
        )


def load_inputs(session: Session, run: BacktestRun) -> BacktestInputs:
    rules = run.rules
    market = load_market_history(session) if rules.filters.is_active else EMPTY_MARKET_HISTORY
    return BacktestInputs(rules, run.window, market)


def load_coin_series(session: Session, symbol: str) -> CoinSeries:
    return CoinSeries(load_series(session, symbol))


def load_run(session: Session, run_id: UUID) -> BacktestRun:
    run = session.get(BacktestRun, run_id)
    if run is None:
        raise NotFoundError("backtest")
    return run


def compute_backtest_result(
    session: Session, run: BacktestRun, report_progress: ProgressReporter
) -> BacktestResult:
    inputs = load_inputs(session, run)
    series = load_coin_series(session, run.symbol)
    report_progress(0.5)
    backtest = inputs.simulate_coin(series)

    frequencies = None
    if backtest.metrics.trades == 0:
        frequencies = count_entry_frequencies(inputs.rules, series, inputs.window, inputs.market)
    if run.source_run_id is None and not _is_superseded(session, run):
        # Not in `store_backtest_result`, which holds the run's lock: deleting a strategy locks
        # the strategy and then its runs, and the reverse order would deadlock with it.
        summary = _summarize_backtest(run, backtest)
        record_last_backtest(
            session, run.strategy_id, symbol=run.symbol, rules=inputs.rules, summary=summary
        )
    open_trade = backtest.open_trade
    return BacktestResult(
        **dict(backtest.metrics),
        period=inputs.describe_period(backtest),
        hold_pct=compute_hold_pct(backtest.candles),
        equity_curve=create_equity_curve(backtest),
        trades_list=list(map(_convert_trade, backtest.simulation.list_trades(LISTED_TRADE_COUNT))),
        open_trade=_convert_open_trade(open_trade) if open_trade else None,
        entry_frequencies=frequencies,
    )


def store_backtest_result(session: Session, run: BacktestRun, result: BacktestResult) -> None:
    if result.trades > 0:
        submit_job(session, SignificanceTest(run_id=run.id))
    # After the flush in `submit_job`: a second UPDATE of the run in one transaction would lock its
    # strategy to check the foreign key, and deadlock with that strategy's deletion.
    run.result = result.model_dump(mode="json")


def compute_run_significance(
    session: Session, test: SignificanceTest, _report_progress: ProgressReporter
) -> Significance:
    run = load_run(session, test.run_id)
    backtest = load_inputs(session, run).simulate_coin(load_coin_series(session, run.symbol))
    return compute_significance(backtest)


def store_run_significance(_session: Session, test: SignificanceTest, result: Significance) -> None:
    test.result = result.model_dump(mode="json")


def _is_superseded(session: Session, run: BacktestRun) -> bool:
    """Runs can finish out of order, and the strategy shows the one that was submitted last."""
    later_run = exists().where(
        BacktestRun.strategy_id == run.strategy_id,
        BacktestRun.source_run_id.is_(None),
        BacktestRun.created_at > run.created_at,
        BacktestRun.status != JobStatus.FAILED,
    )
    return bool(session.scalar(select(later_run)))


def _summarize_backtest(run: BacktestRun, backtest: Backtest) -> BacktestSummary:
    indexes = np.linspace(0, len(backtest.equity) - 1, SPARKLINE_POINT_COUNT, dtype=int)
    return BacktestSummary(
        run_id=run.id,
        months=run.months,
        total_pct=backtest.metrics.total_pct,
        sparkline=np.round(100 * (backtest.equity[indexes] - 1), 2).tolist(),
        finished_at=get_wall_time(),
    )


def _convert_trade(trade: Trade) -> BacktestTrade:
    return BacktestTrade(
        entry_time=trade.entry_time,
        entry_price=convert_to_decimal(trade.entry_price),
        exit_time=trade.exit_time,
        exit_price=convert_to_decimal(trade.exit_price),
        pct=trade.pct,
        reason=trade.reason,
    )


def _convert_open_trade(trade: OpenTrade) -> BacktestOpenTrade:
    return BacktestOpenTrade(
        entry_time=trade.entry_time,
        entry_price=convert_to_decimal(trade.entry_price),
        last_price=convert_to_decimal(trade.last_price),
        pct=trade.pct,
    )
