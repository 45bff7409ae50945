from sqlalchemy import Uuid

from tests.helpers import dump_database
from tillfinch.config import get_settings
from tillfinch.database import db

DELETED, DETACHED = "CASCADE", "SET NULL"

# What happens to each reference to a user when the account is deleted.
DELETION_RULES = {
    "card_tombstones.user_id": DELETED,
    "category_corrections.user_id": DELETED,
    "dismissed_blacklist_notices.user_id": DELETED,
    "fiscal_drive_stores.user_id": DELETED,
    "loyalty_cards.user_id": DELETED,
    "product_links.user_id": DELETED,
    "receipts.user_id": DELETED,
    "saved_offers.user_id": DELETED,
    "write_sequences.user_id": DELETED,
    "flags.user_id": DETACHED,
    "moderation_actions.moderator_id": DETACHED,
    "moderation_actions.undone_by_id": DETACHED,
    "price_entries.user_id": DETACHED,
    "products.submitted_by_id": DETACHED,
    "reviews.user_id": DETACHED,
    "thanks.user_id": DETACHED,
}


def list_columns():
    return [column for table in db.metadata.sorted_tables for column in table.columns]


def list_private_files():
    return set((get_settings().uploads_directory / "private").iterdir())


def test_every_reference_to_a_user_has_a_deletion_rule(app):
    rules = {
        str(column): foreign_key.ondelete
        for column in list_columns()
        for foreign_key in column.foreign_keys
        if foreign_key.column.table.name == "users"
    }

    assert rules == DELETION_RULES


def test_every_user_id_column_is_a_foreign_key(app):
    suffixes = ("user_id", "author_id", "moderator_id", "owner_id", "_by_id")

    unconstrained_columns = [
        str(column)
        for column in list_columns()
        if isinstance(column.type, Uuid)
        and column.name.endswith(suffixes)
        and not column.foreign_keys
    ]

    assert unconstrained_columns == []


def test_deleted_account_s_token_fails(member_client):
    member_client.delete("/me")

    response = member_client.get("/me")

    assert (response.status_code, response.json["error"]["code"]) == (401, "account_deleted")


def test_database_keeps_no_trace_of_the_account(client, member, member_client, send_request):
    client.post("/auth/code", json={"email": member.email})
    traces = [str(member.id), member.email, repr(member.display_name), "owner-secret"]
    assert all(trace in dump_database() for trace in traces)

    member_client.delete("/me")

    assert [trace for trace in traces if trace in dump_database()] == []


def test_receipt_photo_is_deleted(member_client, send_request):
    files_before = list_private_files()

    member_client.delete("/me")

    assert len(files_before - list_private_files()) == 1


def test_anonymised_review_keeps_counting(client, member_client, send_request):
    member_client.delete("/me")

    assert send_request(client, "GET /products/{gtin}").json["ratingCount"] == 2
