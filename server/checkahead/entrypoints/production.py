from collections.abc import Callable

from flask import Flask

from checkahead.app import create_app
from checkahead.config import ProductionSettings, Settings, load_settings
from checkahead.logs import configure_logging
from checkahead.push.sender import PushSenders


def create_production_app(create_senders: Callable[[Settings], PushSenders] | None = None) -> Flask:
    """Only the push worker passes `create_senders`, so no other process loads an HTTP client."""
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(settings, create_senders(settings) if create_senders else {})
