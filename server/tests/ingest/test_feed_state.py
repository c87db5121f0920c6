import pytest

from tests.factories.market import DEFAULT_END_TIME, set_feed_state
from wickline.ingest.feed_identity import FeedMismatchError
from wickline.ingest.feed_state import get_feed_state, register_feed


@pytest.mark.parametrize(("feed_id", "is_sample"), [("real", True), ("sample", False)])
def test_database_of_another_feed_is_refused(session, feed_id, is_sample):
    set_feed_state(session, feed_id="sample", is_sample=True, ranked_time=DEFAULT_END_TIME)

    with pytest.raises(FeedMismatchError, match="'sample'"):
        register_feed(session, feed_id=feed_id, is_sample=is_sample, sentiment_credit=None)


def test_feed_that_stored_no_prices_can_be_replaced(session):
    register_feed(session, feed_id="mistyped", is_sample=False, sentiment_credit=None)

    register_feed(session, feed_id="corrected", is_sample=False, sentiment_credit=None)

    assert get_feed_state(session).feed_id == "corrected"
