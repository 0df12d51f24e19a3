"""The child's program. Its argument names the handler as "module:function"."""

import os
import pickle
import signal
import sys
from concurrent.futures import ThreadPoolExecutor
from pkgutil import resolve_name
from typing import IO

from checkahead.child_process.protocol import JobError, RejectedInputError, Reply, read_input
from checkahead.logs import describe_exception, list_exception_chain


def run_handler(handler_name: str, content: bytes, reply_pipe: IO[bytes]) -> None:
    reply: Reply
    try:
        reply = resolve_name(handler_name)(content)
    except RejectedInputError as error:
        reply = error
    # A panic in a Rust extension, such as python-bidi, is not an Exception.
    except BaseException as error:
        reply = JobError({"exceptions": list(map(describe_exception, list_exception_chain(error)))})
    pickle.dump(reply, reply_pipe)
    reply_pipe.flush()


def serve_jobs(handler_name: str) -> None:
    # A supervisor can signal the whole process group, and a stopping worker finishes its requests.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    # Replies get their own descriptor, so that a library that prints cannot corrupt one.
    reply_pipe = os.fdopen(os.dup(sys.stdout.fileno()), "wb")
    os.dup2(sys.stderr.fileno(), sys.stdout.fileno())

    executor = ThreadPoolExecutor(max_workers=1)
    try:
        while True:
            executor.submit(run_handler, handler_name, read_input(sys.stdin.buffer), reply_pipe)
    finally:
        # Reading fails once the parent is gone. A normal exit would wait for the running job.
        os._exit(0)


if __name__ == "__main__":
    serve_jobs(handler_name=sys.argv[1])
