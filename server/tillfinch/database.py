"""The SQLAlchemy extension, the declarative base and transaction hooks."""

from collections.abc import Callable, Mapping
from contextlib import AbstractContextManager
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar, cast

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, Executable, MetaData, Result, Row, Text, event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

from tillfinch.config import Settings
from tillfinch.connections import RoutingSession, build_engine_config, register_idle_ping

AnyRow = Row[*tuple[Any, ...]]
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


db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": RoutingSession, "expire_on_commit": False}
)


def register_database(app: Flask, settings: Settings, statement_timeout_seconds: int) -> None:
    """A `statement_timeout_seconds` of 0 lets imports and tasks run for as long as they need."""
    app.config.update(build_engine_config(settings, statement_timeout_seconds))
    db.init_app(app)
    with app.app_context():
        for engine in db.engines.values():
            register_idle_ping(engine)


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


def allow_writing() -> AbstractContextManager[None]:
    """A GET request can write only inside this context manager."""
    return cast(RoutingSession, db.session()).allow_writing()


def fetch_rows(statement: Executable, parameters: Mapping[str, object]) -> Result[*tuple[Any, ...]]:
    """Run a SELECT of plain columns, without the cost of the ORM's result processing.

    Build a frequent `statement` once, at import: building it costs about as much as running it.
    """
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters)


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
