"""Split print jobs into pages"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("print_jobs", sa.Column("page_pngs", sa.ARRAY(sa.LargeBinary()), nullable=True))
    op.add_column(
        "print_jobs",
        sa.Column("remaining_page_count", sa.Integer(), server_default="1", nullable=False),
    )
    op.execute(
        "UPDATE print_jobs SET page_pngs = ARRAY[converted_png] WHERE converted_png IS NOT NULL"
    )
    op.drop_column("print_jobs", "converted_png")


def downgrade() -> None:
    op.execute("DELETE FROM print_jobs WHERE page_pngs IS NOT NULL")
    op.add_column("print_jobs", sa.Column("converted_png", sa.LargeBinary(), nullable=True))
    op.drop_column("print_jobs", "remaining_page_count")
    op.drop_column("print_jobs", "page_pngs")
