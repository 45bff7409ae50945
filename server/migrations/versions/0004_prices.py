"""Create stores, prices and feeds."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_registered", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_stores_coordinate_pair")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_stores_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("id", "region_id", name=op.f("uq_stores_id_region_id")),
        sa.UniqueConstraint("region_id", "name_key", name=op.f("uq_stores_region_id_name_key")),
    )
    op.create_table(
        "price_entries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("gtin", sa.Text(collation="C"), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("observed_at", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("feed", "user", name="pricesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("order_url", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "flagged", "hidden", name="pricestatus", native_enum=False, length=32
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column(
            "flag_reason",
            sa.Enum("outlier", "resubmitted", name="priceflagreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_listed", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_price_entries_positive_amount")),
        sa.ForeignKeyConstraint(
            ["store_id", "region_id"],
            ["stores.id", "stores.region_id"],
            name=op.f("fk_price_entries_store_id_region_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_entries")),
    )
    op.create_index(
        "ix_price_entries_history",
        "price_entries",
        ["gtin", "region_id", "observed_at"],
        unique=False,
        postgresql_include=["amount_minor"],
        postgresql_where=sa.text("status = 'visible'"),
    )
    op.create_index(
        "ix_price_entries_latest",
        "price_entries",
        ["gtin", "region_id", "store_id", "observed_at", "created_at"],
        unique=False,
        postgresql_include=["id", "amount_minor"],
        postgresql_where=sa.text("status = 'visible' AND is_listed"),
    )
    op.create_index(
        "ix_price_entries_listed",
        "price_entries",
        ["store_id", "gtin"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_price_entries_moderated",
        "price_entries",
        ["status", "created_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'visible'"),
    )
    op.create_index(
        "uq_price_entries_feed_day",
        "price_entries",
        ["store_id", "gtin", "observed_at"],
        unique=True,
        postgresql_where=sa.text("source = 'feed'"),
    )
    op.create_index(
        "uq_price_entries_user_day",
        "price_entries",
        ["user_id", "gtin", "store_id", "observed_at"],
        unique=True,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_table(
        "feeds",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("yml", "csv", name="feedformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encoding", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_feeds_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeds")),
        sa.UniqueConstraint("store_id", name=op.f("uq_feeds_store_id")),
    )
    op.create_table(
        "feed_runs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("feed_id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("is_retryable", sa.Boolean(), nullable=False),
        sa.Column("offer_count", sa.Integer(), nullable=False),
        sa.Column("accepted_count", sa.Integer(), nullable=False),
        sa.Column("skipped_offers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["feed_id"], ["feeds.id"], name=op.f("fk_feed_runs_feed_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_runs")),
    )
    op.create_index(op.f("ix_feed_runs_feed_id_id"), "feed_runs", ["feed_id", "id"], unique=False)


def downgrade() -> None:
    op.drop_table("feed_runs")
    op.drop_table("feeds")
    op.drop_table("price_entries")
    op.drop_table("stores")
