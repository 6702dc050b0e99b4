"""Create cloud printers and print jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cloud_printers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dot_count", sa.Integer(), nullable=False),
        sa.Column("device_code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_fault", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_cloud_printers_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cloud_printers")),
        sa.UniqueConstraint("device_code_hash", name=op.f("uq_cloud_printers_device_code_hash")),
    )
    op.create_index(op.f("ix_cloud_printers_shop_id"), "cloud_printers", ["shop_id"], unique=False)
    op.create_table(
        "print_jobs",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("printer_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("fault", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.Column("source_pngs", sa.ARRAY(sa.LargeBinary()), nullable=True),
        sa.Column("converted_png", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["printer_id"],
            ["cloud_printers.id"],
            name=op.f("fk_print_jobs_printer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_print_jobs_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_print_jobs")),
        sa.UniqueConstraint("token", name=op.f("uq_print_jobs_token")),
    )
    op.create_index(
        op.f("ix_print_jobs_printer_id_status"),
        "print_jobs",
        ["printer_id", "status"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_print_jobs_printer_id_status"), table_name="print_jobs")
    op.drop_table("print_jobs")
    op.drop_index(op.f("ix_cloud_printers_shop_id"), table_name="cloud_printers")
    op.drop_table("cloud_printers")
