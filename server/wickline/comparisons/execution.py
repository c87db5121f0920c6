"""The worker's side of a comparison: one backtest per coin, reduced to a row and a summary."""

from statistics import median

from sqlalchemy.orm import Session

from wickline.backtests.execution import BacktestInputs, load_coin_series, load_inputs, load_run
from wickline.comparisons.models import Comparison
from wickline.comparisons.schemas import ComparisonResult, ComparisonRow, ComparisonSummary
from wickline.core.jobs import JobError, ProgressReporter
from wickline.engine.curves import compute_hold_pct
from wickline.market.coins import list_ranked_coins


def compute_comparison_result(
    session: Session, comparison: Comparison, report_progress: ProgressReporter
) -> ComparisonResult:
    run = load_run(session, comparison.run_id)
    inputs = load_inputs(session, run)
    own_row = _compute_row(session, inputs, run.symbol)
    other_coins = [coin for coin in list_ranked_coins(session) if coin.symbol != run.symbol]

    rows, skipped_symbols = [own_row], []
    for index, coin in enumerate(other_coins):
        report_progress((index + 1) / (len(other_coins) + 1))
        if not coin.history_ready:
            skipped_symbols.append(coin.symbol)
            continue
        try:
            rows.append(_compute_row(session, inputs, coin.symbol))
        except JobError:
            skipped_symbols.append(coin.symbol)

    rows.sort(key=lambda row: row.total_pct, reverse=True)
    return ComparisonResult(
        summary=_summarize_rows(rows, own_row), rows=rows, skipped_symbols=skipped_symbols
    )


def store_comparison_result(
    _session: Session, comparison: Comparison, result: ComparisonResult
) -> None:
    comparison.result = result.model_dump(mode="json")


def _compute_row(session: Session, inputs: BacktestInputs, symbol: str) -> ComparisonRow:
    backtest = inputs.simulate_coin(load_coin_series(session, symbol))
    return ComparisonRow(
        **dict(backtest.metrics),
        symbol=symbol,
        hold_pct=compute_hold_pct(backtest.candles),
        period=inputs.describe_period(backtest),
    )


def _summarize_rows(rows: list[ComparisonRow], own_row: ComparisonRow) -> ComparisonSummary:
    return ComparisonSummary(
        coin_count=len(rows),
        traded_count=sum(row.trades > 0 for row in rows),
        profitable_count=sum(row.total_pct > 0 for row in rows),
        beat_hold_count=sum(row.total_pct > row.hold_pct for row in rows),
        median_pct=median(row.total_pct for row in rows),
        own_rank=1 + sum(row.total_pct > own_row.total_pct for row in rows),
    )
