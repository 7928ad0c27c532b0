from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from packreel.accounts.enums import Role
from packreel.accounts.models import UserRow
from packreel.accounts.schemas import User
from packreel.api.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from packreel.auth.models import AuthSessionRow
from packreel.auth.password_changes import issue_temporary_password
from packreel.auth.password_tokens import delete_password_tokens
from packreel.auth.principals import UserPrincipal
from packreel.auth.sessions import revoke_sessions
from packreel.database import acquire_transaction_lock, db
from packreel.mail.delivery import is_mail_configured
from packreel.mail.service import request_member_email
from packreel.pairings.models import PairingRow
from packreel.pairings.service import end_pairings
from packreel.realtime import rooms
from packreel.realtime.server import emit_event
from packreel.team.schemas import AccessMethod, Member, MemberAccess, MemberUpdate, NewMember, Team


def get_team(account_id: UUID) -> Team:
    users = db.session.scalars(
        select(UserRow).filter_by(account_id=account_id).order_by(UserRow.display_name, UserRow.id)
    )
    return Team(
        items=[Member.model_validate(user) for user in users],
        is_mail_configured=is_mail_configured(),
    )


def add_member(account_id: UUID, new_member: NewMember) -> MemberAccess:
    user = UserRow(
        account_id=account_id,
        has_mailbox=False,
        **new_member.model_dump(exclude={"method"}, by_alias=False),
    )
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError:
        # The reply doesn't say which account has the email.
        raise ApiError(409, ErrorCode.EMAIL_IN_USE, "email is already in use") from None
    return grant_access(user, new_member.method)


def reset_member_password(
    supervisor: UserPrincipal, user_id: UUID, method: AccessMethod
) -> MemberAccess:
    user = get_member_row(supervisor.account_id, user_id)
    if user.id == supervisor.id:
        raise ForbiddenError("changing one's own password takes the current password")
    if not user.is_active:
        raise ApiError(409, ErrorCode.USER_DEACTIVATED, f"user {user_id} is deactivated")
    return grant_access(user, method)


def grant_access(user: UserRow, method: AccessMethod) -> MemberAccess:
    temporary_password = None
    if method is AccessMethod.EMAIL:
        request_member_email(user)
    else:
        temporary_password = issue_temporary_password(user)
    return MemberAccess(member=Member.model_validate(user), temporary_password=temporary_password)


def update_member(account_id: UUID, user_id: UUID, update: MemberUpdate) -> Member:
    # Without the lock, two supervisors could demote each other at once.
    acquire_transaction_lock(f"team:{account_id}")
    user = get_member_row(account_id, user_id)
    update.apply_to(user)
    if not has_supervisor(account_id):
        raise ApiError(409, ErrorCode.LAST_SUPERVISOR, "account must keep an active supervisor")
    if user.is_active:
        db.session.commit()
        emit_event("user", User.model_validate(user), rooms.get_user_room(user.id))
    else:
        delete_password_tokens(user)
        revoke_sessions(AuthSessionRow.user_id == user.id)
        end_pairings(PairingRow.user_id == user.id)
    return Member.model_validate(user)


def get_member_row(account_id: UUID, user_id: UUID) -> UserRow:
    user = db.session.scalar(select(UserRow).filter_by(id=user_id, account_id=account_id))
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def has_supervisor(account_id: UUID) -> bool:
    """Count only supervisors who have set their own password: the others may never sign in."""
    supervisor_exists = exists().where(
        UserRow.account_id == account_id,
        UserRow.role == Role.SUPERVISOR,
        UserRow.is_active,
        UserRow.password_hash.is_not(None),
        ~UserRow.must_change_password,
    )
    return db.session.scalars(select(supervisor_exists)).one()
