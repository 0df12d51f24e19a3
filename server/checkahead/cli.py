"""The transaction and error handling that Flask CLI commands share."""

from collections.abc import Iterator
from contextlib import contextmanager

import click

from checkahead.database import commit_transaction, rollback_transaction
from checkahead.errors import ApiError
from checkahead.web.validation import translate_validation_errors


@contextmanager
def open_command_transaction() -> Iterator[None]:
    """Commit the block's work, or roll it back and exit with the reason for each invalid value."""
    try:
        with translate_validation_errors():
            yield
    except ApiError as error:
        rollback_transaction()
        field_errors = [f"{name}: {message}" for name, message in (error.fields or {}).items()]
        raise click.ClickException(" ".join(field_errors) or error.message) from None
    commit_transaction()
