"""Tests run on a PostgreSQL database of their own, built by the migrations."""

import os
from datetime import UTC, datetime
from uuid import uuid4

import flask_migrate
import pytest
import socketio
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url, text

from packreel.app import create_app
from packreel.auth.throttling import limiter
from packreel.database import db
from packreel.jobs import SCHEDULE
from packreel.mail.delivery import init_mail
from packreel.settings import Settings
from tests.support.clients import Visitor
from tests.support.mail import Inbox
from tests.support.videos import encode_video
from tests.support.warehouse import Warehouse

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.register_profile(
    "thorough", hypothesis_settings.get_profile("seeded"), max_examples=1000
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    configured_url = os.environ.get("DATABASE_URL", "postgresql://")
    server_url = make_url(configured_url).set(drivername="postgresql", database="postgres")
    database_name = f"packreel_test_{uuid4().hex}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        secret_key="a secret key that is only for tests",
        public_url="https://packreel.example.com",
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379"),
        redis_key_prefix=f"packreel-test-{uuid4().hex}",
        video_directory=tmp_path_factory.mktemp("videos"),
        desktop_directory=tmp_path_factory.mktemp("desktop"),
        bcrypt_rounds=4,
    )


@pytest.fixture(scope="session")
def app(settings):
    # Flask-SocketIO's test client can't use a message queue.
    app = create_app(settings, socket_manager=socketio.Manager())
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def empty_database(app):
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    limiter.reset()


@pytest.fixture
def clock():
    """Freeze time at 10:00 on a Monday in Jakarta. Advance it with `clock.shift(seconds)`."""
    with time_machine.travel(datetime(2027, 1, 11, 3, 0, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def warehouse(app, empty_database, clock):
    return Warehouse(app, "lotus.example.com")


@pytest.fixture
def other_warehouse(app, warehouse):
    return Warehouse(app, "harbor.example.com")


@pytest.fixture
def visitor(app, warehouse):
    return Visitor(app)


@pytest.fixture
def supervisor(warehouse):
    return warehouse.supervisor


@pytest.fixture
def recorder(warehouse):
    """A workstation whose recorder is connected."""
    return warehouse.add_workstation("Packing desk 1").connect()


@pytest.fixture
def phone(warehouse, recorder):
    """A packer's phone that is connected, and paired with `recorder`."""
    phone = warehouse.add_packer("Linh Tran").pair(recorder).connect()
    recorder.clear_events()
    return phone


@pytest.fixture
def configure_mail(app, settings, monkeypatch):
    """Return a function that points the server at an `Inbox`, with further mail settings."""

    def apply_settings(inbox, **overrides):
        values = {
            "mail_server": "127.0.0.1",
            "mail_port": inbox.port,
            "mail_security": "none",
            "mail_sender": "Packreel <packreel@example.com>",
        }
        for name, value in (values | overrides).items():
            monkeypatch.setattr(settings, name, value)
        init_mail(app, settings)

    return apply_settings


@pytest.fixture
def inbox(configure_mail):
    """Turn mail on, and receive it."""
    with Inbox() as inbox:
        configure_mail(inbox)
        yield inbox


@pytest.fixture(scope="session")
def video_bytes():
    """A 4 s H.264 MP4 file."""
    return encode_video("testsrc=size=320x180:rate=15:duration=4")


@pytest.fixture
def record_video(recorder, video_bytes):
    """A function that makes a desktop scan, uploads its video and returns the scan."""

    def record_video(code="SPXVN048213577301", content=video_bytes, **fields):
        scan = recorder.create_scan(code, **fields)
        assert recorder.upload_video(scan, content).status_code == 201
        return scan

    return record_video


@pytest.fixture
def anonymous_http(app):
    return app.test_client()


@pytest.fixture
def run_job(app):
    """A function that runs an entry of the Celery schedule by its name."""
    return lambda name: app.extensions["celery"].tasks[SCHEDULE[name]["task"]].apply()
