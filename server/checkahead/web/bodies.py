"""Reading a request body within its size limit."""

from io import SEEK_END
from typing import IO

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from checkahead.database import rollback_transaction
from checkahead.errors import InvalidInputError

MAX_JSON_BYTES = 1024 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def read_json_body() -> bytes:
    # Werkzeug truncates a chunked body at the maximum, so only one more byte reveals an excess.
    request.max_content_length = MAX_JSON_BYTES + 1
    content = request.get_data()
    if len(content) > MAX_JSON_BYTES:
        raise RequestEntityTooLarge()
    return content


def receive_uploaded_file() -> IO[bytes]:
    """Return the multipart body's `file` part. Call it before the request writes anything."""
    # An upload can take a minute on a mobile network, and must not hold a database connection.
    rollback_transaction()
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    upload = request.files.get("file")
    # Werkzeug keeps a large part in a temporary file. Reading it would enlarge the worker.
    if upload is None or upload.stream.seek(0, SEEK_END) == 0:
        raise InvalidInputError({"file": "No photo arrived. Please choose it again."})
    if upload.stream.tell() > MAX_UPLOAD_BYTES:
        raise RequestEntityTooLarge()
    upload.stream.seek(0)
    return upload.stream
