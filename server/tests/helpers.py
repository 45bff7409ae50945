from sqlalchemy import select

from tillfinch.database import db


def dump_database():
    """Return every row of every table as text, in a stable order."""
    tables = db.metadata.sorted_tables
    return repr([sorted(map(repr, db.session.execute(select(table)))) for table in tables])


def get_event_names(socket):
    return [event["name"] for event in socket.get_received()]
