"""Create the catalogue and its search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), server_default="", nullable=False),
        sa.Column("manufacturer", sa.Text(), server_default="", nullable=False),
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
        sa.Column("product_type", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("ingredients", sa.Text(), nullable=True),
        sa.Column(
            "additive_codes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("max_hazard", sa.SmallInteger(), nullable=True),
        sa.Column("popularity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "pending", "hidden", name="productstatus", native_enum=False, length=32
            ),
            server_default="active",
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("catalogue", "user", name="productsource", native_enum=False, length=32),
            server_default="catalogue",
            nullable=False,
        ),
        sa.Column("submitted_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["submitted_by_id"],
            ["users.id"],
            name=op.f("fk_products_submitted_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        "ix_products_product_type_popularity",
        "products",
        ["product_type", "popularity"],
        unique=False,
        postgresql_where=sa.text("product_type IS NOT NULL AND max_hazard IS NOT NULL"),
    )
    op.create_index(
        "ix_products_submitted_by_id",
        "products",
        ["submitted_by_id"],
        unique=False,
        postgresql_where=sa.text("submitted_by_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("products")
