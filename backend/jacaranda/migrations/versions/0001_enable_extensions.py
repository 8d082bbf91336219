"""Enable the extensions that accent-insensitive search uses."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # All three are trusted extensions, which the database's owner may create.
    for extension in ("pg_trgm", "unaccent", "btree_gin"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is not immutable, so an index or generated column needs this wrapper.
    op.execute(
        "CREATE FUNCTION normalize_search_text(value text) RETURNS text"
        " LANGUAGE sql IMMUTABLE PARALLEL SAFE"
        " RETURN lower(public.unaccent('public.unaccent'::regdictionary, value))"
    )
