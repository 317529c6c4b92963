"""Store the rejection of a write with its idempotency key."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("idempotency_keys", sa.Column("rejection", sa.JSON(), nullable=True))


def downgrade() -> None:
    # Without its rejection, a key would count as an applied write.
    op.execute("DELETE FROM idempotency_keys WHERE rejection IS NOT NULL")
    op.drop_column("idempotency_keys", "rejection")
