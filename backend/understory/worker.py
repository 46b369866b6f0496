"""Production entry point of the jobs: celery --app understory.worker <worker | beat>."""

from understory.jobs.celery_app import create_celery
from understory.production import create_production_app

celery = create_celery(create_production_app())
