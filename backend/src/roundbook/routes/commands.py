"""Commands of `flask --app roundbook`."""

import click
from apiflask import APIBlueprint

from roundbook.controllers.epochs import replace_epochs

blueprint = APIBlueprint("commands", __name__, cli_group=None, enable_openapi=False)


@blueprint.cli.command("finish-restore")
def finish_restore() -> None:
    """Make every device resend its recent work. Run after restoring a backup, before serving."""
    click.echo(f"Organisations with a new epoch: {replace_epochs()}")
