"""Lets `flask --app dev.cli <command>` work on the development database."""

from dev.settings import create_dev_settings
from tillfinch.app import create_app
from tillfinch.database import require_database

app = create_app(create_dev_settings())
require_database(app)
