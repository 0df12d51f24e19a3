"""Digests of guessable values, such as short codes and bodies that hold a password."""

import hmac

from checkahead.config import get_settings


def compute_keyed_digest(content: bytes) -> bytes:
    """Use SECRET_KEY, so that a copy of the database cannot be searched for `content`."""
    return hmac.digest(get_settings().secret_key.get_secret_value().encode(), content, "sha256")
