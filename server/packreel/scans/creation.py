"""Stores new scans, idempotently, with the duplicate verdict."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Interval, bindparam, cast, exists, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from packreel.accounts.models import AccountRow
from packreel.api.errors import ApiError, ErrorCode, NotFoundError, UnauthorizedError
from packreel.auth.models import AuthSessionRow
from packreel.auth.principals import UserPrincipal, WorkstationPrincipal
from packreel.clock import get_current_time, subtract_age
from packreel.database import acquire_transaction_lock, db, execute_statement, match_any
from packreel.pairings.models import PairingRow
from packreel.scans.changes import NOW, OCCURRED_AT, select_with_timeline_entry
from packreel.scans.codes import get_code_key, parse_code
from packreel.scans.enums import CommandType, FailureReason, ScanSource, ScanStatus
from packreel.scans.messages import LabelScan, ScanCommand, ScanRequest
from packreel.scans.models import ScanRow
from packreel.scans.notifications import dispatch_command, notify_scan_created
from packreel.scans.schemas import ScanEvent
from packreel.scans.views import SELECT_SCANS, fetch_scan_events
from packreel.workstations.models import WorkstationRow

MAX_RECORDABLE_AGE_MS = 2 * 60 * 1000
# A phone's estimate of the server's time can be off by almost this much.
MIN_TRANSIT_DELAY = timedelta(seconds=2)
MAX_TRANSIT_DELAY = timedelta(seconds=30)


@dataclass(frozen=True)
class NewScan:
    """The values that differ between a phone's scan and a desktop's."""

    account_id: UUID
    workstation_id: UUID
    source: ScanSource
    status: ScanStatus
    scanned_at: datetime
    user_id: UUID | None = None
    device_id: str | None = None
    failure_reason: FailureReason | None = None


ACCOUNT_ID = bindparam("account_id", type_=ScanRow.account_id.type)
CODE_KEY = bindparam("code_key", type_=ScanRow.code_key.type)
COMMAND_TYPE = cast(bindparam("command_type"), ScanRow.command_type.type)

SELECT_SENDER_STATE = select(
    exists().where(AuthSessionRow.id == bindparam("session_id")).label("is_signed_in"),
    exists()
    .where(
        PairingRow.active,
        PairingRow.workstation_id == WorkstationRow.id,
        PairingRow.user_id == bindparam("user_id"),
        PairingRow.device_id == bindparam("device_id"),
    )
    .label("is_paired"),
    select(func.max(ScanRow.created_at))
    .where(
        ScanRow.workstation_id == WorkstationRow.id,
        ScanRow.device_id == bindparam("device_id"),
        ScanRow.created_at.between(OCCURRED_AT, OCCURRED_AT + MAX_TRANSIT_DELAY),
    )
    .scalar_subquery()
    .label("overtaken_scan_time"),
).where(WorkstationRow.id == bindparam("workstation_id"), WorkstationRow.account_id == ACCOUNT_ID)

# Materialized, so that the planner finds the code's few scans by its index and never walks a
# time-ordered index in search of the first one.
SAME_CODE_SCANS = (
    select(ScanRow.id, ScanRow.command_type, ScanRow.created_at)
    .where(ScanRow.account_id == ACCOUNT_ID, ScanRow.code_key == CODE_KEY, ~ScanRow.is_deleted)
    .cte("same_code_scans")
    .prefix_with("MATERIALIZED")
)
DUPLICATE_WINDOW = (
    select(AccountRow.duplicate_window_days * literal_column("interval '1 day'", Interval))
    .where(AccountRow.id == ACCOUNT_ID)
    .scalar_subquery()
)
FIRST_SEEN_EVENT_ID = (
    select(SAME_CODE_SCANS.c.id)
    .where(
        SAME_CODE_SCANS.c.command_type == COMMAND_TYPE,
        SAME_CODE_SCANS.c.created_at >= OCCURRED_AT - DUPLICATE_WINDOW,
    )
    .order_by(SAME_CODE_SCANS.c.created_at, SAME_CODE_SCANS.c.id)
    .limit(literal_column("1"))
    .scalar_subquery()
)
IS_PACKING_MISSING = match_any(
    COMMAND_TYPE, CommandType.SHIP_OUT, CommandType.HANDOFF_SHIPPING
) & ~exists().where(match_any(SAME_CODE_SCANS.c.command_type, CommandType.NEW_PACKING))

INSERT_SCAN = select_with_timeline_entry(
    insert(ScanRow)
    .values(
        id=bindparam("scan_id"),
        account_id=ACCOUNT_ID,
        workstation_id=bindparam("workstation_id"),
        user_id=bindparam("user_id"),
        device_id=bindparam("device_id"),
        source=bindparam("source"),
        code=bindparam("code"),
        code_key=CODE_KEY,
        command_type=COMMAND_TYPE,
        first_seen_event_id=FIRST_SEEN_EVENT_ID,
        is_packing_missing=IS_PACKING_MISSING,
        status=bindparam("status"),
        failure_reason=bindparam("failure_reason"),
        created_at=OCCURRED_AT,
        received_at=NOW,
        updated_at=NOW,
    )
    .on_conflict_do_nothing(index_elements=[ScanRow.id])
)


def estimate_scan_time(label: ScanCommand | ScanRequest) -> datetime:
    """Count the time for which a stalled link held the scan, or its clip would start too late."""
    now = get_current_time()
    transit_delay = now - (label.sent_at or now)
    is_delayed = MIN_TRANSIT_DELAY < transit_delay <= MAX_TRANSIT_DELAY
    transit_delay_ms = transit_delay // timedelta(milliseconds=1) if is_delayed else 0
    return subtract_age(now, label.command_age_ms + transit_delay_ms)


def create_phone_scan(
    user: UserPrincipal,
    device_id: str | None,
    workstation_id: UUID,
    label: ScanCommand | ScanRequest,
) -> tuple[ScanEvent, bool]:
    """Return the scan, and whether this call created it."""
    scanned_at = estimate_scan_time(label)
    sender = execute_statement(
        SELECT_SENDER_STATE,
        account_id=user.account_id,
        session_id=user.session_id,
        user_id=user.id,
        device_id=device_id,
        workstation_id=workstation_id,
        occurred_at=scanned_at,
    ).first()
    if sender is None:
        raise NotFoundError("workstation", workstation_id)
    if not sender.is_signed_in:
        raise UnauthorizedError

    # A short delay still makes a scan look later than it was. A phone sends in order, so its next
    # scan must still come after it, or the recorder would swap the two parcels' footage.
    if sender.overtaken_scan_time is not None:
        scanned_at = sender.overtaken_scan_time + timedelta(milliseconds=1)

    failure_reason = None
    if label.command_age_ms > MAX_RECORDABLE_AGE_MS:
        failure_reason = FailureReason.EXPIRED_OFFLINE
    elif not sender.is_paired:
        failure_reason = FailureReason.NOT_PAIRED

    new_scan = NewScan(
        account_id=user.account_id,
        workstation_id=workstation_id,
        source=ScanSource.MOBILE,
        status=ScanStatus.FAILED if failure_reason else ScanStatus.PENDING,
        scanned_at=scanned_at,
        user_id=user.id,
        device_id=device_id,
        failure_reason=failure_reason,
    )
    return store_scan(new_scan, label)


def create_desktop_scan(workstation: WorkstationPrincipal, label: LabelScan) -> ScanEvent:
    new_scan = NewScan(
        account_id=workstation.account_id,
        workstation_id=workstation.id,
        source=ScanSource.DESKTOP,
        status=ScanStatus.ACKNOWLEDGED,
        scanned_at=subtract_age(get_current_time(), label.command_age_ms),
    )
    scan, _ = store_scan(new_scan, label)
    return scan


def store_scan(new_scan: NewScan, label: LabelScan) -> tuple[ScanEvent, bool]:
    code = parse_code(label.code)
    code_key = get_code_key(code)
    acquire_transaction_lock(f"scan:{new_scan.account_id}:{label.command_type}:{code_key}")
    inserted_scans = fetch_scan_events(
        INSERT_SCAN,
        scan_id=label.event_id,
        account_id=new_scan.account_id,
        workstation_id=new_scan.workstation_id,
        user_id=new_scan.user_id,
        device_id=new_scan.device_id,
        source=new_scan.source,
        code=code,
        code_key=code_key,
        command_type=label.command_type,
        status=new_scan.status,
        failure_reason=new_scan.failure_reason,
        occurred_at=new_scan.scanned_at,
        now=get_current_time(),
    )
    db.session.commit()
    if not inserted_scans:
        return get_retried_scan(new_scan, label, code_key), False

    [scan] = inserted_scans
    if scan.status is ScanStatus.PENDING:
        dispatch_command("scan", scan)
    notify_scan_created(scan)
    return scan, True


def get_retried_scan(new_scan: NewScan, label: LabelScan, code_key: str) -> ScanEvent:
    scans = fetch_scan_events(
        SELECT_SCANS.where(
            ScanRow.id == label.event_id,
            ScanRow.workstation_id == new_scan.workstation_id,
            ScanRow.user_id == new_scan.user_id,
            ScanRow.code_key == code_key,
            ScanRow.command_type == label.command_type,
        )
    )
    if not scans:
        message = f"eventId {label.event_id} has another sender, workstation, code or commandType"
        raise ApiError(409, ErrorCode.EVENT_CONFLICT, message)
    return scans[0]
