from fastapi import APIRouter, Request

from wickline.accounts.dependencies import BearerClaims
from wickline.core.async_database import run_transaction
from wickline.market.versions import SELECT_SNAPSHOTS_VERSION, authenticate_with_version
from wickline.plans.limits import require_timeframes
from wickline.scans.schemas import ScanRequest, ScanResult
from wickline.scans.service import run_scan
from wickline.scans.snapshot_table import load_snapshot_table

router = APIRouter(tags=["scans"])


@router.post("/scans")
async def scan_coins(scan: ScanRequest, request: Request, claims: BearerClaims) -> ScanResult:
    """The ranked coins that meet the entry rules and market filters at the last close."""
    plan, version = await authenticate_with_version(request, claims, SELECT_SNAPSHOTS_VERSION)
    require_timeframes(plan, scan.timeframes)
    return await run_transaction(
        request, lambda session: run_scan(session, scan, load_snapshot_table(session, version))
    )
