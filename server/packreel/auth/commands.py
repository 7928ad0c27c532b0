import click
from flask.cli import with_appcontext

from packreel.accounts.service import find_active_user
from packreel.auth.password_changes import issue_temporary_password


@click.command("reset-password")
@click.argument("email")
@with_appcontext
def reset_password(email: str) -> None:
    """Print a temporary password for EMAIL, such as a supervisor who is locked out."""
    user = find_active_user(email.strip().lower())
    if user is None:
        raise click.ClickException(f"no active user has email {email}")
    click.echo(f"Temporary password: {issue_temporary_password(user)}")
