"""Flask CLI commands for staff accounts."""

from datetime import UTC, datetime
from uuid import UUID

import click
from flask.cli import with_appcontext

from checkahead.accounts import staff
from checkahead.accounts.fields import normalize_username
from checkahead.accounts.schemas import NewCredentials, NewStaffAccount
from checkahead.cli import open_command_transaction


@click.command()
@click.option("--org-id", required=True, type=click.UUID, help="See list-organisations.")
@click.option("--username", required=True)
@click.option("--first-name", required=True)
@click.option("--last-name", required=True)
@click.password_option(help="Prompted for when omitted.")
@with_appcontext
def create_staff(
    org_id: UUID, username: str, first_name: str, last_name: str, password: str
) -> None:
    """Create a staff account in an organisation."""
    with open_command_transaction():
        details = NewStaffAccount(
            org_id=org_id,
            username=username,
            first_name=first_name,
            last_name=last_name,
            password=password,
        )
        staff.create_staff(details, datetime.now(UTC))
    click.echo(f"Created staff account {details.username}.")


@click.command()
@click.option("--username", required=True)
@click.password_option(help="Prompted for when omitted.")
@with_appcontext
def reset_staff_password(username: str, password: str) -> None:
    """Set a staff account's password and sign it out everywhere."""
    with open_command_transaction():
        staff.reset_staff_password(NewCredentials(username=username, password=password))
    click.echo(f"Reset the password of {username}.")


@click.command()
@click.option("--username", required=True)
@with_appcontext
def deactivate_staff(username: str) -> None:
    """Remove a staff account's login, and revoke its sessions and kiosks."""
    with open_command_transaction():
        staff.deactivate_staff(normalize_username(username), datetime.now(UTC))
    click.echo(f"Deactivated {username}.")
