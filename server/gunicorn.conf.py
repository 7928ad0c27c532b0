"""gunicorn reads this file from the working directory. Command-line options override it."""

import gc

from packreel.logs import LOGGING_CONFIG

wsgi_app = "packreel.app:create_app()"
bind = "127.0.0.1:8000"
workers = 2
# No `preload_app`: psycopg must be imported after gevent has patched the standard library.
worker_class = "gevent"
worker_connections = 10_000
# Longer than a proxy or phone keeps an idle connection, so neither reuses a closed one.
keepalive = 75
# WebSockets never finish by themselves, so a longer wait would only delay a restart.
graceful_timeout = 3
logconfig_dict = LOGGING_CONFIG
# Unused, and it needs a writable home directory, which a service user may lack.
control_socket_disable = True
# Skips the stack trace that gevent records for each greenlet; every heartbeat starts one.
raw_env = ["GEVENT_TRACK_GREENLET_TREE=0"]


def post_worker_init(_worker: object) -> None:
    """Keep the garbage collector, which pauses every socket, off the application's own objects."""
    gc.freeze()
