from functools import partial

from dev.stand_ins.exchange import generated, recorded
from dev.stand_ins.exchange.candles import CANDLE_MS, Candle, floor_time
from dev.stand_ins.exchange.coin import SimulatedCoin
from dev.stand_ins.exchange.faults import FaultInjector
from dev.stand_ins.exchange.settings import MarketSettings
from dev.stand_ins.exchange.state import CLOSE_DELAY_MS, CoinState, load_state, save_state


class SimulatedMarket:
    """The stand-in's coins and clock, with the changes that the control routes can make."""

    def __init__(self, settings: MarketSettings) -> None:
        self._settings = settings
        self.state = load_state(settings)
        self.faults = FaultInjector()
        self.coins = {coin.symbol: coin for coin in self._create_coins()}

    def get_time(self) -> int:
        return self.state.get_time()

    def list_candles(
        self,
        coin: SimulatedCoin,
        *,
        start_time: int | None = None,
        end_time: int | None = None,
        limit: int,
    ) -> list[Candle]:
        now = self.get_time()
        halt_times = (self.state.stalled_time, coin.state.delisted_time)
        end_times = [now, *(floor_time(time) - 1 for time in halt_times if time is not None)]
        if end_time is not None:
            end_times.append(end_time)
        return coin.list_candles(now, start_time=start_time, end_time=min(end_times), limit=limit)

    def get_sentiment(self) -> dict[int, int]:
        """Return the daily index values published so far, keyed by time in milliseconds."""
        now = self.get_time()
        if self._settings.data_directory is None:
            return generated.generate_sentiment(self.state.history_end_time, now)
        readings = recorded.read_sentiment(self._settings.data_directory)
        return {time: value for time, value in readings.items() if time <= now}

    def close_candle(self) -> None:
        now = self.get_time()
        self.state.clock_offset_ms += floor_time(now) + CANDLE_MS + CLOSE_DELAY_MS - now
        self._save()

    def move_price(self, coin: SimulatedCoin, price: float) -> None:
        """Make the open candle trade straight to `price` and close there."""
        open_price = coin.get_open_price(self.get_time())
        low, high = sorted((open_price, price))
        self.script_candles(coin, [(open_price, high, low, price, coin.get_mean_volume())])

    def script_candles(
        self, coin: SimulatedCoin, rows: list[tuple[float, float, float, float, float]]
    ) -> None:
        """Replace the open candle and its successors with (open, high, low, close, volume) rows."""
        open_time = floor_time(self.get_time())
        for index, row in enumerate(rows):
            coin.script_candle(Candle(open_time + index * CANDLE_MS, *row))
        self._save()

    def omit_candles(self, coin: SimulatedCoin, count: int) -> None:
        open_time = floor_time(self.get_time())
        coin.state.missing_open_times.update(
            range(open_time, open_time + count * CANDLE_MS, CANDLE_MS)
        )
        self._save()

    def set_listed(self, coin: SimulatedCoin, is_listed: bool) -> None:
        now = self.get_time()
        delisted_time = coin.state.delisted_time or now
        if is_listed:
            coin.state.missing_open_times.update(
                range(floor_time(delisted_time), floor_time(now), CANDLE_MS)
            )
        coin.state.delisted_time = None if is_listed else delisted_time
        self._save()

    def set_stalled(self, is_stalled: bool) -> None:
        stalled_time = self.state.stalled_time or self.get_time()
        self.state.stalled_time = stalled_time if is_stalled else None
        self._save()

    def _create_coins(self) -> list[SimulatedCoin]:
        if data_directory := self._settings.data_directory:
            bases = recorded.list_recorded_bases(data_directory)[: self._settings.coin_count]
            loaders = {base: partial(recorded.read_history, data_directory, base) for base in bases}
        else:
            end_time = self.state.history_end_time
            loaders = {
                profile.base: partial(generated.generate_history, profile, end_time)
                for profile in generated.list_coin_profiles(self._settings)
            }
        return [
            SimulatedCoin(base, self.state.coins.setdefault(base, CoinState()), load_history)
            for base, load_history in loaders.items()
        ]

    def _save(self) -> None:
        save_state(self._settings, self.state)
