from wickline.core.clock import get_wall_time
from wickline.finder.models import FinderJob
from wickline.finder.quota import format_month

SEARCH_BODY = {"symbol": "ETHUSDT", "direction": "long", "timeframe": "1h"}


def create_finder_job(session, user, **values):
    """Store a job of the current month without queueing its task."""
    defaults = SEARCH_BODY | {"user_id": user.id, "month": format_month(get_wall_time())}
    job = FinderJob(**defaults | values)
    session.add(job)
    session.commit()
    return job
