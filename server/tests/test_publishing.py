import time
from threading import Barrier
from unittest.mock import Mock

from checkahead.config import get_settings
from checkahead.database import commit_transaction
from checkahead.publishing import publish_after_commit, publish_before_deadline


def test_commit_returns_while_publish_is_blocked(monkeypatch):
    monkeypatch.setattr(get_settings(), "redis_url", "redis://redis.example.test")
    barrier = Barrier(2, timeout=5)

    publish_after_commit(barrier.wait)
    commit_transaction()
    barrier.wait()

    assert not barrier.broken


def test_publish_past_deadline_is_dropped():
    publish = Mock()

    publish_before_deadline(publish, time.monotonic() - 1)

    publish.assert_not_called()
