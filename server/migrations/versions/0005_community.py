"""Create reviews and moderation."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("product_id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.SmallInteger(), nullable=False),
        sa.Column("text", sa.Text(), server_default="", nullable=False),
        sa.Column("purchased", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("thanks_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "flagged", "hidden", name="reviewstatus", native_enum=False, length=32
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("is_deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_reviews_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reviews_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("user_id", "product_id", name=op.f("uq_reviews_user_id_product_id")),
    )
    op.create_index(
        "ix_reviews_flagged",
        "reviews",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'flagged' AND NOT is_deleted"),
    )
    op.create_index(
        "ix_reviews_most_thanked",
        "reviews",
        ["product_id", "thanks_count", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible' AND NOT is_deleted"),
    )
    op.create_table(
        "thanks",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_thanks_review_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thanks_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thanks")),
        sa.UniqueConstraint("review_id", "user_id", name=op.f("uq_thanks_review_id_user_id")),
    )
    op.create_index(op.f("ix_thanks_user_id"), "thanks", ["user_id"], unique=False)
    op.create_table(
        "star_counts",
        sa.Column("product_id", sa.Text(collation="C"), nullable=False),
        sa.Column("stars", sa.SmallInteger(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_star_counts_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "stars", name=op.f("pk_star_counts")),
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum("approve", "hide", name="decision", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("previous_status", sa.Text(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("undone_by_id", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["undone_by_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_undone_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at"), "moderation_actions", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_target_id"), "moderation_actions", ["target_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_undone_by_id"),
        "moderation_actions",
        ["undone_by_id"],
        unique=False,
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("price_entry_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "offensive",
                "misleading",
                "wrongProduct",
                "wrongPrice",
                "notSoldHere",
                "other",
                name="flagreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cleared_by_action_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "num_nonnulls(review_id, price_entry_id) = 1", name=op.f("ck_flags_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["cleared_by_action_id"],
            ["moderation_actions.id"],
            name=op.f("fk_flags_cleared_by_action_id"),
        ),
        sa.ForeignKeyConstraint(
            ["price_entry_id"],
            ["price_entries.id"],
            name=op.f("fk_flags_price_entry_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_flags_review_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flags_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint(
            "price_entry_id", "user_id", name=op.f("uq_flags_price_entry_id_user_id")
        ),
        sa.UniqueConstraint("review_id", "user_id", name=op.f("uq_flags_review_id_user_id")),
    )
    op.create_index(op.f("ix_flags_user_id"), "flags", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("flags")
    op.drop_table("moderation_actions")
    op.drop_table("star_counts")
    op.drop_table("thanks")
    op.drop_table("reviews")
