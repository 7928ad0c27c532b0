"""Writes a filtered list of scans as an XLSX file, in constant memory."""

from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from packreel.accounts.calendar import get_account_time_zone
from packreel.accounts.enums import Language
from packreel.accounts.models import UserRow
from packreel.database import db, execute_statement
from packreel.exports.schemas import SpreadsheetExportRequest
from packreel.i18n import translate
from packreel.scans.enums import ScanStatus, VideoState
from packreel.scans.filters import build_conditions
from packreel.scans.models import IS_DUPLICATE, IS_UNFINISHED, PAGE_KEY, ScanRow
from packreel.scans.schemas import ScanFilter
from packreel.videos.ffmpeg import ProgressCallback
from packreel.workstations.models import WorkstationRow

MAX_ROW_COUNT = 250_000
BATCH_SIZE = 5_000
COLUMN_WIDTHS = {
    "code": 30,
    "commandType": 22,
    "scannedAt": 28,
    "workstation": 22,
    "packer": 22,
    "video": 20,
    "duration": 18,
    "duplicate": 14,
}
# A key under `spreadsheet:videoStates`.
VIDEO_STATE_KEY = case(
    (ScanRow.status == ScanStatus.FAILED, "none"),
    (IS_UNFINISHED, "recording"),
    (ScanRow.is_partial & (ScanRow.video_state == VideoState.AVAILABLE), "partial"),
    else_=ScanRow.video_state.concat(""),
)


def count_rows(account_id: UUID, scan_filter: ScanFilter) -> int:
    """Counting stops just above `MAX_ROW_COUNT`."""
    conditions = build_conditions(account_id, scan_filter)
    matches = select(ScanRow.id).where(*conditions).limit(MAX_ROW_COUNT + 1).subquery()
    return db.session.scalars(select(func.count()).select_from(matches)).one()


def select_rows(account_id: UUID, scan_filter: ScanFilter) -> Select[*tuple[Any, ...]]:
    return (
        select(
            ScanRow.code,
            ScanRow.command_type,
            ScanRow.created_at,
            WorkstationRow.name.label("workstation_name"),
            UserRow.display_name.label("user_name"),
            VIDEO_STATE_KEY.label("video_state_key"),
            ScanRow.video_duration_sec,
            IS_DUPLICATE.label("is_duplicate"),
        )
        .join(WorkstationRow, WorkstationRow.id == ScanRow.workstation_id)
        .outerjoin(UserRow, UserRow.id == ScanRow.user_id)
        .where(*build_conditions(account_id, scan_filter))
        .order_by(*(column.desc() for column in PAGE_KEY))
        .execution_options(yield_per=BATCH_SIZE)
    )


def write_spreadsheet(
    account_id: UUID,
    request: SpreadsheetExportRequest,
    output_path: Path,
    on_progress: ProgressCallback,
) -> None:
    language = request.language
    time_zone = get_account_time_zone(account_id)
    row_count = count_rows(account_id, request.filter)
    options = {"constant_memory": True, "tmpdir": output_path.parent, "remove_timezone": True}
    with Workbook(output_path, options) as workbook:
        sheet = add_sheet(workbook, language, time_zone.key)
        # With the Text format, Excel keeps a code as text even after someone edits its cell.
        text_format = workbook.add_format({"num_format": "@"})
        time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm:ss", "align": "left"})
        rows = execute_statement(select_rows(account_id, request.filter))
        for index, row in enumerate(rows, start=1):
            command_type = translate(language, f"domain:commandTypes.{row.command_type}")
            video_state = translate(language, f"spreadsheet:videoStates.{row.video_state_key}")
            sheet.write_string(index, 0, row.code, text_format)
            sheet.write_string(index, 1, command_type)
            sheet.write_datetime(index, 2, row.created_at.astimezone(time_zone), time_format)
            sheet.write_string(index, 3, row.workstation_name)
            if row.user_name is not None:
                sheet.write_string(index, 4, row.user_name)
            sheet.write_string(index, 5, video_state)
            if row.video_duration_sec is not None:
                sheet.write_number(index, 6, row.video_duration_sec)
            if row.is_duplicate:
                sheet.write_string(index, 7, translate(language, "spreadsheet:yes"))
            if index % BATCH_SIZE == 0:
                on_progress(index / max(row_count, index))
        sheet.autofilter(0, 0, row_count, len(COLUMN_WIDTHS) - 1)


def add_sheet(workbook: Workbook, language: Language, time_zone_name: str) -> Worksheet:
    """Add a sheet with its header row, set up to be printed as a courier's manifest."""
    sheet = workbook.add_worksheet("Packreel")
    header_format = workbook.add_format({"bold": True, "bottom": 1})
    for index, (key, width) in enumerate(COLUMN_WIDTHS.items()):
        header = translate(language, f"spreadsheet:columns.{key}", timeZone=time_zone_name)
        sheet.set_column(index, index, width)
        sheet.write_string(0, index, header, header_format)
    sheet.freeze_panes(1, 0)
    sheet.set_landscape()
    sheet.fit_to_pages(1, 0)
    sheet.repeat_rows(0)
    sheet.set_footer("&R&P / &N")
    return sheet
