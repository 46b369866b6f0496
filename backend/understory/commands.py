"""Operator commands: flask --app understory.wsgi <command>."""

import click
from flask import Blueprint

from understory.services import operations

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("rotate-sync-epoch")
def rotate_sync_epoch() -> None:
    """Make every device resync. Run it after a restore from backup."""
    click.echo(f"The sync epoch is now {operations.rotate_sync_epoch()}.")


@blueprint.cli.command("rotate-encryption-key")
def rotate_encryption_key() -> None:
    """Re-encrypt all member text with the first key in ENCRYPTION_KEYS."""
    click.echo(f"Re-encrypted the data of {operations.reencrypt_columns()} accounts.")
