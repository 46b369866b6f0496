"""Prints the OpenAPI document; `npm run generate:api` writes it to openapi.json."""

import json
import sys

from flask import Flask

from understory.routes import BLUEPRINTS
from understory.routes.api import api


def render_openapi_document() -> str:
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        return json.dumps(api.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
