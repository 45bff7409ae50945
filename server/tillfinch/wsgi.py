"""The entry point of gunicorn's gevent workers."""

import gc

from tillfinch.app import create_app
from tillfinch.config import load_settings

# The app stops waiting for an answer after 10 seconds.
STATEMENT_TIMEOUT_SECONDS = 8

app = create_app(
    load_settings(), async_mode="gevent", statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS
)

# Start-up objects live as long as the process, so the garbage collector need not scan them.
gc.freeze()
