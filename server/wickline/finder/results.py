"""Runs a job's search, and stores its result in the form that the app shows."""

from sqlalchemy.orm import Session

from wickline.core.jobs import ProgressReporter
from wickline.engine.metrics import Metrics
from wickline.engine.search import (
    MIN_VALIDATION_TRADES,
    Rejection,
    SearchResult,
    ValidatedCandidate,
    search_strategies,
)
from wickline.engine.series import CoinSeries
from wickline.finder.models import FinderJob
from wickline.finder.schemas import FinderCandidate, FinderSummary
from wickline.finder.service import load_searchable_candles


def compute_search_result(
    session: Session, job: FinderJob, report_progress: ProgressReporter
) -> SearchResult:
    series = CoinSeries(load_searchable_candles(session, job.symbol))
    return search_strategies(series, job.direction, job.timeframe, report_progress)


def store_search_result(_session: Session, job: FinderJob, result: SearchResult) -> None:
    accepted = [candidate for candidate in result.candidates if candidate.rejection is None]
    job.summary = FinderSummary(
        tested_count=result.tested_count,
        accepted_count=len(accepted),
        significant_count=sum(candidate.significance.is_significant for candidate in accepted),
        start_time=result.training_window.start_ms,
        split_time=result.validation_window.start_ms,
        end_time=result.validation_window.end_ms,
    ).model_dump(mode="json")
    job.candidates = [
        _build_candidate(candidate).model_dump(mode="json") for candidate in result.candidates
    ]


def describe_rejection(rejection: Rejection, training: Metrics, validation: Metrics) -> str:
    match rejection:
        case Rejection.TOO_FEW_TRADES:
            count_text = {0: "No trades", 1: "Only 1 trade"}.get(
                validation.trades, f"Only {validation.trades} trades"
            )
            return f"{count_text} on unseen candles; {MIN_VALIDATION_TRADES} are needed."
        case Rejection.NO_PROFIT if round(validation.total_pct, 1) == 0:
            return "Made 0.0% on unseen candles."
        case Rejection.NO_PROFIT:
            return f"Lost {-validation.total_pct:.1f}% on unseen candles."
        case Rejection.WIN_RATE_DROP:
            return (
                f"Win rate fell from {training.win_rate:.0f}% to {validation.win_rate:.0f}% "
                "on unseen candles."
            )


def _build_candidate(candidate: ValidatedCandidate) -> FinderCandidate:
    reject_reason = None
    if candidate.rejection is not None:
        reject_reason = describe_rejection(
            candidate.rejection, candidate.training, candidate.validation
        )
    return FinderCandidate(
        rules=candidate.rules,
        train=candidate.training,
        validation=candidate.validation,
        accepted=reject_reason is None,
        reject_reason=reject_reason,
        significance=candidate.significance if reject_reason is None else None,
    )
