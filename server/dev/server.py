"""Run the API, its periodic jobs and push delivery in one process on loopback."""

import argparse
import logging
import os
import signal
from datetime import UTC

import gevent
from apscheduler.schedulers.gevent import GeventScheduler
from flask import Flask
from gevent.event import Event
from gevent.pywsgi import WSGIServer

from checkahead.app import create_app
from checkahead.jobs import schedule_periodic_jobs
from checkahead.migrations import upgrade_database
from checkahead.realtime.revocation import watch_sessions
from dev.databases import connect_to_server, create_database, drop_database
from dev.demo import seed_demo_data
from dev.push import FAKE_PUSH_SENDERS
from dev.routes import blueprint as dev_blueprint
from dev.settings import load_dev_settings

HOST = "127.0.0.1"
DEFAULT_PORT = 8000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--database-suffix", default="", help="text added to the database name")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--check", action="store_true", help="only check that PostgreSQL answers")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    settings = load_dev_settings(arguments.database_suffix)
    if arguments.check:
        connect_to_server(settings.database_url).close()
        return

    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    if arguments.reset:
        drop_database(settings.database_url)
    create_database(settings.database_url)
    app = create_app(settings, FAKE_PUSH_SENDERS)
    app.register_blueprint(dev_blueprint)
    upgrade_database(app)
    with app.app_context():
        seed_demo_data()
    serve_until_interrupted(app, int(os.environ.get("API_PORT", DEFAULT_PORT)))


def serve_until_interrupted(app: Flask, port: int) -> None:
    server = WSGIServer((HOST, port), app, log=None)
    try:
        server.start()
    except OSError as error:
        reason = os.strerror(error.errno)
        raise SystemExit(f"Cannot listen on port {port} ({reason}): set API_PORT.") from None

    gevent.spawn(watch_sessions, app)
    scheduler = GeventScheduler(timezone=UTC)
    schedule_periodic_jobs(scheduler, app)
    scheduler.start()

    interrupted = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, interrupted.set)
    print(f"API ready at http://{HOST}:{port}", flush=True)
    interrupted.wait()
    scheduler.shutdown(wait=False)
    server.stop()
