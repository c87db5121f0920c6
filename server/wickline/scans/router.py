from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.core.dependencies import DatabaseSession
from wickline.plans.limits import require_timeframes
from wickline.scans.schemas import ScanRequest, ScanResult
from wickline.scans.service import run_scan

router = APIRouter(tags=["scans"])


@router.post("/scans")
def scan_coins(scan: ScanRequest, session: DatabaseSession, user: CurrentUser) -> ScanResult:
    """The ranked coins that meet the entry rules and market filters at the last close."""
    require_timeframes(user.plan, scan.timeframes)
    return run_scan(session, scan)
