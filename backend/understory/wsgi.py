"""Production entry point of the API: gunicorn, configured by gunicorn.conf.py."""

from understory.production import create_production_app

app = create_production_app()
