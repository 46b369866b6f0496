"""Writes openapi.json: python -m dev.openapi."""

import json
from pathlib import Path

from flask import Flask

from understory.routes import BLUEPRINTS
from understory.routes.api import api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        return json.dumps(api.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
