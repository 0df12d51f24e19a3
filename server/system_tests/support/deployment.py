"""The production processes, started with the commands in docs/deployment.md."""

import os
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from checkahead.app import create_app
from checkahead.config import Settings
from checkahead.migrations import upgrade_database
from checkahead.push.keys import encode_private_key, generate_private_key
from dev.databases import recreate_database
from system_tests.support.processes import HOST, ChildProcess, find_free_port
from system_tests.support.services import Service

SECRET_KEY = "system-test-secret-key-not-for-production"
SERVER_DIRECTORY = Path(__file__).parents[2]
# The development packages slow start-up and enlarge a worker, because libraries import them.
SERVER_PYTHON = os.environ.get("SERVER_PYTHON", sys.executable)
WORKER_COMMAND = "celery --quiet --app checkahead.entrypoints.worker worker --concurrency 2"
SCHEDULER_COMMAND = "checkahead.entrypoints.scheduler"


@dataclass(frozen=True)
class Deployment:
    apis: list[Service]
    worker: ChildProcess
    schedulers: list[ChildProcess]

    @property
    def processes(self):
        return [*(api.process for api in self.apis), self.worker, *self.schedulers]


def create_database_app(database_url):
    """Create and migrate the database. The returned app accesses it and serves no request."""
    recreate_database(database_url)
    settings = Settings(database_url=database_url, secret_key=SECRET_KEY, redis_url=None)
    app = create_app(settings, push_senders={})
    upgrade_database(app)
    return app


def build_environment(database_url, redis_url, push_service_url):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": SECRET_KEY,
        "VAPID_PRIVATE_KEY": encode_private_key(generate_private_key()),
        "VAPID_SUBJECT": "mailto:it@example.test",
        "WEB_PUSH_ENDPOINT_PREFIX": push_service_url,
    }


def is_available(url):
    try:
        # `url` is plain HTTP, and loading certificates would take 0.1 s on each poll.
        return httpx.get(url, verify=False).is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_deployment(environment, log_directory, replica_count):
    """Start one push worker, and `replica_count` API processes and schedulers."""

    def create_process(name, module_command, is_ready=lambda: True):
        return ChildProcess(
            [SERVER_PYTHON, "-m", *module_command.split()],
            log_directory / f"{name}.log",
            is_ready,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
        )

    def create_api(name):
        address = f"{HOST}:{find_free_port()}"
        url = f"http://{address}"
        command = f"gunicorn --bind {address} --workers 1"
        return Service(url, create_process(name, command, lambda: is_available(f"{url}/ready")))

    deployment = Deployment(
        apis=[create_api(f"api{index}") for index in range(replica_count)],
        worker=create_process("worker", WORKER_COMMAND),
        schedulers=[
            create_process(f"scheduler{index}", SCHEDULER_COMMAND) for index in range(replica_count)
        ],
    )
    with ExitStack() as stack:
        for process in deployment.processes:
            stack.enter_context(process)
        for process in deployment.processes:
            process.wait_until_ready()
        yield deployment
