"""The application factory."""

from flask import Flask
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from checkahead.blueprints import BLUEPRINTS
from checkahead.config import Settings
from checkahead.database import init_database
from checkahead.realtime.events import socketio
from checkahead.web.error_handlers import register_error_handlers

MAX_JSON_BYTES = 1024 * 1024


def create_app(settings: Settings) -> Flask:
    app = Flask("checkahead", static_folder=None)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        # A token only names a session row, and that row decides when it ends.
        JWT_ACCESS_TOKEN_EXPIRES=False,
        JWT_ENCODE_NBF=False,
    )
    JWTManager(app)
    init_database(app, settings)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    socketio.init_app(app, message_queue=settings.redis_url)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
