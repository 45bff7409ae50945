"""The entry point of the Celery worker, Celery beat and the `flask` command."""

import gc

from tillfinch.app import create_app
from tillfinch.config import load_settings
from tillfinch.database import require_database

app = create_app(load_settings())
require_database(app)
celery = app.extensions["celery"]

# Start-up objects live as long as the process, so the garbage collector need not scan them.
gc.freeze()
