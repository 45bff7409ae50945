"""The SQLAlchemy extension, the declarative base and transaction hooks."""

import time
from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar

import psycopg
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction
from sqlalchemy.pool import ConnectionPoolEntry

from tillfinch.config import Settings

CONNECT_TIMEOUT_SECONDS = 3
MAX_UNCHECKED_IDLE_SECONDS = 1

GtinColumn = Text(collation="C")

_AFTER_COMMIT_KEY = "after_commit_callbacks"


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def _record_checkin_time(connection: object, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


def _ping_if_idle(
    connection: psycopg.Connection, entry: ConnectionPoolEntry, proxy: object
) -> None:
    """Replace a connection that died while idle. `pool_pre_ping` would also ping busy ones."""
    now = time.monotonic()
    if now - entry.info.get("checkin_time", now) > MAX_UNCHECKED_IDLE_SECONDS:
        try:
            connection.execute("SELECT 1")
            connection.rollback()
        except psycopg.Error as error:
            raise DisconnectionError from error


def register_database(app: Flask, settings: Settings, statement_timeout_seconds: int) -> None:
    """A `statement_timeout_seconds` of 0 lets imports and tasks run for as long as they need."""
    timeout_ms = statement_timeout_seconds * 1000
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "pool_timeout": CONNECT_TIMEOUT_SECONDS,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": timeout_ms,
            # Compiling a plan takes longer than running any of this application's statements.
            "options": f"-c statement_timeout={timeout_ms} -c jit=off",
        },
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "checkin", _record_checkin_time)
        event.listen(db.engine, "checkout", _ping_if_idle)


def require_database(app: Flask) -> None:
    """Exit with one line if PostgreSQL is unreachable."""
    with app.app_context():
        try:
            db.engine.connect().close()
        except OperationalError as error:
            reason = str(error.orig).splitlines()[0]
            raise SystemExit(
                f"Cannot connect to PostgreSQL; check DATABASE_URL ({reason})"
            ) from None
        # A pooled connection must not be shared with forked worker processes.
        db.engine.dispose()


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the current transaction commits. A rollback discards it.

    The callback must not use the database session.
    """
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(_AFTER_COMMIT_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_AFTER_COMMIT_KEY, None)
