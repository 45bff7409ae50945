"""Create the catalogue and its search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

SEARCH_TIER_COUNT = 12


def upgrade() -> None:
    create_products()
    create_search_tables()


def downgrade() -> None:
    op.drop_table("search_words")
    op.drop_table("search_documents")
    op.execute("DROP SEQUENCE search_document_numbers")
    op.drop_table("products")


def create_products() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), server_default="", nullable=False),
        sa.Column("manufacturer", sa.Text(), server_default="", nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("product_type", sa.Text()),
        sa.Column("image_url", sa.Text()),
        sa.Column("thumbnail_url", sa.Text()),
        sa.Column("ingredients", sa.Text()),
        sa.Column("additive_codes", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("max_hazard", sa.SmallInteger()),
        sa.Column("popularity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attribution", sa.Text()),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("status", sa.String(32), server_default="active", nullable=False),
        sa.Column("source", sa.String(32), server_default="catalogue", nullable=False),
        sa.Column("submitted_by_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("submitted_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_products_product_type_popularity",
        "products",
        ["product_type", "popularity"],
        postgresql_include=["id", "max_hazard"],
        postgresql_where="product_type IS NOT NULL AND max_hazard IS NOT NULL",
    )
    op.create_index(
        "ix_products_submitted_by_id",
        "products",
        ["submitted_by_id"],
        postgresql_where="submitted_by_id IS NOT NULL",
    )
    op.create_index(
        "ix_products_pending", "products", ["submitted_at"], postgresql_where="status = 'pending'"
    )


def create_search_tables() -> None:
    op.execute("CREATE SEQUENCE search_document_numbers")
    op.create_table(
        "search_documents",
        sa.Column("gtin", sa.Text(collation="C"), primary_key=True),
        sa.Column("tier", sa.SmallInteger(), nullable=False),
        sa.Column("popularity", sa.Integer(), nullable=False),
        sa.Column("tokens", postgresql.TSVECTOR(), nullable=False),
    )
    # Each tier has one useful plan, so lexeme statistics would only slow the planner down.
    op.execute("ALTER TABLE search_documents ALTER tokens SET STATISTICS 0")
    for tier in range(SEARCH_TIER_COUNT):
        op.create_index(
            f"ix_search_documents_tier_{tier}",
            "search_documents",
            ["tokens"],
            postgresql_using="gin",
            postgresql_where=f"tier = {tier}",
        )
    op.create_index(
        "ix_search_documents_tail_popularity",
        "search_documents",
        ["popularity"],
        postgresql_where="tier >= 2 AND popularity > 0",
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(collation="C"), primary_key=True),
        sa.Column("document_count", sa.Integer(), nullable=False),
    )
    # Free space on each page lets imports update counts without touching the index.
    op.execute("ALTER TABLE search_words SET (fillfactor = 70)")
