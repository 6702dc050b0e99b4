"""Create ledger revisions"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "ledger_revisions",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_ledger_revisions_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_ledger_revisions")),
    )
    op.add_column("shops", sa.Column("revision_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("shops", "revision_id")
    op.drop_table("ledger_revisions")
