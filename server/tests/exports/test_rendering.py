"""What a PDF export holds while it waits for its child process, and what a failure leaves."""

from contextlib import contextmanager
from functools import partial

import gevent
import pytest

from checkahead.audit.models import AuditAction, AuditEvent
from checkahead.child_process.parent import ChildProcess
from checkahead.database import db
from checkahead.exports import operations
from checkahead.exports.operations import pdf_renderer
from tests.support.child_processes import record_connection_counts
from tests.support.database import count_rows, run_interleaved
from tests.support.photos import upload_card


@pytest.fixture
def failing_renderer(monkeypatch):
    renderer = ChildProcess("absent_module:render_pdf")
    monkeypatch.setattr(operations, "pdf_renderer", renderer)
    yield
    renderer.stop()


@contextmanager
def keep_export_waiting(exports):
    with pdf_renderer.lock:
        download = gevent.spawn(exports.download_file, "pdf")
        gevent.idle()
        assert not download.ready()
        yield
    assert download.get().status_code == 200


def test_waiting_export_holds_no_database_connection(exports):
    db.session.close()

    with keep_export_waiting(exports):
        connection_count = db.engine.pool.checkedout()

    assert connection_count == 0


def test_rendering_export_holds_no_database_connection(exports, monkeypatch):
    connection_counts = record_connection_counts(pdf_renderer, monkeypatch)

    exports.download_file("pdf")

    assert connection_counts == [0]


def test_upload_does_not_wait_for_an_export(exports, patient_client):
    with keep_export_waiting(exports):
        response = gevent.spawn(upload_card, patient_client).get()

    assert response.status_code == 200


def test_photo_removal_waits_for_an_export_that_is_loading(
    create_visit, patient_client, staff_client
):
    upload_card(patient_client)
    visit = create_visit("2027-01-18 09:00")

    download, removal = run_interleaved(
        partial(staff_client.get, f"/staff/appointments/{visit.id}/pdf"),
        "SELECT card_images",
        partial(patient_client.delete, "/profile/insurance-card/front"),
    )

    assert (download.status_code, removal.status_code) == (200, 200)


def test_failed_rendering_gets_the_api_error(exports, failing_renderer):
    response = exports.download_file("pdf")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")


def test_failed_rendering_is_not_audited_as_an_export(exports, failing_renderer):
    exports.download_file("pdf")

    assert count_rows(AuditEvent, AuditEvent.action == AuditAction.EXPORTED) == 0
