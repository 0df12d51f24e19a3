import pytest
from sqlalchemy import delete

from checkahead.database import commit_transaction, db, rollback_transaction
from checkahead.messages.models import Message
from checkahead.messages.operations import send_messages
from checkahead.push.models import Device, PushDelivery
from tests.support.clock import NOW
from tests.support.database import capture_statements, count_rows
from tests.support.messaging import build_draft, connect_socket, pop_events, register_ios_device


def test_ids_follow_draft_order(patient):
    titles = ["First", "Second", "Third"]

    message_ids = send_messages([build_draft(patient, title=title) for title in titles], NOW)

    assert [db.session.get(Message, message_id).title for message_id in message_ids] == titles


@pytest.mark.parametrize("draft_count", [1, 1000])
def test_messages_and_deliveries_take_one_statement(patient, patient_client, draft_count):
    register_ios_device(patient_client)
    drafts = [build_draft(patient)] * draft_count

    with capture_statements() as statements:
        send_messages(drafts, NOW)

    assert len(statements) == 1
    assert count_rows(PushDelivery) == draft_count


def test_rollback_discards_message_delivery_and_event(patient, patient_client):
    register_ios_device(patient_client)
    socket = connect_socket(patient_client)
    send_messages([build_draft(patient)], NOW)

    rollback_transaction()
    commit_transaction()

    assert (count_rows(Message), count_rows(PushDelivery), pop_events(socket)) == (0, 0, [])


def test_concurrent_device_deletion_does_not_block_message(patient, patient_client):
    register_ios_device(patient_client)

    with db.engine.begin() as other_connection:
        other_connection.execute(delete(Device))
        send_messages([build_draft(patient)], NOW)
        commit_transaction()

    assert count_rows(Message) == 1
