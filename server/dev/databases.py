"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` addresses."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import get_database_url


def get_sibling_database_url(database_name: str) -> str:
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}; "
            f"start it or set DATABASE_URL ({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
