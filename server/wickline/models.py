"""Imports every feature's models, so that `Base.metadata` describes the whole schema."""

import wickline.accounts.models
import wickline.alerts.models
import wickline.backtests.models
import wickline.comparisons.models
import wickline.favorites.models
import wickline.finder.models
import wickline.live.models
import wickline.market.models
import wickline.strategies.models  # noqa: F401
from wickline.core.database import Base

metadata = Base.metadata
