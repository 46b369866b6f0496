"""Prints the OpenAPI document: python -m dev.openapi > openapi.json."""

import json

from flask import Flask

from understory.routes import BLUEPRINTS
from understory.routes.api import api


def render_openapi_document() -> str:
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        return json.dumps(api.spec, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(render_openapi_document())
