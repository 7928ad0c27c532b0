import pytest


@pytest.fixture
def post_export(supervisor):
    def post_export(scan, kind="labeled", **fields):
        body = {"scanId": scan["id"], "kind": kind, "language": "en", **fields}
        return supervisor.http.post("/exports/video", json=body)

    return post_export


@pytest.fixture
def get_export(supervisor):
    return lambda export: supervisor.http.get(f"/exports/{export['id']}").json


@pytest.fixture
def download_export(get_export, anonymous_http):
    return lambda export: anonymous_http.get(get_export(export)["download"]["url"])
