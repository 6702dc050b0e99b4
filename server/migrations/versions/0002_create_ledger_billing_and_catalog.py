"""Create ledger, billing and catalog"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "catalog_products",
        sa.Column("barcode_key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("image_jpeg", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("barcode_key", name=op.f("pk_catalog_products")),
    )
    op.create_table(
        "orphaned_directories",
        sa.Column("deleted_shop_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("deleted_shop_id", name=op.f("pk_orphaned_directories")),
    )
    op.create_table(
        "applied_record_changes",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_applied_record_changes_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_applied_record_changes")),
    )
    op.create_table(
        "document_events",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("counter", sa.BigInteger(), nullable=False),
        sa.Column("document_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_document_events_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_document_events")),
    )
    op.create_index(
        op.f("ix_document_events_shop_id_counter"),
        "document_events",
        ["shop_id", "counter"],
        unique=True,
    )
    op.create_index(
        op.f("ix_document_events_shop_id_document_id"),
        "document_events",
        ["shop_id", "document_id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("counter", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("ledger_time", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("party_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("reference_document_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("payload_size", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_documents_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_shop_id_business_date_ledger_time"),
        "documents",
        ["shop_id", "business_date", "ledger_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_shop_id_counter"), "documents", ["shop_id", "counter"], unique=True
    )
    op.create_table(
        "master_records",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("counter", sa.BigInteger(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_master_records_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "table_name", "id", name=op.f("pk_master_records")),
    )
    op.create_index(
        op.f("ix_master_records_shop_id_counter"),
        "master_records",
        ["shop_id", "counter"],
        unique=True,
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("granted_plan_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_receipts_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint(
            "shop_id", "store", "token_hash", name=op.f("uq_receipts_shop_id_store_token_hash")
        ),
    )
    op.create_index(op.f("ix_receipts_next_check_at"), "receipts", ["next_check_at"], unique=False)
    op.create_index(op.f("ix_receipts_shop_id"), "receipts", ["shop_id"], unique=False)
    op.create_table(
        "shop_images",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_shop_images_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "file_name", name=op.f("pk_shop_images")),
    )


def downgrade() -> None:
    op.drop_table("shop_images")
    op.drop_index(op.f("ix_receipts_shop_id"), table_name="receipts")
    op.drop_index(op.f("ix_receipts_next_check_at"), table_name="receipts")
    op.drop_table("receipts")
    op.drop_index(op.f("ix_master_records_shop_id_counter"), table_name="master_records")
    op.drop_table("master_records")
    op.drop_index(op.f("ix_documents_shop_id_counter"), table_name="documents")
    op.drop_index(op.f("ix_documents_shop_id_business_date_ledger_time"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_document_events_shop_id_document_id"), table_name="document_events")
    op.drop_index(op.f("ix_document_events_shop_id_counter"), table_name="document_events")
    op.drop_table("document_events")
    op.drop_table("applied_record_changes")
    op.drop_table("orphaned_directories")
    op.drop_table("catalog_products")
