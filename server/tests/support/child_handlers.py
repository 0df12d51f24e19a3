"""A handler for the tests of ChildProcess. A job's input is a command, a space and its argument."""

import os
import signal
import sys
from pathlib import Path
from threading import Event

from checkahead.child_process.protocol import RejectedInputError


def run_command(content):
    command, _, argument = content.partition(b" ")
    match command:
        case b"pid":
            return str(os.getpid()).encode()
        case b"print":
            print(argument, flush=True)
            print(argument, file=sys.stderr, flush=True)
        case b"reject":
            raise RejectedInputError(argument.decode())
        case b"raise":
            raise ValueError(argument)
        case b"signal":
            os.kill(os.getpid(), signal.Signals[argument.decode()])
        case b"hang":
            Event().wait()
        case b"kill-parent-and-hang":
            Path(argument.decode()).write_text(str(os.getpid()))
            os.kill(os.getppid(), signal.SIGKILL)
            Event().wait()
    return argument
