"""One HTTP application for all stand-ins, with the control page at its root."""

import importlib
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import HTMLResponse

STAND_INS_DIRECTORY = Path(__file__).parent

# Each is a package with `router.create_router` and a `panel.html` for the control page.
STAND_IN_NAMES = ("exchange", "push_gateway", "chat_bridge", "store", "mail")


def build_control_page() -> str:
    panels = "\n".join(
        (STAND_INS_DIRECTORY / name / "panel.html").read_text() for name in STAND_IN_NAMES
    )
    page = (STAND_INS_DIRECTORY / "control_page.html").read_text()
    return page.replace("<!-- panels -->", panels)


def create_app() -> FastAPI:
    app = FastAPI(title="Wickline stand-ins", docs_url=None, redoc_url=None)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    for name in STAND_IN_NAMES:
        app.include_router(importlib.import_module(f"dev.stand_ins.{name}.router").create_router())
    app.get("/", response_class=HTMLResponse)(build_control_page)
    return app
