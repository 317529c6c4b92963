"""Track which reports have not been mailed."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    column = sa.Column("mail_due", sa.Boolean(), nullable=False, server_default=sa.false())
    op.add_column("reports", column)
    op.alter_column("reports", "mail_due", server_default=None)


def downgrade() -> None:
    op.drop_column("reports", "mail_due")
