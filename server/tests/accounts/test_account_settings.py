import pytest


def update_account(supervisor, **fields):
    return supervisor.http.patch("/account", json=fields)


def test_omitted_settings_keep_their_values(warehouse, supervisor):
    update_account(supervisor, retentionDays=90, maxClipLengthSec=300)

    assert update_account(supervisor, name=" Lotus ", timeZone="Asia/Yangon").json == {
        "id": warehouse.id,
        "name": "Lotus",
        "timeZone": "Asia/Yangon",
        "duplicateWindowDays": 30,
        "maxClipLengthSec": 300,
        "retentionDays": 90,
    }


def test_null_retention_keeps_videos_forever(supervisor):
    update_account(supervisor, retentionDays=90)

    assert update_account(supervisor, retentionDays=None).json["retentionDays"] is None


def test_change_reaches_the_accounts_phones_and_recorders(supervisor, phone, recorder):
    update_account(supervisor, maxClipLengthSec=300)

    assert [account["maxClipLengthSec"] for account in phone.get_events("account")] == [300]
    assert [account["maxClipLengthSec"] for account in recorder.get_events("account")] == [300]


def test_change_does_not_reach_another_account(supervisor, other_warehouse):
    other_supervisor = other_warehouse.supervisor.connect()

    update_account(supervisor, name="Lotus")

    assert other_supervisor.get_events("account") == []


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"timeZone": "Jakarta"},
        {"duplicateWindowDays": 0},
        {"maxClipLengthSec": 59},
        {"retentionDays": 6},
    ],
)
def test_invalid_setting_is_refused_by_name(supervisor, fields):
    assert [error["field"] for error in update_account(supervisor, **fields).json["details"]] == [
        *fields
    ]


def test_time_zones_have_their_current_offset(supervisor):
    time_zones = supervisor.http.get("/time-zones").json["items"]

    assert {"name": "Asia/Yangon", "utcOffset": "+06:30"} in time_zones
