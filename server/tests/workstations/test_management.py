from tests.support.clients import Recorder


def update_workstation(supervisor, recorder, **fields):
    return supervisor.http.patch(f"/workstations/{recorder.id}", json=fields)


def revoke_workstation(supervisor, recorder):
    return supervisor.http.delete(f"/workstations/{recorder.id}/token")


def issue_token(supervisor, recorder):
    return supervisor.http.post(f"/workstations/{recorder.id}/token")


def test_rename_reaches_the_recorder_and_its_phones(supervisor, recorder, phone):
    update_workstation(supervisor, recorder, name="โต๊ะแพ็ก 1")

    assert recorder.get_events("workstation")[-1]["name"] == "โต๊ะแพ็ก 1"
    assert phone.get_events("workstation")[-1]["name"] == "โต๊ะแพ็ก 1"


def test_revocation_ends_the_token_and_the_socket(supervisor, recorder):
    revoke_workstation(supervisor, recorder)

    assert recorder.http.post("/check-in-codes").status_code == 401
    assert not recorder.socket.is_connected()


def test_revocation_unpairs_the_phones(supervisor, recorder, phone):
    workstation = revoke_workstation(supervisor, recorder).json

    assert (workstation["isRevoked"], workstation["checkedInUsers"]) == (True, [])
    assert phone.get_events("pairing") == [{"pairing": None}]


def test_archiving_revokes_the_workstation(supervisor, recorder):
    workstation = update_workstation(supervisor, recorder, isArchived=True).json

    assert (workstation["isArchived"], workstation["isRevoked"]) == (True, True)


def test_archiving_twice_is_harmless(supervisor, recorder):
    update_workstation(supervisor, recorder, isArchived=True)

    assert update_workstation(supervisor, recorder, isArchived=True).json["isArchived"] is True


def test_archiving_keeps_the_scans(supervisor, recorder, phone):
    phone.create_scan("862000000001")

    update_workstation(supervisor, recorder, isArchived=True)

    assert supervisor.list_codes(workstationId=recorder.id) == ["862000000001"]


def test_archived_workstation_cannot_be_set_up(supervisor, recorder):
    update_workstation(supervisor, recorder, isArchived=True)

    assert issue_token(supervisor, recorder).status_code == 404


def test_restored_workstation_can_be_set_up_again(app, supervisor, recorder):
    update_workstation(supervisor, recorder, isArchived=True)
    update_workstation(supervisor, recorder, isArchived=False)

    new_recorder = Recorder(app, issue_token(supervisor, recorder).json)

    assert new_recorder.connect().socket.is_connected()
