from datetime import timedelta
from decimal import Decimal

from wickline.alerts.messages import build_notification
from wickline.alerts.models import Alert
from wickline.core.clock import get_wall_time


def build_text(age=timedelta(0), **values):
    defaults = {"base": "ETH", "direction": "long", "kind": "entry", "strategy_name": "Dip"}
    notification = build_notification(Alert(sent_at=get_wall_time() - age, **defaults | values))
    return notification.title, notification.body


def test_an_entry_gives_its_price_direction_and_approximate_levels():
    text = build_text(
        price=Decimal("3241.80"), stop_price=Decimal("3176.964"), target_price=Decimal("3400")
    )

    assert text == (
        "ETH long entry",
        "Dip: price 3,241.8. Stop about 3,176.96, target about 3,400.",
    )


def test_an_exit_gives_its_reason_and_round_trip():
    text = build_text(
        direction="short", kind="exit", price=Decimal(90), exit_reason="tp", round_trip_pct=9.8
    )

    assert text == ("ETH short exit · take-profit", "Dip: price 90. Round trip +9.80%.")


def test_a_tiny_price_keeps_its_significant_digits():
    assert build_text(price=Decimal("2.71E-6"))[1] == "Dip: price 0.00000271."


def test_a_late_alert_says_so():
    assert "late" in build_text(price=Decimal(100), is_late=True)[1]


def test_a_message_delayed_by_retries_is_marked_late():
    assert "late" in build_text(age=timedelta(minutes=16), price=Decimal(100))[1]
