"""Add the unaccent extension, which the console's search uses."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # The extension is trusted, so the database's owner need not be a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")


def downgrade() -> None:
    op.execute("DROP EXTENSION unaccent")
