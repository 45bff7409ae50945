"""The entry point of the Celery worker, Celery beat and the `flask` command."""

from tillfinch.app import create_app
from tillfinch.config import load_settings

app = create_app(load_settings())
celery = app.extensions["celery"]
