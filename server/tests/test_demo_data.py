from sqlalchemy import select

from dev.demo.loading import load_demo_data
from tillfinch.database import db


def dump_database():
    return {
        table.name: sorted(map(repr, db.session.execute(select(table))))
        for table in db.metadata.sorted_tables
    }


def test_loading_twice_changes_nothing(app):
    load_demo_data()
    first_dump = dump_database()

    load_demo_data()

    assert len(first_dump["products"]) >= 60
    assert dump_database() == first_dump
