"""The entry point of the Celery worker, Celery beat and the `flask` command."""

from tillfinch.app import create_app
from tillfinch.config import load_settings
from tillfinch.database import require_database

app = create_app(load_settings())
require_database(app)
celery = app.extensions["celery"]
