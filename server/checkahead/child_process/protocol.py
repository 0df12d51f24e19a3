"""The messages on a child's pipes.

A job's input is a sequence of pickled chunks that ends with an empty one, so the parent need not
hold all of it. The reply is one pickled `Reply`.
"""

import pickle
from typing import IO

CHUNK_BYTES = 64 * 1024


class RejectedInputError(Exception):
    """Raised by a handler, and again in the parent. Its text is for the app's user."""


class JobError(Exception):
    """The handler raised another exception, or the child exited. `fields` is safe to log."""

    def __init__(self, fields: dict[str, object]) -> None:
        super().__init__(fields)
        self.fields = fields


Reply = bytes | RejectedInputError | JobError


def write_input(pipe: IO[bytes], input_file: IO[bytes]) -> None:
    while chunk := input_file.read(CHUNK_BYTES):
        pickle.dump(chunk, pipe)
    pickle.dump(b"", pipe)
    pipe.flush()


def read_input(pipe: IO[bytes]) -> bytes:
    chunks = []
    while chunk := pickle.load(pipe):
        chunks.append(chunk)
    return b"".join(chunks)
