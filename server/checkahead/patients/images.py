"""Sends an uploaded photo to the child process that converts it."""

from typing import IO

from checkahead.child_process.parent import ChildProcess
from checkahead.child_process.protocol import RejectedInputError
from checkahead.errors import InvalidInputError

photo_converter = ChildProcess("checkahead.patients.image_conversion:convert_photo")


def normalize_photo(photo: IO[bytes]) -> bytes:
    try:
        return photo_converter.run_job(photo)
    except RejectedInputError as error:
        raise InvalidInputError({"file": str(error)}) from None
