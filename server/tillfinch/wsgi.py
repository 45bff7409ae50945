"""The entry point of gunicorn's gevent workers."""

from tillfinch.app import create_app
from tillfinch.config import load_settings

app = create_app(load_settings(), async_mode="gevent")
