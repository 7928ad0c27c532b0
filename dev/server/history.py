"""A week of scans that looks like a working warehouse."""

import random
from datetime import datetime, timedelta
from uuid import uuid4

from dev.server.sample_videos import HEIGHT, WIDTH, SampleVideo, get_sample_videos
from packreel.accounts.enums import Role
from packreel.accounts.models import AccountRow, UserRow
from packreel.clock import get_current_time
from packreel.database import db
from packreel.scans.enums import CommandType, FailureReason, ScanSource, ScanStatus, VideoState
from packreel.scans.models import ScanRow, ScanStatusChangeRow
from packreel.videos import storage
from packreel.videos.models import VideoRow
from packreel.workstations.models import WorkstationRow

DAY_COUNT = 7
SHIFT_LENGTH = timedelta(hours=8)
CODE_PREFIXES = ["SPXVN0482", "TH01428", "JP44", "LEXST0", "8512"]
COLLEAGUE_NAMES = {"somchai": "Somchai P.", "thiri": "Thiri Aung"}
WORKSTATION_NAMES = ["Packing desk 1", "Packing desk 2", "Returns desk"]
FOLLOW_UP_TYPES = [
    CommandType.NEW_PACKING,
    CommandType.RETURN_GOODS,
    CommandType.REFUND,
    CommandType.SHIP_OUT,
    CommandType.HANDOFF_SHIPPING,
]


def add_history(account: AccountRow, packer: UserRow) -> None:
    domain = packer.email.partition("@")[2]
    colleagues = [
        UserRow(
            account_id=account.id,
            email=f"{mailbox}@{domain}",
            display_name=name,
            role=Role.PACKER,
            password_hash=packer.password_hash,
        )
        for mailbox, name in COLLEAGUE_NAMES.items()
    ]
    workstations = [
        WorkstationRow(
            account_id=account.id,
            name=name,
            token_hash=uuid4().hex,
            last_seen_at=get_current_time(),
        )
        for name in WORKSTATION_NAMES
    ]
    db.session.add_all([*colleagues, *workstations])
    db.session.flush()

    generator = random.Random(account.name)
    scans = build_scans(generator, [packer, *colleagues], workstations)
    samples = get_sample_videos()
    dependent_rows = [row for scan in scans for row in finish_scan(generator, scan, samples)]
    db.session.add_all(scans)
    db.session.flush()
    db.session.add_all(dependent_rows)


def list_scan_times(generator: random.Random) -> list[datetime]:
    last_shift_end = get_current_time() - timedelta(minutes=3)
    return sorted(
        last_shift_end - timedelta(days=day) - SHIFT_LENGTH * generator.random()
        for day in range(DAY_COUNT)
        for _ in range(generator.randint(45, 80))
    )


def build_scans(
    generator: random.Random, packers: list[UserRow], workstations: list[WorkstationRow]
) -> list[ScanRow]:
    scans: list[ScanRow] = []
    first_scans: dict[tuple[str, CommandType], ScanRow] = {}
    for scanned_at in list_scan_times(generator):
        if scans and generator.random() < 0.25:
            code, command_type = generator.choice(scans).code, generator.choice(FOLLOW_UP_TYPES)
        else:
            code = f"{generator.choice(CODE_PREFIXES)}{generator.randrange(10**8):08}"
            command_type = CommandType.NEW_PACKING
        is_return = command_type in (CommandType.RETURN_GOODS, CommandType.REFUND)
        desk_index = 2 if is_return else generator.randrange(2)
        scan = ScanRow(
            id=uuid4(),
            account_id=workstations[desk_index].account_id,
            workstation_id=workstations[desk_index].id,
            user_id=packers[desk_index].id,
            source=ScanSource.MOBILE,
            code=code,
            code_key=code,
            command_type=command_type,
            created_at=scanned_at,
            received_at=scanned_at,
            updated_at=scanned_at,
        )
        first_scan = first_scans.setdefault((code, command_type), scan)
        scan.first_seen_event_id = None if first_scan is scan else first_scan.id
        scans.append(scan)
    return scans


def finish_scan(
    generator: random.Random, scan: ScanRow, samples: list[SampleVideo]
) -> list[ScanStatusChangeRow | VideoRow]:
    """Give `scan` a final status, and return its timeline and video."""
    if generator.random() < 0.03:
        scan.status, scan.failure_reason = ScanStatus.FAILED, FailureReason.DESKTOP_NO_RESPONSE
        return [*build_timeline(scan, {ScanStatus.PENDING: 0, ScanStatus.FAILED: 10})]

    sample = generator.choice(samples)
    scan.status, scan.video_state, scan.has_thumbnail = ScanStatus.SAVED, VideoState.AVAILABLE, True
    scan.video_duration_sec = sample.duration_sec
    offsets_sec = {
        ScanStatus.PENDING: 0,
        ScanStatus.ACKNOWLEDGED: 0.02,
        ScanStatus.RECORDING: 0.04,
        ScanStatus.STOPPED: sample.duration_sec - 3,
        ScanStatus.SAVED: sample.duration_sec - 2.5,
    }
    return [*build_timeline(scan, offsets_sec), link_video(scan, sample)]


def build_timeline(
    scan: ScanRow, offsets_sec: dict[ScanStatus, float]
) -> list[ScanStatusChangeRow]:
    return [
        ScanStatusChangeRow(
            scan_id=scan.id,
            status=status,
            failure_reason=scan.failure_reason if status is ScanStatus.FAILED else None,
            occurred_at=scan.created_at + timedelta(seconds=offset_sec),
        )
        for status, offset_sec in offsets_sec.items()
    ]


def link_video(scan: ScanRow, sample: SampleVideo) -> VideoRow:
    video = VideoRow(
        scan_id=scan.id,
        account_id=scan.account_id,
        relative_path=f"{scan.account_id}/{scan.id}.mp4",
        sha256=sample.sha256,
        size_bytes=sample.path.stat().st_size,
        duration_sec=sample.duration_sec,
        width=WIDTH,
        height=HEIGHT,
        uploaded_at=scan.created_at + timedelta(seconds=sample.duration_sec),
    )
    storage.get_video_path(video).parent.mkdir(exist_ok=True)
    storage.get_video_path(video).hardlink_to(sample.path)
    storage.get_thumbnail_path(video).hardlink_to(sample.path.with_suffix(".jpg"))
    return video
