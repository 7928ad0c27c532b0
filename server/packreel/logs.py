"""JSON logs. The gunicorn master imports this module, so it uses only the standard library."""

import json
import logging
import os
import re
from contextvars import ContextVar
from datetime import UTC, datetime

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# gunicorn logs the URI of a request that it can't serve, and a URI can hold a signature or a token.
URI_PATTERN = re.compile(r"\b(GET|HEAD|POST|PUT|PATCH|DELETE|OPTIONS) /\S*")


class JsonFormatter(logging.Formatter):
    """Writes one object a line. `extra={"fields": {...}}` adds keys to it."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": URI_PATTERN.sub(r"\1 [redacted]", record.getMessage()),
            "request_id": request_id.get(),
            "exception": self.formatException(record.exc_info) if record.exc_info else None,
            **getattr(record, "fields", {}),
        }
        present_fields = {key: value for key, value in entry.items() if value is not None}
        return json.dumps(present_fields, default=str)


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # At INFO, Celery would log two lines for each of the sweep's two runs a second.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "packreel": {"level": (os.environ.get("LOG_LEVEL") or "INFO").upper()},
        # Unless their level is set, these libraries add a plain-text handler of their own.
        "engineio.server": {"level": "WARNING"},
        "socketio.server": {"level": "WARNING"},
        "gunicorn.error": {"propagate": True},
        # Its lines hold whole URIs. `packreel.api.request_log` replaces it.
        "gunicorn.access": {"level": "WARNING"},
    },
}
