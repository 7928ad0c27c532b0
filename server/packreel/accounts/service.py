from uuid import UUID

from sqlalchemy import select

from packreel.accounts.enums import Role
from packreel.accounts.models import AccountRow, UserRow
from packreel.accounts.schemas import Account, AccountUpdate, NewAccount, ProfileUpdate, User
from packreel.auth.passwords import hash_password
from packreel.database import db
from packreel.realtime import rooms
from packreel.realtime.server import emit_event


def create_account(new_account: NewAccount) -> User:
    """Create an account and return its first supervisor."""
    account = AccountRow(name=new_account.name, time_zone=new_account.time_zone)
    db.session.add(account)
    db.session.flush()
    supervisor = UserRow(
        account_id=account.id,
        email=new_account.email,
        display_name=new_account.display_name,
        role=Role.SUPERVISOR,
        password_hash=hash_password(new_account.password),
    )
    db.session.add(supervisor)
    db.session.commit()
    return User.model_validate(supervisor)


def get_account(account_id: UUID) -> Account:
    return Account.model_validate(db.session.get_one(AccountRow, account_id))


def update_account(account_id: UUID, update: AccountUpdate) -> Account:
    row = db.session.get_one(AccountRow, account_id, with_for_update={"key_share": True})
    update.apply_to(row)
    if "retention_days" in update.model_fields_set:
        row.retention_days = update.retention_days
    db.session.commit()
    account = Account.model_validate(row)
    emit_event("account", account, rooms.get_account_room(account_id))
    return account


def find_active_user(email: str) -> UserRow | None:
    return db.session.scalar(select(UserRow).filter_by(email=email, is_active=True))


def lock_user(user: UserRow) -> None:
    """Reload `user` under a row lock, which serializes its password changes and sign-ins."""
    db.session.refresh(user, with_for_update={"key_share": True})


def get_user(user_id: UUID) -> User:
    return User.model_validate(db.session.get_one(UserRow, user_id))


def update_profile(user_id: UUID, update: ProfileUpdate) -> User:
    user = db.session.get_one(UserRow, user_id)
    user.language = update.language
    db.session.commit()
    return User.model_validate(user)
