"""Create quality scores and blacklist entries."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "quality_findings",
        sa.Column("gtin", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("score", "blacklisting", name="findingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("agency_key", sa.Text(), nullable=False),
        sa.Column("agency", sa.Text(), nullable=False),
        sa.Column("score", sa.Numeric(precision=3, scale=2), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("is_delisted", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "(kind = 'score') = (score IS NOT NULL)",
            name=op.f("ck_quality_findings_score_matches_kind"),
        ),
        sa.CheckConstraint("score BETWEEN 0 AND 5", name=op.f("ck_quality_findings_score_range")),
        sa.PrimaryKeyConstraint("gtin", "kind", "agency_key", name=op.f("pk_quality_findings")),
    )


def downgrade() -> None:
    op.drop_table("quality_findings")
