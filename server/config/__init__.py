# Django imports this package first, so every @shared_task binds to the configured Celery app.
from config.celery import app as celery_app

__all__ = ["celery_app"]
