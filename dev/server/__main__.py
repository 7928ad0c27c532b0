"""Commands that `dev/stack` runs, with the server's environment variables."""

import json
import sys
from pathlib import Path

import click
import flask_migrate
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.server import accounts, database
from packreel.app import create_app
from packreel.settings import load_settings

LOGINS_PATH = Path(__file__).parents[1] / "logins.json"


@click.group()
def cli() -> None:
    pass


@cli.command()
def prepare() -> None:
    """Create the database if it is absent, and migrate it."""
    settings = load_settings()
    try:
        Redis.from_url(settings.redis_url).ping()
        database.create_database(settings.database_url)
    except RedisError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL. ({error})")
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL. ({reason})")
    with create_app(settings).app_context():
        flask_migrate.upgrade()


@cli.command()
def drop() -> None:
    """Drop the database and delete the Redis keys."""
    settings = load_settings()
    database.drop_database(settings.database_url)
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"{settings.redis_key_prefix}:*"):
        redis.delete(key)


@cli.command()
def seed() -> None:
    """Create each account of logins.json that is absent, with a week of history."""
    logins = [accounts.Login(**login) for login in json.loads(LOGINS_PATH.read_text())]
    with create_app().app_context():
        accounts.create_missing_accounts(logins, has_history=True)


@cli.command()
@click.argument("logins_json")
@click.option("--history", "has_history", is_flag=True)
def add_account(logins_json: str, has_history: bool) -> None:
    """Create an account from a JSON list in the format of logins.json."""
    logins = [accounts.Login(**login) for login in json.loads(logins_json)]
    with create_app().app_context():
        accounts.create_missing_accounts(logins, has_history)


cli()
