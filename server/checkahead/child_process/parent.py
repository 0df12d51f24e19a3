import logging
import os
import pickle
import sys
import time
from contextlib import suppress
from pathlib import Path
from typing import IO, cast

import gevent
from gevent.lock import RLock
from gevent.subprocess import DEVNULL, PIPE, Popen

from checkahead.child_process.protocol import JobError, Reply, write_input

SERVER_DIRECTORY = Path(__file__).parents[2]
JOB_TIMEOUT_SECONDS = 60
IDLE_TIMEOUT_SECONDS = 300
# A longer job leaves a large heap behind, and costs much more than the start of a new child.
LONG_JOB_SECONDS = 2
# glibc returns each freed block of this size to the system. By default it keeps those up to 32 MB.
MALLOC_ENVIRONMENT = {"MALLOC_MMAP_THRESHOLD_": str(1024 * 1024)}

logger = logging.getLogger(__name__)


class ChildProcess:
    """Runs a function from bytes to bytes in a child process, one job at a time.

    `handler_name` is "module:function", so only the child imports it. The first job starts the
    child. It is reused until it crashes, runs a long job or reaches the idle timeout.
    """

    def __init__(self, handler_name: str) -> None:
        self.handler_name = handler_name
        # Reentrant, so a caller can wait for the child before it loads a job's input.
        self.lock = RLock()
        self.process: Popen[bytes] | None = None
        self.idle_timer: gevent.Greenlet[[], object] | None = None

    def run_job(self, input_file: IO[bytes]) -> bytes:
        """Return the handler's result, or raise RejectedInputError, JobError or TimeoutError."""
        with self.lock:
            if self.idle_timer is not None:
                self.idle_timer.kill()
            try:
                reply = self.request_reply(input_file)
            except (BrokenPipeError, EOFError, pickle.UnpicklingError):
                reply = JobError({"exitCode": self.stop()})
            except BaseException:
                # The next job would otherwise get the reply to this one.
                self.stop()
                raise
            self.idle_timer = gevent.spawn_later(IDLE_TIMEOUT_SECONDS, self.stop)

        if isinstance(reply, JobError):
            fields = {"handler": self.handler_name, **reply.fields}
            logger.error("Child process failed", extra={"fields": fields})
        if isinstance(reply, Exception):
            raise reply
        return reply

    def request_reply(self, input_file: IO[bytes]) -> Reply:
        if self.process is None or self.process.poll() is not None:
            self.stop()
            self.process = start_child(self.handler_name)
        timeout_error = TimeoutError(f"{self.handler_name} ran for {JOB_TIMEOUT_SECONDS} s")
        start_time = time.monotonic()
        with gevent.Timeout(JOB_TIMEOUT_SECONDS, timeout_error):
            write_input(cast(IO[bytes], self.process.stdin), input_file)
            reply: Reply = pickle.load(cast(IO[bytes], self.process.stdout))
        if time.monotonic() - start_time > LONG_JOB_SECONDS:
            self.stop()
        return reply

    def stop(self) -> int | None:
        """Kill the child, if there is one, and return its exit code."""
        with self.lock:
            process, self.process = self.process, None
            if process is None:
                return None
            # Leaving the block waits for the child and closes its pipes, which flushes them.
            with suppress(BrokenPipeError), process:
                process.kill()
            return process.returncode


def start_child(handler_name: str) -> Popen[bytes]:
    return Popen(
        [sys.executable, "-m", "checkahead.child_process.child", handler_name],
        cwd=SERVER_DIRECTORY,
        env=os.environ | MALLOC_ENVIRONMENT,
        stdin=PIPE,
        stdout=PIPE,
        # The warnings and tracebacks of libraries can quote health data.
        stderr=DEVNULL,
    )
