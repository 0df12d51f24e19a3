from flask import Flask

from checkahead.app import create_app
from checkahead.config import ProductionSettings, load_settings
from checkahead.logs import configure_logging
from checkahead.push.factory import create_push_senders


def create_production_app() -> Flask:
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(settings, create_push_senders(settings))
