from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from packreel import i18n
from packreel.accounts.enums import Language


@pytest.fixture
def export_sheet(supervisor, download_export):
    def export_sheet(language="en", **scan_filter):
        body = {"filter": scan_filter, "language": language}
        export = supervisor.http.post("/exports/spreadsheet", json=body).json
        return load_workbook(BytesIO(download_export(export).data)).active

    return export_sheet


def test_row_describes_a_scan_in_local_time(phone, recorder, video_bytes, export_sheet):
    recorder.upload_video(phone.create_scan(), video_bytes)

    headers, row = export_sheet().values

    assert dict(zip(headers, row, strict=True)) == {
        "Code": "SPXVN048213577301",
        "Type": "New packing",
        "Scanned (Asia/Jakarta)": datetime.fromisoformat("2027-01-11 10:00"),
        "Workstation": "Packing desk 1",
        "Packer": "Linh Tran",
        "Video": "Saved",
        "Length (seconds)": 4,
        "Duplicate": None,
    }


@pytest.mark.parametrize(
    "code",
    ["=1+1", "004123456789", "9400111206206406260787", "{=A1}", "http://a.b", "<r>&</r>", "<b>"],
)
def test_code_stays_text(phone, export_sheet, code):
    phone.create_scan(code)

    cell = export_sheet()["A2"]

    assert (cell.value, cell.data_type, cell.number_format) == (code, "s", "@")


@pytest.mark.parametrize("name", ["=SUM(A:A)", "<b>Desk</b>", "<r><t>Desk</t></r>"])
def test_name_stays_text(warehouse, export_sheet, name):
    warehouse.add_workstation(name).connect().create_scan()

    cell = export_sheet()["D2"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_manifest_has_only_the_filtered_scans_of_the_account(
    phone, other_warehouse, export_sheet, clock
):
    other_recorder = other_warehouse.add_workstation("Desk").connect()
    other_recorder.create_scan("OTHER", commandType="handoff_shipping")
    for code, command_type in [
        ("A", "handoff_shipping"),
        ("B", "refund"),
        ("C", "handoff_shipping"),
    ]:
        phone.create_scan(code, commandType=command_type)
        clock.shift(1)

    sheet = export_sheet(type="handoff_shipping", startDate="2027-01-11")

    assert [cell.value for cell in sheet["A"]] == ["Code", "C", "A"]


@pytest.mark.parametrize(
    ("report", "expected_text"),
    [
        ({"status": "recording"}, "Recording"),
        ({"status": "failed", "error": "no_footage"}, "No video"),
        ({"status": "saved", "videoDurationSec": 4}, "Not uploaded yet"),
    ],
)
def test_video_column_says_why_there_is_none(recorder, export_sheet, report, expected_text):
    recorder.report_status(recorder.create_scan(), **report)

    assert export_sheet()["F2"].value == expected_text


def test_headers_are_in_the_requested_language(export_sheet, monkeypatch):
    english = i18n.load_messages(Language.ENGLISH)
    messages = {Language.ENGLISH: english, Language.THAI: {"spreadsheet:columns.code": "รหัส"}}
    monkeypatch.setattr(i18n, "load_messages", messages.get)

    assert export_sheet("th")["A1"].value == "รหัส"


def test_list_over_the_row_limit_is_refused_rather_than_cut(phone, monkeypatch):
    monkeypatch.setattr("packreel.exports.service.MAX_ROW_COUNT", 1)
    phone.create_scan("A")
    phone.create_scan("B")

    response = phone.http.post("/exports/spreadsheet", json={"filter": {}, "language": "en"})

    assert response.json["code"] == "export_too_large"
