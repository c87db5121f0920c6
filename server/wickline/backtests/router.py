from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.backtests import service
from wickline.backtests.schemas import BacktestRequest, BacktestRunResponse
from wickline.core.dependencies import DatabaseSession
from wickline.core.rate_limits import enforce_submission_limit

router = APIRouter(tags=["backtests"])


@router.post("/backtests", status_code=HTTPStatus.CREATED)
def submit_backtest(
    body: BacktestRequest, session: DatabaseSession, user: CurrentUser
) -> BacktestRunResponse:
    """Queue a backtest of the strategy's current rules, ending at its coin's last close."""
    enforce_submission_limit("backtest", user.id)
    run = service.submit_backtest(session, user, body.strategy_id, body.months)
    return service.build_run_response(run)


@router.get("/backtests/{run_id}")
def get_backtest(run_id: UUID, session: DatabaseSession, user: CurrentUser) -> BacktestRunResponse:
    return service.build_run_response(service.get_run(session, user, run_id))
