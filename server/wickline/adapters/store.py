"""Reads a user's purchases from the configured entitlements URL."""

from uuid import UUID

import httpx2
from pydantic import AwareDatetime, ValidationError

from wickline.adapters.http_requests import describe_request_error, get_ssl_context
from wickline.core.settings import get_settings
from wickline.schema import ApiModel

REQUEST_TIMEOUT_SECONDS = 5


class StoreUnavailableError(Exception):
    pass


class Entitlement(ApiModel):
    plan: str
    expires_at: AwareDatetime


class EntitlementsResponse(ApiModel):
    entitlements: list[Entitlement]


def fetch_entitlements(user_id: UUID) -> list[Entitlement]:
    settings = get_settings()
    if settings.store_entitlements_url is None or settings.store_api_key is None:
        raise StoreUnavailableError("STORE_ENTITLEMENTS_URL is not set")
    try:
        response = httpx2.get(
            httpx2.URL(settings.store_entitlements_url).copy_merge_params({"userId": str(user_id)}),
            headers={"Authorization": f"Bearer {settings.store_api_key.get_secret_value()}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            verify=get_ssl_context(),
        )
        content = response.raise_for_status().content
        return EntitlementsResponse.model_validate_json(content).entitlements
    except (httpx2.HTTPError, ValidationError) as error:
        raise StoreUnavailableError(describe_request_error(error)) from None
