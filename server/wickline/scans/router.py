from fastapi import APIRouter

from wickline.accounts.dependencies import BearerClaims
from wickline.core.dependencies import ReadSession
from wickline.market.versions import SELECT_SNAPSHOTS_VERSION, authenticate_with_version
from wickline.plans.limits import require_timeframes
from wickline.scans.schemas import ScanRequest, ScanResult
from wickline.scans.service import run_scan
from wickline.scans.snapshot_table import load_snapshot_table

router = APIRouter(tags=["scans"])


@router.post("/scans")
def scan_coins(scan: ScanRequest, claims: BearerClaims, session: ReadSession) -> ScanResult:
    """The ranked coins that meet the entry rules and market filters at the last close."""
    plan, version = authenticate_with_version(session, claims, SELECT_SNAPSHOTS_VERSION)
    require_timeframes(plan, scan.timeframes)
    return run_scan(session, scan, load_snapshot_table(session, version))
