"""Keep the items that a runner removed, for Undo."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "removed_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "request_id",
            sa.Uuid(),
            sa.ForeignKey("requests.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column(
            "photo_id", sa.Uuid(), sa.ForeignKey("media.id", ondelete="SET NULL"), index=True
        ),
        sa.Column(
            "list_entry_id",
            sa.Uuid(),
            sa.ForeignKey("list_entries.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column(
            "board_pin_id",
            sa.Uuid(),
            sa.ForeignKey("board_pins.id", ondelete="SET NULL"),
            index=True,
        ),
    )


def downgrade() -> None:
    op.drop_table("removed_items")
