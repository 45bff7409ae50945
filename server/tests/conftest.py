"""Tests run on a freshly migrated database of their own, which is emptied after each test."""

import os
from contextlib import contextmanager

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import Engine, event, text

from dev.databases import create_database_if_missing, drop_database, get_sibling_database_url
from dev.mail_sink import MailSink
from dev.settings import create_dev_settings
from tests.factories import UserFactory
from tillfinch.app import create_app
from tillfinch.auth.limits import limiter
from tillfinch.auth.tokens import issue_token
from tillfinch.database import db
from tillfinch.regions.models import Region
from tillfinch.users.models import Role

hypothesis_settings.register_profile("default", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("default")


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as a real server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    url = get_sibling_database_url(f"tillfinch_test_{os.getpid()}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def running_mail_sink():
    sink = MailSink()
    sink.start()
    yield sink
    sink.stop()


@pytest.fixture(scope="session")
def migrated_app(database_url, running_mail_sink, tmp_path_factory):
    settings = create_dev_settings(
        database_url=database_url,
        mail_port=running_mail_sink.port,
        uploads_directory=tmp_path_factory.mktemp("uploads"),
    )
    application = create_app(settings, testing=True)
    application.test_client_class = IsolatedClient
    with application.app_context():
        upgrade()
    return application


@pytest.fixture
def app(migrated_app):
    """The application, inside an app context, with the regions `moscow` and `kazan`."""
    with migrated_app.app_context():
        db.session.add_all([Region(id="moscow", name="Moscow"), Region(id="kazan", name="Kazan")])
        db.session.commit()
        yield migrated_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
        limiter.reset()


@pytest.fixture
def override_settings(app, monkeypatch):
    def override(**values):
        monkeypatch.setitem(
            app.config, "SETTINGS", app.config["SETTINGS"].model_copy(update=values)
        )

    return override


@pytest.fixture
def mailbox(running_mail_sink):
    running_mail_sink.messages.clear()
    return running_mail_sink.messages


@pytest.fixture
def client(app):
    """A guest's client."""
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create(user):
        user_client = app.test_client()
        user_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_token(user)}"
        return user_client

    return create


@pytest.fixture
def member(app):
    return UserFactory()


@pytest.fixture
def member_client(member, create_client):
    return create_client(member)


@pytest.fixture
def moderator(app):
    return UserFactory(role=Role.MODERATOR)


@pytest.fixture
def moderator_client(moderator, create_client):
    return create_client(moderator)


@pytest.fixture
def connect_socket(app):
    """Connects a Socket.IO test client as `user`, or as a guest."""
    sockets = []

    def connect(user=None):
        auth = {"token": issue_token(user)} if user else None
        with app.app_context():
            sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def record_statements(app):
    """A context manager that collects the SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *args):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(Engine, "before_cursor_execute", append_statement)

    return record
