"""The application factory."""

from flask import Flask
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from checkahead.blueprints import BLUEPRINTS
from checkahead.config import Settings
from checkahead.database import init_database
from checkahead.push.sender import PushSenders
from checkahead.push.tasks import init_celery
from checkahead.realtime.sockets import init_sockets
from checkahead.web.bodies import MAX_JSON_BYTES
from checkahead.web.error_handlers import register_error_handlers
from checkahead.web.middleware import RequestMiddleware
from checkahead.web.rate_limits import init_rate_limits


def create_app(settings: Settings, push_senders: PushSenders) -> Flask:
    app = Flask("checkahead", static_folder=None)
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        # With Flask's own SECRET_KEY set, every request would also open a cookie session.
        JWT_SECRET_KEY=settings.secret_key.get_secret_value(),
        # A token only names a session row, and that row decides when it ends.
        JWT_ACCESS_TOKEN_EXPIRES=False,
        JWT_ENCODE_NBF=False,
        # No token travels in a cookie, so none needs a CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
    )
    JWTManager(app)
    init_database(app, settings)
    register_error_handlers(app)
    init_rate_limits(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    init_celery(app, settings, push_senders)
    init_sockets(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        RequestMiddleware(app.wsgi_app),
        x_for=settings.trusted_proxy_count,
        x_proto=settings.trusted_proxy_count,
    )
    return app
