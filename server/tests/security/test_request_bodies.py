import pytest


@pytest.mark.parametrize("body", ['{"name": "Lotus"', "[" * 100_000], ids=["cut", "nested"])
def test_malformed_json_is_refused(supervisor, body):
    response = supervisor.http.patch("/account", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_json_body_over_512_kib_is_refused(visitor):
    assert visitor.sign_in("a" * 512 * 1024, "password").json["code"] == "payload_too_large"
