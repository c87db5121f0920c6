from uuid import UUID

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.core.dependencies import DatabaseSession
from wickline.live.schemas import LiveSummary, LiveView
from wickline.live.views import build_live_summaries, build_live_view

router = APIRouter(tags=["live"])


@router.get("/strategies/{strategy_id}/live")
def get_live_view(session: DatabaseSession, user: CurrentUser, strategy_id: UUID) -> LiveView:
    """Return the strategy's rules at the latest close, its position and its live trades."""
    return build_live_view(session, user, strategy_id)


@router.get("/live-summaries")
def list_live_summaries(session: DatabaseSession, user: CurrentUser) -> list[LiveSummary]:
    return build_live_summaries(session, user)
