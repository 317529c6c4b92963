"""Make user-created stores editable, and let a favourite use a store by name."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    column = sa.Column("field_timestamps", JSONB(), nullable=False, server_default="{}")
    op.add_column("stores", column)
    op.alter_column("stores", "field_timestamps", server_default=None)

    op.add_column("favourites", sa.Column("chain_name", sa.Text()))
    op.execute(
        "UPDATE favourites SET chain_name = stores.chain_name "
        "FROM stores WHERE stores.id = favourites.store_id"
    )
    op.alter_column("favourites", "chain_name", nullable=False)
    op.alter_column("favourites", "store_id", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM favourites WHERE store_id IS NULL")
    op.alter_column("favourites", "store_id", nullable=False)
    op.drop_column("favourites", "chain_name")
    op.drop_column("stores", "field_timestamps")
