"""Create receipts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "receipts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("public_id", sa.Text(), nullable=False),
        sa.Column("fiscal_drive", sa.Text(), nullable=False),
        sa.Column("doc_number", sa.Text(), nullable=False),
        sa.Column("fiscal_sign", sa.Text(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("op_type", sa.SmallInteger(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "parsed",
                "fetching",
                "itemized",
                "fetchFailed",
                name="receiptstate",
                native_enum=False,
                length=32,
            ),
            server_default="parsed",
            nullable=False,
        ),
        sa.Column(
            "fetch_failure",
            sa.Enum(
                "notConfigured",
                "unreachable",
                "notReady",
                "rateLimited",
                "noDocument",
                "mismatch",
                "timeout",
                name="fetchfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("fetch_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("item_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "category_amounts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("photo_file_name", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'fetching') = (fetch_deadline IS NOT NULL)",
            name=op.f("ck_receipts_deadline_while_fetching"),
        ),
        sa.CheckConstraint("total_minor >= 0", name=op.f("ck_receipts_non_negative_total")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("user_id", "public_id", name=op.f("uq_receipts_user_id_public_id")),
    )
    op.create_index(
        op.f("ix_receipts_deleted_at"),
        "receipts",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_receipts_fetch_deadline"),
        "receipts",
        ["fetch_deadline"],
        unique=False,
        postgresql_where=sa.text("fetch_deadline IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_receipts_user_id_purchased_at"),
        "receipts",
        ["user_id", "purchased_at"],
        unique=False,
    )
    op.create_table(
        "receipt_items",
        sa.Column("receipt_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=13, scale=6), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("sum_minor", sa.BigInteger(), nullable=False),
        sa.Column("spent_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "dairy_eggs",
                "meat_fish",
                "fruit_vegetables",
                "bakery",
                "pantry",
                "sweets_snacks",
                "drinks",
                "alcohol",
                "ready_meals",
                "household",
                "cosmetics",
                "health",
                "baby",
                "pets",
                "tobacco",
                "other",
                "uncategorised",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("gtin", sa.Text(collation="C"), nullable=True),
        sa.Column("is_fetched", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "spent_minor BETWEEN 0 AND sum_minor", name=op.f("ck_receipt_items_spent_within_sum")
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id"],
            ["receipts.id"],
            name=op.f("fk_receipt_items_receipt_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("receipt_id", "id", name=op.f("pk_receipt_items")),
    )
    op.create_index(
        op.f("ix_receipt_items_gtin_receipt_id"),
        "receipt_items",
        ["gtin", "receipt_id"],
        unique=False,
        postgresql_where=sa.text("gtin IS NOT NULL"),
    )
    op.create_table(
        "fiscal_drive_stores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("fiscal_drive", sa.Text(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_fiscal_drive_stores_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "fiscal_drive", name=op.f("pk_fiscal_drive_stores")),
    )
    op.create_table(
        "category_corrections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "dairy_eggs",
                "meat_fish",
                "fruit_vegetables",
                "bakery",
                "pantry",
                "sweets_snacks",
                "drinks",
                "alcohol",
                "ready_meals",
                "household",
                "cosmetics",
                "health",
                "baby",
                "pets",
                "tobacco",
                "other",
                "uncategorised",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_category_corrections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "name_key", name=op.f("pk_category_corrections")),
    )
    op.create_table(
        "product_links",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("gtin", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_product_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "store_key", "name_key", name=op.f("pk_product_links")),
    )
    op.create_table(
        "dismissed_blacklist_notices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gtin", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_dismissed_blacklist_notices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "gtin", name=op.f("pk_dismissed_blacklist_notices")),
    )


def downgrade() -> None:
    op.drop_table("dismissed_blacklist_notices")
    op.drop_table("product_links")
    op.drop_table("category_corrections")
    op.drop_table("fiscal_drive_stores")
    op.drop_table("receipt_items")
    op.drop_table("receipts")
