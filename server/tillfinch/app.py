"""The application factory."""

from pathlib import Path

from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from tillfinch.auth import routes as auth_routes
from tillfinch.auth.access import SECURITY_SCHEMES, register_access_control
from tillfinch.auth.limits import register_rate_limits
from tillfinch.auth.mail import register_mail
from tillfinch.cards import routes as card_routes
from tillfinch.config import Settings
from tillfinch.database import db, register_database
from tillfinch.errors import ErrorResponse, raise_validation_error, register_error_handlers
from tillfinch.events.sockets import AsyncMode, register_sockets
from tillfinch.feeds import commands as feed_commands
from tillfinch.logs import configure_logging, register_request_logging
from tillfinch.moderation import routes as moderation_routes
from tillfinch.offers import routes as offer_routes
from tillfinch.prices import routes as price_routes
from tillfinch.products import commands as product_commands
from tillfinch.products import routes as product_routes
from tillfinch.quality import commands as quality_commands
from tillfinch.receipts import routes as receipt_routes
from tillfinch.regions import commands as region_commands
from tillfinch.reviews import routes as review_routes
from tillfinch.routing import Api
from tillfinch.search import routes as search_routes
from tillfinch.stores import commands as store_commands
from tillfinch.stores import routes as store_routes
from tillfinch.submissions import routes as submission_routes
from tillfinch.system import routes as system_routes
from tillfinch.tasks import register_celery
from tillfinch.uploads import routes as upload_routes
from tillfinch.users import commands as user_commands
from tillfinch.users import routes as user_routes
from tillfinch.users.write_order import register_write_ordering

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Routes that take a photo raise this for their own request.
MAX_REQUEST_BYTES = 256 * 1024

_BLUEPRINTS = (
    system_routes.blueprint,
    auth_routes.blueprint,
    user_routes.blueprint,
    product_routes.blueprint,
    submission_routes.blueprint,
    search_routes.blueprint,
    price_routes.blueprint,
    store_routes.blueprint,
    review_routes.blueprint,
    moderation_routes.blueprint,
    upload_routes.blueprint,
    receipt_routes.blueprint,
    card_routes.blueprint,
    offer_routes.blueprint,
)
_COMMAND_GROUPS = (
    user_commands.cli,
    region_commands.cli,
    product_commands.cli,
    quality_commands.cli,
    store_commands.cli,
    feed_commands.cli,
)


def create_app(
    settings: Settings,
    *,
    async_mode: AsyncMode = "threading",
    statement_timeout_seconds: int = 0,
    testing: bool = False,
) -> Api:
    """Build the application. `async_mode` is Flask-SocketIO's, and must match the WSGI server."""
    configure_logging()
    app = Api(
        __name__,
        info={"title": "Tillfinch API", "version": "1.0.0"},
        security_schemes=SECURITY_SCHEMES,
        validation_error_model=ErrorResponse,
        validation_error_callback=raise_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.openapi_version = "3.1.0"
    app.config.update(
        SETTINGS=settings,
        TESTING=testing,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        COMPRESS_ALGORITHM="gzip",
        # A smaller body fits one packet anyway.
        COMPRESS_MIN_SIZE=1000,
        # JSON responses have no ETag.
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )

    register_database(app, settings, statement_timeout_seconds)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    for blueprint in _BLUEPRINTS:
        app.register_api(blueprint)
    for command_group in _COMMAND_GROUPS:
        app.cli.add_command(command_group)

    register_request_logging(app)
    register_error_handlers(app)
    register_access_control(app)
    register_write_ordering()
    register_rate_limits(app, settings)
    register_mail(app, settings)
    register_sockets(app, settings, async_mode)
    register_celery(app, settings)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
