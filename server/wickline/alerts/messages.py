"""The text of an alert, the same on every channel."""

from datetime import timedelta
from decimal import Context, Decimal

from wickline.adapters.notifications import Notification
from wickline.alerts.models import Alert
from wickline.core.clock import get_wall_time
from wickline.engine.simulation import ExitReason

PRICE_CONTEXT = Context(prec=8)
LEVEL_CONTEXT = Context(prec=6)
# Shorter than any bar, so that a retried entry that arrives after its exit is marked late.
MAX_DELIVERY_DELAY = timedelta(minutes=15)

EXIT_REASON_NAMES = {
    ExitReason.SIGNAL: "exit signal",
    ExitReason.TAKE_PROFIT: "take-profit",
    ExitReason.STOP_LOSS: "stop-loss",
    ExitReason.TRAILING_STOP: "trailing stop",
    ExitReason.TIME_LIMIT: "time limit",
}


def format_price(price: Decimal, context: Context) -> str:
    """Round to the significant digits of `context`, so that a tiny price keeps its digits."""
    return f"{price.normalize(context):,f}"


def build_notification(alert: Alert) -> Notification:
    title = f"{alert.base} {alert.direction} {alert.kind}"
    if alert.exit_reason is not None:
        title += f" · {EXIT_REASON_NAMES[alert.exit_reason]}"

    sentences = [f"{alert.strategy_name}: price {format_price(alert.price, PRICE_CONTEXT)}."]
    levels = [
        f"{name} about {format_price(price, LEVEL_CONTEXT)}"
        for name, price in (("stop", alert.stop_price), ("target", alert.target_price))
        if price is not None
    ]
    if levels:
        sentences.append(f"{', '.join(levels).capitalize()}.")
    if alert.round_trip_pct is not None:
        sentences.append(f"Round trip {alert.round_trip_pct:+z.2f}%.")
    if alert.is_late or get_wall_time() - alert.sent_at > MAX_DELIVERY_DELAY:
        sentences.append("This alert is late, so the price may have moved.")
    return Notification(alert.id, alert.strategy_id, title, " ".join(sentences))
