from uuid import uuid4

from dev.polling import wait_until
from tests.factories.rules import build_condition, build_groups
from tests.factories.strategies import build_strategy_body
from tests.support.jobs import post_strategy

TIMEOUT_SECONDS = 120


class Trader:
    """A signed-in user with one device."""

    def __init__(self, client):
        self.client = client
        self.token = uuid4().hex
        registration = {"token": self.token, "platform": "android"}
        client.put("/me/push-token", json=registration).raise_for_status()

    def link_chat(self, channels):
        chat_id = uuid4().hex
        code = self.client.post("/me/chat-link").json()["code"]
        response = channels.client.post("/chat/code", json={"chatId": chat_id, "code": code})
        assert response.json()["isLinked"]
        return chat_id

    def create_strategy(self, symbol="ETHUSDT", timeframe="30m"):
        """Create a strategy that alternates between an entry and an exit at every close."""
        body = build_strategy_body(
            symbol=symbol,
            entryGroups=build_groups([build_condition("close", "gt", 0, timeframe)]),
            exits={"conditions": [], "maxBars": 1},
        )
        return post_strategy(self.client, body)

    def start_strategies(self, count, **options):
        strategy_ids = [self.create_strategy(**options) for _ in range(count)]
        for strategy_id in strategy_ids:
            self.client.post(f"/strategies/{strategy_id}/live").raise_for_status()
        return strategy_ids

    def wait_for_alerts(self, count, status="sent"):
        """Wait until at least `count` alerts have the push `status`, and return all alerts."""

        def list_matching_alerts():
            alerts = self.client.get("/alerts?limit=100").raise_for_status().json()["items"]
            statuses = [alert["deliveries"][0]["status"] for alert in alerts]
            return statuses.count(status) >= count and alerts

        return wait_for_result(list_matching_alerts, f"{count} alerts are {status}")


def wait_for_result(get_result, description):
    return wait_until(
        get_result, description, timeout_seconds=TIMEOUT_SECONDS, interval_seconds=0.2
    )
