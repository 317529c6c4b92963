"""Index each store's name with its address, for searches such as "costco burbank"."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_stores_full_text",
        "stores",
        [sa.text("""(search_text || ' ' || lower(branch_name COLLATE "C")) gin_trgm_ops""")],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_stores_full_text")
