"""The HTTP and WebSocket application."""

import gc
from collections.abc import Sequence

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from wickline.accounts.router import router as accounts_router
from wickline.alerts.router import router as alerts_router
from wickline.backtests.router import router as backtests_router
from wickline.comparisons.router import router as comparisons_router
from wickline.core.async_database import open_database
from wickline.core.cache_control import NoStoreMiddleware
from wickline.core.error_handlers import register_error_handlers
from wickline.core.errors import ErrorResponse
from wickline.core.logs import configure_logging
from wickline.core.settings import get_settings
from wickline.favorites.router import router as favorites_router
from wickline.finder.router import router as finder_router
from wickline.health import router as health_router
from wickline.live.router import router as live_router
from wickline.market.router import router as market_router
from wickline.scans.router import router as scans_router
from wickline.strategies.router import router as strategies_router
from wickline.subscriptions.router import router as subscriptions_router
from wickline.updates.router import router as updates_router

MAX_BODY_BYTES = 64 * 1024

ROUTERS: Sequence[APIRouter] = (
    health_router,
    accounts_router,
    subscriptions_router,
    market_router,
    favorites_router,
    scans_router,
    strategies_router,
    backtests_router,
    comparisons_router,
    finder_router,
    live_router,
    alerts_router,
    updates_router,
)


def create_routed_app() -> FastAPI:
    """Return the routes and their OpenAPI description, which need no settings."""
    app = FastAPI(
        title="Wickline",
        version="0.1.0",
        lifespan=open_database,
        max_body_size=MAX_BODY_BYTES,
        docs_url=None,
        redoc_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "503": {"model": ErrorResponse, "description": "A dependency is unavailable."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app() -> FastAPI:
    settings = get_settings()
    app = create_routed_app()
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
    )
    return app


def create_server_app() -> FastAPI:
    """The factory that each uvicorn process calls."""
    configure_logging()
    app = create_app()
    # A full collection would otherwise pause every request to walk the imported libraries.
    gc.freeze()
    return app
