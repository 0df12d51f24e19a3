"""Replace the trigram index of names with a table of name prefixes."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.drop_index("ix_users_search_name_trigram", table_name="users")
    op.create_table(
        "name_prefixes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_name_prefixes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "prefix", name=op.f("pk_name_prefixes")),
    )
    op.create_index(
        op.f("ix_name_prefixes_org_id_prefix_search_name_user_id"),
        "name_prefixes",
        ["org_id", "prefix", "search_name", "user_id"],
    )
    op.execute("""
        CREATE FUNCTION replace_name_prefixes() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            DELETE FROM name_prefixes WHERE user_id = NEW.id;
            INSERT INTO name_prefixes (user_id, prefix, org_id, search_name)
            SELECT DISTINCT NEW.id, left(word, prefix_length), NEW.org_id, NEW.search_name
            FROM string_to_table(NEW.search_name, ' ') AS word,
                generate_series(1, 3) AS prefix_length
            WHERE NEW.org_id IS NOT NULL;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER index_name AFTER INSERT OR UPDATE OF search_name, org_id ON users
        FOR EACH ROW EXECUTE FUNCTION replace_name_prefixes()
    """)
    # Runs the trigger for the existing rows.
    op.execute("UPDATE users SET search_name = search_name")


def downgrade() -> None:
    op.execute("DROP TRIGGER index_name ON users")
    op.execute("DROP FUNCTION replace_name_prefixes")
    op.drop_table("name_prefixes")
    op.create_index(
        "ix_users_search_name_trigram",
        "users",
        ["search_name"],
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
