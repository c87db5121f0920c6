from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.core.clock import get_wall_time
from wickline.core.dependencies import DatabaseSession
from wickline.core.rate_limits import enforce_submission_limit
from wickline.finder.quota import compute_quota
from wickline.finder.schemas import (
    FinderJobListItem,
    FinderJobRequest,
    FinderJobResponse,
    FinderQuota,
)
from wickline.finder.service import get_job, list_recent_jobs, submit_search

router = APIRouter(prefix="/finder", tags=["finder"])


@router.get("/quota")
def get_finder_quota(session: DatabaseSession, user: CurrentUser) -> FinderQuota:
    return compute_quota(session, user, get_wall_time())


@router.post("/jobs", status_code=HTTPStatus.CREATED)
def create_finder_job(
    session: DatabaseSession, user: CurrentUser, request: FinderJobRequest
) -> FinderJobResponse:
    enforce_submission_limit("finder", user.id)
    return FinderJobResponse.model_validate(submit_search(session, user, request))


@router.get("/jobs")
def list_finder_jobs(session: DatabaseSession, user: CurrentUser) -> list[FinderJobListItem]:
    """The 50 most recent searches, newest first."""
    return [FinderJobListItem.model_validate(job) for job in list_recent_jobs(session, user)]


@router.get("/jobs/{job_id}")
def get_finder_job(session: DatabaseSession, user: CurrentUser, job_id: UUID) -> FinderJobResponse:
    return FinderJobResponse.model_validate(get_job(session, user, job_id))
