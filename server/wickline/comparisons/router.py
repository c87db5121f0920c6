from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.backtests.schemas import BacktestRunResponse
from wickline.backtests.service import build_run_response
from wickline.comparisons import service
from wickline.comparisons.schemas import ComparisonResponse
from wickline.core.dependencies import DatabaseSession
from wickline.core.rate_limits import enforce_submission_limit
from wickline.schema import Symbol

router = APIRouter(tags=["comparisons"])


@router.post("/backtests/{run_id}/comparison", status_code=HTTPStatus.CREATED)
def submit_comparison(
    run_id: UUID, session: DatabaseSession, user: CurrentUser
) -> ComparisonResponse:
    """Test a finished backtest's rules on all coins. A repeat returns the same comparison."""
    enforce_submission_limit("comparison", user.id)
    return ComparisonResponse.model_validate(service.submit_comparison(session, user, run_id))


@router.get("/backtests/{run_id}/comparison")
def get_comparison(run_id: UUID, session: DatabaseSession, user: CurrentUser) -> ComparisonResponse:
    return ComparisonResponse.model_validate(service.get_comparison(session, user, run_id))


@router.post("/backtests/{run_id}/comparison/coins/{symbol}", status_code=HTTPStatus.CREATED)
def open_coin_backtest(
    run_id: UUID, symbol: Symbol, session: DatabaseSession, user: CurrentUser
) -> BacktestRunResponse:
    """Get one row of the comparison as a full backtest. A repeat returns the same run."""
    enforce_submission_limit("backtest", user.id)
    return build_run_response(service.open_coin_backtest(session, user, run_id, symbol))
