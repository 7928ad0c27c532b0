import pytest
from flask import Flask, request

from packreel.app import trust_proxies


@pytest.mark.parametrize("path", ["/desktop/", "/health", "/missing"])
def test_response_forbids_foreign_scripts_framing_and_sniffing(app, settings, path):
    (settings.desktop_directory / "index.html").write_text("recorder")

    headers = app.test_client().get(path).headers

    directives = headers["Content-Security-Policy"].split("; ")
    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(directives)
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_api_response_is_not_cached(supervisor):
    assert supervisor.http.get("/session").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("scheme", "expected"), [("https", "max-age=31536000"), ("http", None)])
def test_only_https_responses_require_https(app, scheme, expected):
    response = app.test_client().get("/health", base_url=f"{scheme}://localhost")

    assert response.headers.get("Strict-Transport-Security") == expected


def test_trusted_proxy_supplies_the_scheme_and_only_the_last_address():
    app = Flask(__name__)
    app.add_url_rule("/", "echo", lambda: f"{request.scheme} {request.remote_addr}")
    trust_proxies(app, proxy_count=1)
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7", "X-Forwarded-Proto": "https"}

    assert app.test_client().get("/", headers=headers).text == "https 203.0.113.7"
