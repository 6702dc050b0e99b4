"""Create browser sessions and the columns that the back office searches"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "browser_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_browser_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_browser_sessions")),
    )
    op.create_index(op.f("ix_browser_sessions_user_id"), "browser_sessions", ["user_id"])

    op.add_column("master_records", sa.Column("search_text", sa.Text(), nullable=False))
    op.create_index(
        op.f("ix_master_records_shop_id_table_name_search_text"),
        "master_records",
        ["shop_id", "table_name", "search_text"],
    )

    op.add_column("documents", sa.Column("member_id", sa.Uuid(as_uuid=False)))
    op.add_column("documents", sa.Column("replaced_document_id", sa.Uuid(as_uuid=False)))
    op.add_column("documents", sa.Column("search_text", sa.Text(), nullable=False))
    op.create_index(
        op.f("ix_documents_shop_id_type_business_date_ledger_time"),
        "documents",
        ["shop_id", "type", "business_date", "ledger_time"],
    )
    for column_name in ("reference_document_id", "replaced_document_id"):
        op.create_index(
            op.f(f"ix_documents_shop_id_{column_name}"),
            "documents",
            ["shop_id", column_name],
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )


def downgrade() -> None:
    op.drop_index(op.f("ix_documents_shop_id_reference_document_id"), "documents")
    op.drop_index(op.f("ix_documents_shop_id_type_business_date_ledger_time"), "documents")
    # Dropping a column drops its indexes.
    op.drop_column("documents", "search_text")
    op.drop_column("documents", "replaced_document_id")
    op.drop_column("documents", "member_id")
    op.drop_column("master_records", "search_text")
    op.drop_table("browser_sessions")
