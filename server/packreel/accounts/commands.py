import click
from flask.cli import with_appcontext
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from packreel.accounts import service
from packreel.accounts.schemas import NewAccount
from packreel.api.errors import ApiError
from packreel.auth.password_strength import check_password_strength


@click.command("create-account")
@click.option("--name", prompt="Account name")
@click.option("--time-zone", prompt="Time zone, such as Asia/Jakarta")
@click.option("--email", prompt="Supervisor's email")
@click.option("--display-name", prompt="Supervisor's name")
@click.password_option()
@with_appcontext
def create_account(**options: str) -> None:
    """Create an account and its first supervisor."""
    try:
        new_account = NewAccount.model_validate(options)
        check_password_strength(new_account.password, new_account.email, new_account.display_name)
        supervisor = service.create_account(new_account)
    except ApiError as error:
        raise click.ClickException(str(error)) from None
    except ValidationError as error:
        lines = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(lines)) from None
    except IntegrityError:
        raise click.ClickException(f"email {options['email']} is already in use") from None
    click.echo(f"Created account {supervisor.account_id} with supervisor {supervisor.email}")
