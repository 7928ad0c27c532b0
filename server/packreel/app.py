"""The application factory."""

from importlib import import_module
from pathlib import Path

from flask import Flask, Response
from flask_cors import CORS
from flask_migrate import Migrate
from socketio import Manager
from werkzeug.middleware.proxy_fix import ProxyFix

from packreel.accounts.commands import create_account
from packreel.api.error_handling import create_error_response
from packreel.api.request_log import finish_request_log, start_request_log
from packreel.api.security_headers import add_security_headers
from packreel.api.validation import reject_form_body, reject_malformed_json
from packreel.auth.commands import reset_password
from packreel.auth.throttling import init_throttling
from packreel.database import db, end_read_transaction
from packreel.jobs import init_celery
from packreel.mail.delivery import init_mail
from packreel.realtime.handlers import register_handlers
from packreel.realtime.message_queue import MessageQueueManager
from packreel.realtime.server import disable_compression, socketio
from packreel.settings import Settings, load_settings

MAX_MESSAGE_BYTES = 512 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).resolve().parents[1] / "migrations"

BLUEPRINT_MODULES = [
    "packreel.accounts.routes",
    "packreel.auth.password_routes",
    "packreel.auth.routes",
    "packreel.exports.routes",
    "packreel.live.routes",
    "packreel.pairings.routes",
    "packreel.reports.routes",
    "packreel.scans.routes",
    "packreel.shares.routes",
    "packreel.system.desktop",
    "packreel.system.health",
    "packreel.team.routes",
    "packreel.videos.routes",
    "packreel.workstations.routes",
]
# Importing these registers their socket handlers and Celery tasks.
HANDLER_MODULES = [
    "packreel.exports.tasks",
    "packreel.live.events",
    "packreel.live.tasks",
    "packreel.mail.tasks",
    "packreel.realtime.events",
    "packreel.scans.events",
    "packreel.scans.tasks",
    "packreel.shares.tasks",
    "packreel.system.tasks",
    "packreel.videos.tasks",
    "packreel.workstations.events",
]


def create_app(settings: Settings | None = None, socket_manager: Manager | None = None) -> Flask:
    """`settings` defaults to the environment, and `socket_manager` to the Redis message queue."""
    settings = settings or load_settings()
    app = Flask("packreel", static_folder=None, template_folder="mail/templates")
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_MESSAGE_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 5,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5},
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    init_request_handling(app, settings)
    init_mail(app, settings)
    app.cli.add_command(create_account)
    app.cli.add_command(reset_password)
    for module_name in BLUEPRINT_MODULES:
        app.register_blueprint(import_module(module_name).blueprint)
    for module_name in HANDLER_MODULES:
        import_module(module_name)
    init_celery(app, settings)
    init_socketio(app, settings, socket_manager)
    return app


def init_request_handling(app: Flask, settings: Settings) -> None:
    trust_proxies(app, settings.trusted_proxy_count)
    app.before_request(start_request_log)
    app.before_request(reject_form_body)
    app.before_request(reject_malformed_json)
    app.after_request(finish_request_log)
    app.after_request(add_security_headers)
    app.after_request(finish_transaction)
    app.register_error_handler(Exception, create_error_response)
    CORS(app, origins=settings.cors_origins, max_age=3600)
    init_throttling(app, settings)


def finish_transaction(response: Response) -> Response:
    if response.status_code < 400:
        end_read_transaction()
    return response


def trust_proxies(app: Flask, proxy_count: int) -> None:
    """Take the client's address and scheme from the last `proxy_count` forwarded values."""
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]


def init_socketio(app: Flask, settings: Settings, socket_manager: Manager | None) -> None:
    channel = f"{settings.redis_key_prefix}:socketio"
    socketio.init_app(  # type: ignore[call-arg]
        app,
        client_manager=socket_manager or MessageQueueManager(settings.redis_url, channel=channel),
        async_mode="gevent",
        # Handles each socket's events in order.
        async_handlers=False,
        # Without polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The handshake carries a token and no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=10,
        ping_timeout=5,
    )
    register_handlers(app)
    app.wsgi_app = disable_compression(app.wsgi_app)  # type: ignore[method-assign,assignment]
