"""Child processes that listen on loopback."""

import json
import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    """A restartable process group. `is_ready` reports whether it has finished starting."""

    def __init__(self, command, log_path, is_ready, stop_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.popen_options = popen_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self.popen_options,
            )

    def wait_until_ready(self):
        wait_until(
            lambda: self.process.poll() is not None or self.is_ready(),
            f"the process that logs to {self.log_path} is ready",
        )
        assert self.process.poll() is None, self.log_path.read_text()

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    def stop(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait()

    @contextmanager
    def keep_stopped(self):
        self.stop()
        try:
            yield
        finally:
            self.start()
            self.wait_until_ready()

    @contextmanager
    def keep_suspended(self):
        """Connections stay open but get no answer, as in a network partition."""
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)
