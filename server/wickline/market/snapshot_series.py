from collections.abc import Sequence

import numpy as np

from wickline.engine.indicators import IndicatorSeries, IndicatorValues, restore_indicator_series
from wickline.engine.timeframes import Timeframe
from wickline.market.models import Snapshot
from wickline.market.snapshots import INDICATOR_ATTRIBUTES


def restore_indicators(timeframe: Timeframe, snapshots: Sequence[Snapshot]) -> IndicatorSeries:
    """Return the engine's view of one coin's successive `snapshots`, given oldest first."""
    open_time = np.array([snapshot.time for snapshot in snapshots], np.int64)
    return restore_indicator_series(timeframe, open_time, build_indicator_values(snapshots))


def build_indicator_values(snapshots: Sequence[Snapshot]) -> IndicatorValues:
    return {
        indicator: np.array([getattr(snapshot, attribute) for snapshot in snapshots], np.float64)
        for indicator, attribute in INDICATOR_ATTRIBUTES.items()
    }
