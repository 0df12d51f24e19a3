"""A builder that puts the steps of one visit on the timeline."""

from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from checkahead.appointments import attendance, operations, staff_operations, timers
from checkahead.appointments.schemas import (
    AppointmentRequest,
    AppointmentTimeRequest,
    DeclineRequest,
    StaffBookingRequest,
)
from checkahead.checkin.operations import submit_precheckin
from dev.demo.clinics import Clinic
from dev.demo.submissions import Responses, build_precheckin_request
from dev.demo.timeline import Action, Timeline

BOOKING_LEAD_TIME = timedelta(days=14)
SUBMISSION_LEAD_TIME = timedelta(hours=44)
NO_SHOW_DELAY = timedelta(minutes=20)


def run_timers(now: datetime) -> None:
    timers.open_due_precheckins(now)
    timers.send_due_reminders(now)


class Visit:
    # Set when the timeline runs the visit's first event.
    id: UUID
    scheduled_at: datetime

    def __init__(
        self, timeline: Timeline, clinic: Clinic, patient_name: str, provider_name: str, reason: str
    ) -> None:
        self.timeline = timeline
        self.staff = clinic.staff
        self.patient = clinic.patients[patient_name]
        self.fields = {**clinic.booking_ids[provider_name], "reason": reason}

    def add_step(self, instant: datetime, action: Action) -> Self:
        self.timeline.add_event(instant, action)
        return self

    def add_reminders(self) -> Self:
        for reminder in timers.REMINDERS:
            self.add_step(self.scheduled_at - timedelta(hours=reminder.lead_hours), run_timers)
        return self

    def add_request(self, instant: datetime, *preferred_slots: datetime) -> Self:
        self.scheduled_at = preferred_slots[0]
        body = AppointmentRequest(preferred_slots=list(preferred_slots), **self.fields)

        def request_appointment(now: datetime) -> None:
            self.id = operations.request_appointment(self.patient, body, now).id

        return self.add_step(instant, request_appointment)

    def add_booking(self, scheduled_at: datetime) -> Self:
        self.scheduled_at = scheduled_at
        body = StaffBookingRequest(
            patient_id=self.patient.user_id, scheduled_at=scheduled_at, **self.fields
        )

        def book_appointment(now: datetime) -> None:
            self.id = staff_operations.book_appointment(self.staff, body, now).id

        return self.add_step(scheduled_at - BOOKING_LEAD_TIME, book_appointment).add_reminders()

    def add_confirmation(self, instant: datetime) -> Self:
        body = AppointmentTimeRequest(scheduled_at=self.scheduled_at)
        return self.add_step(
            instant,
            lambda now: staff_operations.confirm_appointment(self.staff, self.id, body, now),
        ).add_reminders()

    def add_decline(self, instant: datetime, reason: str) -> Self:
        body = DeclineRequest(reason=reason)
        return self.add_step(
            instant,
            lambda now: staff_operations.decline_appointment(self.staff, self.id, body, now),
        )

    def add_cancellation(self, instant: datetime) -> Self:
        return self.add_step(
            instant, lambda now: operations.cancel_appointment(self.patient, self.id, now)
        )

    def add_precheckin(self, responses: Responses) -> Self:
        def submit_responses(now: datetime) -> None:
            request = build_precheckin_request(self.patient, self.id, responses, now)
            submit_precheckin(self.patient, self.id, request, now)

        return self.add_step(self.scheduled_at - SUBMISSION_LEAD_TIME, submit_responses)

    def add_arrival(self, minutes_early: int = 8) -> Self:
        return self.add_step(
            self.scheduled_at - timedelta(minutes=minutes_early),
            lambda now: attendance.mark_arrived(self.staff, self.id, now),
        )

    def add_no_show(self) -> Self:
        return self.add_step(
            self.scheduled_at + NO_SHOW_DELAY,
            lambda now: attendance.mark_no_show(self.staff, self.id, now),
        )
