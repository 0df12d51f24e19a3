"""Add a version to locations, profiles and providers."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TABLE_NAMES = ("locations", "profiles", "providers")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        column = sa.Column("version", sa.Integer(), server_default="1", nullable=False)
        op.add_column(table_name, column)


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "version")
