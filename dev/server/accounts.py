from dataclasses import dataclass
from itertools import groupby
from uuid import uuid4

from sqlalchemy import exists, select

from dev.server.history import add_history
from packreel.accounts.enums import Role
from packreel.accounts.models import AccountRow, UserRow
from packreel.auth.passwords import hash_password
from packreel.database import db

FULL_NAMES = {"linh": "Linh Tran", "mai": "Mai Nguyen", "budi": "Budi Santoso", "sari": "Sari Dewi"}


@dataclass(frozen=True)
class Login:
    email: str
    password: str
    role: str
    account: str


def create_missing_accounts(logins: list[Login], has_history: bool) -> None:
    for account_name, group in groupby(logins, key=lambda login: login.account):
        account_logins = list(group)
        if db.session.scalar(select(exists().where(UserRow.email == account_logins[0].email))):
            continue
        account = AccountRow(id=uuid4(), name=account_name, time_zone="Asia/Jakarta")
        db.session.add(account)
        db.session.flush()
        users = [build_user(account, login) for login in account_logins]
        db.session.add_all(users)
        db.session.flush()
        if has_history:
            add_history(account, next(user for user in users if user.role is Role.PACKER))
        db.session.commit()


def build_user(account: AccountRow, login: Login) -> UserRow:
    mailbox = login.email.partition("@")[0]
    return UserRow(
        account_id=account.id,
        email=login.email,
        display_name=FULL_NAMES.get(mailbox, mailbox.title()),
        role=Role(login.role),
        password_hash=hash_password(login.password),
    )
