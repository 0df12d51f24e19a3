"""gunicorn reads this file from its working directory. Pass --bind and --workers to it."""

import gc

from gunicorn.glogging import Logger

from checkahead.logs import LOGGING_CONFIG


class ErrorLogger(Logger):
    def access(self, *_arguments: object) -> None:
        """gunicorn's access log holds query strings. RequestMiddleware writes the replacement."""


wsgi_app = "checkahead.entrypoints.api:app"
# A websocket would occupy one thread of a threaded worker for as long as it stays open.
worker_class = "gevent"
worker_connections = 4000
# The app must be imported after gevent has patched the worker.
preload_app = False
# Longer than the 60 s for which common proxies reuse an idle connection.
keepalive = 75
# Websockets never finish, so a stopping worker waits for this long.
graceful_timeout = 10
control_socket_disable = True
logger_class = ErrorLogger
logconfig_dict = LOGGING_CONFIG


def post_fork(_server: object, _worker: object) -> None:
    """Importing the app creates almost no garbage, so collecting during it only delays start-up."""
    gc.disable()


def post_worker_init(_worker: object) -> None:
    """A full collection that included the app's own objects would pause requests for 0.1 s."""
    gc.freeze()
    gc.enable()
