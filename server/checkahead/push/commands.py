"""Flask CLI commands for push keys."""

import click

from checkahead.push.keys import encode_private_key, generate_private_key


@click.command()
def generate_vapid_key() -> None:
    """Print a new signing key for Web Push."""
    click.echo(f"VAPID_PRIVATE_KEY={encode_private_key(generate_private_key())}")
