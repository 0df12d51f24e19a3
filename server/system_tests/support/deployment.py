"""The production processes, started with the commands in docs/deployment.md."""

import os
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from system_tests.support.processes import HOST, ChildProcess, find_free_port
from system_tests.support.services import Service

SERVER_DIRECTORY = Path(__file__).parents[2]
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


def is_api_ready(url):
    try:
        return httpx.get(f"{url}/ready").is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_deployment(environment, log_directory):
    def create_process(name, module_command, is_ready=lambda: True):
        return ChildProcess(
            [sys.executable, "-m", *module_command.split()],
            log_directory / f"{name}.log",
            is_ready,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
        )

    def create_api(name):
        address = f"{HOST}:{find_free_port()}"
        url = f"http://{address}"
        command = f"gunicorn --bind {address} --workers 1"
        return Service(url, create_process(name, command, lambda: is_api_ready(url)))

    deployment = Deployment(
        apis=[create_api(f"api{index}") for index in range(2)],
        worker=create_process("worker", WORKER_COMMAND),
        schedulers=[create_process(f"scheduler{index}", SCHEDULER_COMMAND) for index in range(2)],
    )
    with ExitStack() as stack:
        for process in deployment.processes:
            stack.enter_context(process)
        for process in deployment.processes:
            process.wait_until_ready()
        yield deployment
