from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import select

from checkahead.accounts.actor import Actor
from checkahead.database import db
from checkahead.messages.models import Message
from checkahead.messages.operations import compose_message, mark_message_read
from checkahead.messages.schemas import ComposeMessageRequest
from checkahead.patients.queries import get_patient_record
from dev.demo.clinics import Clinic
from dev.demo.timeline import Timeline


def mark_inbox_read(patient: Actor, now: datetime) -> None:
    unread_ids = select(Message.id).filter_by(recipient_id=patient.user_id, read_at=None)
    for message_id in db.session.scalars(unread_ids).all():
        mark_message_read(patient, message_id, now)


def plan_messages(timeline: Timeline, clinic: Clinic) -> None:
    """Messages from yesterday and today stay unread."""

    def add_message(instant: datetime, patient_name: str, title: str, body: str) -> None:
        recipient_id = clinic.patients[patient_name].user_id
        request = ComposeMessageRequest(recipient_id=recipient_id, title=title, body=body)
        timeline.add_event(instant, partial(compose_message, clinic.staff, request))

    add_message(
        timeline.get_instant(-4, "09:00"),
        "Ada",
        "Flu shots are in",
        "Ask for yours at your next visit, or walk in any day before 5 PM.",
    )
    add_message(
        timeline.now - timedelta(minutes=25),
        "Ada",
        "Before your visit",
        "Please bring your insurance card and a list of your medicines.",
    )
    add_message(
        timeline.get_instant(-1, "15:20"),
        "June",
        "Your lab results are back",
        "Dr. Marchetti will go over them with you at your visit.",
    )
    for patient in clinic.patients.values():
        if get_patient_record(clinic.staff, patient.user_id).has_account:
            timeline.add_event(timeline.get_instant(-2, "21:00"), partial(mark_inbox_read, patient))
