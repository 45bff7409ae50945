import io

import pytest
from sqlalchemy import insert, text
from sqlalchemy.exc import InternalError

from tillfinch.database import allow_writing, db
from tillfinch.regions.models import Region

INSERT_REGION = insert(Region).values(id="tver", name="Tver")


def test_get_request_cannot_write(app):
    with app.test_request_context(method="GET"), pytest.raises(InternalError, match="read-only"):
        db.session.execute(INSERT_REGION)


def test_get_request_writes_in_a_transaction_where_allowed(app):
    with app.test_request_context(method="GET"), allow_writing():
        db.session.execute(INSERT_REGION)
        db.session.rollback()

    assert db.session.get(Region, "tver") is None


def test_prepared_statements_outlive_a_get_request(app, client):
    for _ in range(10):
        client.get("/config")

    with app.test_request_context(method="GET"):
        statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements")).all()

    assert any("FROM regions" in statement for statement in statements)


def test_json_body_is_received_without_holding_a_connection(member_client):
    connection_counts = set()

    class CountingStream(io.BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    db.session.commit()

    member_client.patch(
        "/me", input_stream=CountingStream(b'{"region": "kazan"}'), content_type="application/json"
    )

    assert connection_counts == {0}
