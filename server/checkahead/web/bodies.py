"""Reading a request body within its size limit."""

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


def read_uploaded_file() -> bytes:
    """Return the multipart body's `file` part. Call it before the request writes anything."""
    # An upload can take a minute on a mobile network, and must not hold a database connection.
    rollback_transaction()
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    upload = request.files.get("file")
    content = upload.stream.read() if upload is not None else b""
    if not content:
        raise InvalidInputError({"file": "No photo arrived. Please choose it again."})
    if len(content) > MAX_UPLOAD_BYTES:
        raise RequestEntityTooLarge()
    return content
