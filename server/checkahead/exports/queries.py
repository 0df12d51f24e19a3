from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from checkahead.accounts.actor import Actor
from checkahead.appointments.queries import get_appointment_response
from checkahead.appointments.schemas import AppointmentFields
from checkahead.checkin.schemas import SubmissionRecord
from checkahead.checkin.submission_queries import find_current_submission
from checkahead.database import db
from checkahead.formatting import format_full_name
from checkahead.organisations.models import Organisation
from checkahead.patients.models import CardImage
from checkahead.patients.queries import get_profile
from checkahead.patients.schemas import ProfileResponse


@dataclass(frozen=True)
class VisitExport:
    """What an export shows. It holds no ORM object, so it outlives the transaction."""

    appointment: AppointmentFields
    clinic_name: str
    timezone: ZoneInfo
    # As submitted, or the current profile when there is no submission.
    profile: ProfileResponse
    submission: SubmissionRecord | None
    exported_at: datetime

    @property
    def patient_name(self) -> str:
        profile = self.profile
        return format_full_name(profile.first_name, profile.middle_name, profile.last_name)


def load_visit_export(actor: Actor, appointment_id: UUID, now: datetime) -> VisitExport:
    appointment = get_appointment_response(actor, appointment_id, now)
    submission = find_current_submission(actor, appointment_id)
    return VisitExport(
        appointment=appointment,
        clinic_name=db.session.get_one(Organisation, appointment.org_id).name,
        timezone=actor.timezone,
        profile=submission.profile if submission else get_profile(appointment.patient_id),
        submission=submission,
        exported_at=now,
    )


def load_card_photos(visit: VisitExport) -> dict[str, bytes]:
    """Return the JPEG of each side of the insurance card that has one."""
    card_ids = {"front": visit.profile.card_front_id, "back": visit.profile.card_back_id}
    return {
        side: db.session.get_one(CardImage, card_id).content
        for side, card_id in card_ids.items()
        if card_id
    }
