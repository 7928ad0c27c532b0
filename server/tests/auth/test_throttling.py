import pytest
from redis import RedisError

from packreel.auth.throttling import limiter
from tests.support.clients import Visitor
from tests.support.warehouse import PASSWORD

EMAIL = "mai@lotus.example.com"


def create_visitor(app, address):
    visitor = Visitor(app)
    visitor.http.environ_base["REMOTE_ADDR"] = address
    return visitor


def fail_sign_ins(visitor, attempt_count, email=EMAIL):
    return [visitor.sign_in(email, "wrong password").status_code for _ in range(attempt_count)]


def test_200_packers_behind_one_address_start_a_shift_with_two_typos_each(
    warehouse, recorder, visitor
):
    pairing_statuses = []
    for index in range(200):
        fail_sign_ins(visitor, 2, f"packer{index}@lotus.example.com")
        phone = warehouse.add_packer(f"Packer{index}")
        pairing_statuses.append(phone.post_pairing(recorder.create_check_in_code()).status_code)

    assert pairing_statuses == [201] * 200


def test_ten_wrong_passwords_block_even_the_right_one(visitor):
    fail_sign_ins(visitor, 10)

    response = visitor.sign_in(" MAI@lotus.example.com", PASSWORD)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_unknown_email_is_throttled_like_a_known_one(visitor):
    assert fail_sign_ins(visitor, 11, "nobody@example.com") == [401] * 10 + [429]


def test_failures_at_one_address_do_not_lock_the_user_out_elsewhere(app, visitor):
    fail_sign_ins(create_visitor(app, "203.0.113.7"), 120)

    assert visitor.sign_in(EMAIL, PASSWORD).status_code == 200


def test_guesses_spread_over_addresses_stop_at_100(app, warehouse):
    for index in range(10):
        fail_sign_ins(create_visitor(app, f"203.0.113.{index}"), 10)

    assert fail_sign_ins(create_visitor(app, "203.0.113.99"), 1) == [429]


def test_attempts_for_one_email_stop_at_100_a_minute(visitor):
    statuses = [visitor.sign_in(EMAIL, PASSWORD).status_code for _ in range(100)]

    # The fixture's own sign-in was the first attempt.
    assert statuses == [200] * 99 + [429]


def test_forwarded_address_is_ignored_without_a_trusted_proxy(visitor):
    fail_sign_ins(visitor, 10)
    visitor.http.environ_base["HTTP_X_FORWARDED_FOR"] = "203.0.113.7"

    assert fail_sign_ins(visitor, 1) == [429]


def test_sixth_reset_request_for_an_email_is_refused(visitor, inbox):
    assert [visitor.request_reset(EMAIL).status_code for _ in range(6)] == [204] * 5 + [429]


def test_wrong_check_in_codes_block_only_their_user(phone, supervisor, recorder):
    statuses = [phone.post_pairing("WRONG").status_code for _ in range(21)]

    assert statuses == [410] * 20 + [429]
    assert supervisor.post_pairing(recorder.create_check_in_code()).status_code == 201


def test_wrong_current_passwords_are_throttled(phone):
    body = {"currentPassword": "wrong password", "newPassword": "mango ladder river"}

    statuses = [phone.http.post("/auth/password", json=body).status_code for _ in range(21)]

    assert statuses == [403] * 20 + [429]


@pytest.fixture
def redis_outage(warehouse, monkeypatch):
    def raise_redis_error(*_arguments, **_options):
        raise RedisError

    monkeypatch.setattr(limiter.storage.storage, "execute_command", raise_redis_error)
    # Restored after the test, so that the next one counts in Redis again.
    monkeypatch.setattr(limiter, "_storage_dead", False)


def test_sign_in_works_without_redis(visitor, redis_outage):
    assert visitor.sign_in(EMAIL, PASSWORD).status_code == 200


def test_sign_in_is_still_throttled_without_redis(visitor, redis_outage):
    assert fail_sign_ins(visitor, 11, "nobody@example.com") == [401] * 10 + [429]
