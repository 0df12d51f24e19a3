"""Optimistic concurrency control: a write names the version of the record that it changes."""

from typing import Annotated

from pydantic import Field
from sqlalchemy.orm import mapped_column

from checkahead.errors import ConflictError
from checkahead.web.schemas import ApiModel

RecordVersion = Annotated[int, mapped_column(server_default="1")]


class VersionedRequest(ApiModel):
    expected_version: Annotated[int, Field(ge=0, le=2**31)] | None = None


def check_version(expected_version: int | None, current_version: int) -> None:
    """Raise ConflictError for an outdated `expected_version`. The caller holds the record's lock.

    Call it only for a request that changes a value, so that the repeat of a request succeeds.
    """
    if expected_version not in (None, current_version):
        message = "Someone else just changed these details. Check them and save again."
        raise ConflictError("version_mismatch", message)
