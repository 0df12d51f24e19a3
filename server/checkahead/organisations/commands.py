"""Flask CLI commands for organisations."""

from datetime import UTC, datetime

import click
from flask.cli import with_appcontext

from checkahead.cli import open_command_transaction
from checkahead.organisations import operations, queries
from checkahead.organisations.schemas import NewOrganisation


@click.command()
@click.option("--name", required=True, help="The clinic's name, as patients see it.")
@click.option("--timezone", required=True, help="An IANA zone name, such as America/New_York.")
@with_appcontext
def create_organisation(name: str, timezone: str) -> None:
    """Create an organisation, and print its ID and invite code."""
    with open_command_transaction():
        details = NewOrganisation(name=name, timezone=timezone)
        organisation = operations.create_organisation(details, datetime.now(UTC))
    click.echo(f"ID: {organisation.id}")
    click.echo(f"Invite code: {organisation.invite_code}")


@click.command()
@with_appcontext
def list_organisations() -> None:
    """Print each organisation's ID, invite code, time zone and name."""
    for item in queries.list_organisations():
        click.echo(f"{item.id}\t{item.invite_code}\t{item.timezone}\t{item.name}")
