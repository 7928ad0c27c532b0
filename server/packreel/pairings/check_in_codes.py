"""Single-use codes that prove that a phone is in front of a workstation."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from packreel.api.errors import ApiError, ErrorCode
from packreel.auth.tokens import hash_token
from packreel.clock import get_current_time
from packreel.database import db
from packreel.pairings.models import CheckInCodeRow
from packreel.pairings.schemas import CheckInCode
from packreel.scans.codes import get_code_key, normalize_code
from packreel.workstations.models import WorkstationRow

# Omits 0, 1, I, L and O, which are confused when typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 16
CODE_LIFETIME = timedelta(minutes=5)


def create_check_in_code(workstation_id: UUID) -> CheckInCode:
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_current_time() + CODE_LIFETIME
    db.session.add(
        CheckInCodeRow(
            code_hash=hash_token(code), workstation_id=workstation_id, expires_at=expires_at
        )
    )
    db.session.commit()
    return CheckInCode(code=code, expires_at=expires_at)


def redeem_check_in_code(account_id: UUID, typed_code: str) -> UUID:
    """Mark the code as used in the current transaction and return its workstation's id."""
    code = get_code_key(normalize_code(typed_code)).replace("-", "")
    now = get_current_time()
    workstation_id = db.session.scalar(
        update(CheckInCodeRow)
        .where(
            CheckInCodeRow.code_hash == hash_token(code),
            CheckInCodeRow.used_at.is_(None),
            CheckInCodeRow.expires_at > now,
            CheckInCodeRow.workstation_id == WorkstationRow.id,
            WorkstationRow.account_id == account_id,
            WorkstationRow.token_hash.is_not(None),
        )
        .values(used_at=now)
        .returning(CheckInCodeRow.workstation_id)
    )
    if workstation_id is None:
        raise ApiError(410, ErrorCode.CHECK_IN_CODE_EXPIRED, "code is invalid, used or expired")
    return workstation_id
