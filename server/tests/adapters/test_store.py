from uuid import uuid4

from fastapi import APIRouter, Request
from pydantic import SecretStr

from tests.support.servers import serve_router
from wickline.adapters.store import fetch_entitlements


def test_request_keeps_the_parameters_of_the_configured_url(override_settings):
    user_id, queries, router = uuid4(), [], APIRouter()

    @router.get("/entitlements")
    def list_entitlements(request: Request):
        queries.append(dict(request.query_params))
        return {"entitlements": []}

    with serve_router(router) as url:
        override_settings(
            store_entitlements_url=f"{url}/entitlements?app=wickline",
            store_api_key=SecretStr("key"),
        )
        fetch_entitlements(user_id)

    assert queries == [{"app": "wickline", "userId": str(user_id)}]
