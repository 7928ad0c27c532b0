import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from packreel.database import db
from packreel.settings import Settings, load_settings


def test_models_match_the_migrations(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_server_refuses_to_start_without_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings()


def test_list_variable_that_is_not_json_is_named(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://shop.example.com")

    with pytest.raises(SystemExit, match=r"cors_origins.*must be a JSON list"):
        load_settings()


def test_postgres_url_scheme_is_accepted(settings):
    values = dict(settings) | {"database_url": "postgres://db.example.com/packreel"}

    assert Settings(**values).database_url == "postgresql://db.example.com/packreel"


def test_health_is_ok(app):
    assert app.test_client().get("/health").json == {"status": "ok"}


def test_health_fails_without_redis(app, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "redis_url", f"unix://{tmp_path}/missing.sock")

    assert app.test_client().get("/health").status_code == 503


def test_desktop_directory_serves_its_index(app, settings):
    (settings.desktop_directory / "index.html").write_text("recorder")

    assert app.test_client().get("/desktop/").text == "recorder"


def test_unknown_route_has_the_error_shape(app):
    assert app.test_client().get("/missing").json["code"] == "not_found"


def test_mail_server_requires_a_sender(settings):
    with pytest.raises(ValueError, match="required when MAIL_SERVER is set"):
        Settings(**dict(settings) | {"mail_server": "smtp.example.com"})
