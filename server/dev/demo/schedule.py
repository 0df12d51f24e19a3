"""The visits of the demo clinics."""

from datetime import datetime, timedelta
from functools import partial

from checkahead.patients.operations import update_profile
from checkahead.patients.schemas import ProfileRequest
from checkahead.scheduling.operations import create_time_off
from checkahead.scheduling.schemas import TimeOffRequest
from dev.demo.clinics import Clinic
from dev.demo.submissions import Responses
from dev.demo.timeline import Timeline
from dev.demo.visits import Visit


def plan_demo_patient_visits(timeline: Timeline, clinic: Clinic) -> None:
    at = timeline.get_instant
    create_visit = partial(Visit, timeline, clinic, "Ada")

    arrived = create_visit("Okafor", "Blood pressure review").add_booking(at(-45, "09:30"))
    arrived.add_precheckin(Responses(medicines="Lisinopril 10 mg every morning")).add_arrival()

    declined = create_visit("Raman", "Mole on my shoulder")
    declined.add_request(at(-30, "18:10"), at(-24, "11:00"))
    declined.add_decline(at(-29, "08:40"), "Dr. Okafor does our skin checks. Please ask for her.")

    cancelled = create_visit("Okafor", "Cough that won’t clear").add_booking(at(-16, "15:00"))
    cancelled.add_cancellation(at(-20, "12:15"))

    ready = create_visit("Okafor", "Check-up")
    ready.add_request(at(-9, "19:05"), at(2, "10:30")).add_confirmation(at(-8, "08:20"))

    confirmed = create_visit("Marchetti", "Heart exam")
    confirmed.add_request(at(-5, "11:30"), at(12, "14:00")).add_confirmation(at(-4, "15:42"))

    requested = create_visit("Raman", "Left knee pain on stairs")
    requested.add_request(at(-1, "16:45"), at(17, "09:00"), at(17, "14:30"), at(19, "09:30"))

    new_details = ProfileRequest(
        first_name="Ada", last_name="Quinlan", phone="(415) 555-0134", member_id="MX51907724"
    )
    timeline.add_event(at(-3, "18:30"), partial(update_profile, ready.patient, new_details))


def get_anchor_time(timeline: Timeline) -> datetime:
    """Return the current quarter hour, limited so that visits around it run from 08:00 to 23:30."""
    now = timeline.now
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    return min(
        max(quarter_hour, timeline.get_instant(0, "09:30")), timeline.get_instant(0, "21:30")
    )


def plan_todays_visits(timeline: Timeline, clinic: Clinic) -> None:
    """Place the visits around the current time, so some patients wait and others are to come."""
    anchor_time = get_anchor_time(timeline)

    def book_visit(minute_offset: int, patient_name: str, provider_name: str, reason: str) -> Visit:
        visit = Visit(timeline, clinic, patient_name, provider_name, reason)
        return visit.add_booking(anchor_time + timedelta(minutes=minute_offset))

    book_visit(-90, "Linh", "Okafor", "Travel vaccines").add_precheckin(Responses()).add_arrival()
    book_visit(-60, "Marcus", "Raman", "Shoulder follow-up").add_no_show()
    book_visit(0, "Tomas", "Raman", "Ankle sprain from running").add_precheckin(
        Responses(allergies="Penicillin gives me hives")
    ).add_arrival()
    book_visit(15, "José", "Okafor", "Diabetes check").add_precheckin(
        Responses(
            medicines="Metformin 500 mg twice a day",
            health="Fair",
            declined_form_title="Research contact",
        )
    ).add_arrival(minutes_early=16)
    book_visit(30, "June", "Marchetti", "Short of breath on walks").add_precheckin(
        Responses(
            medicines="Atorvastatin 20 mg and aspirin 81 mg, once a day",
            health="Poor",
            notes="My ankles have been swollen for about two weeks.",
        )
    )
    book_visit(60, "Samir", "Okafor", "Trouble sleeping")
    book_visit(75, "Finn", "Lindqvist", "School physical").add_precheckin(
        Responses(parent_name="Siobhán O’Dell")
    )
    book_visit(90, "Walter", "Marchetti", "Pacemaker check")
    book_visit(120, "Zoë", "Raman", "Wrist pain after a fall")


def plan_other_days(timeline: Timeline, clinic: Clinic) -> None:
    at = timeline.get_instant
    create_visit = partial(Visit, timeline, clinic)

    create_visit("Walter", "Okafor", "Medicine review").add_booking(at(-7, "11:00")).add_arrival()
    create_visit("Zoë", "Okafor", "Sore throat").add_booking(at(-3, "13:30")).add_no_show()
    create_visit("Siobhán", "Okafor", "Migraines").add_booking(at(1, "09:00")).add_precheckin(
        Responses(medicines="Sumatriptan 50 mg as needed", declined_form_title="Research contact")
    )
    create_visit("Linh", "Okafor", "Second vaccine dose").add_booking(at(6, "16:00"))
    create_visit("José", "Marchetti", "Cholesterol results").add_booking(at(9, "08:30"))
    create_visit("Noor", "Okafor", "Blood pressure follow-up").add_request(
        at(-1, "20:10"), at(5, "11:00"), at(6, "15:30"), at(10, "08:30")
    )
    create_visit("Samir", "Raman", "Lower back pain when lifting").add_request(
        at(-1, "21:35"), at(8, "17:00"), at(11, "17:30")
    )


def plan_time_off(timeline: Timeline, clinic: Clinic) -> None:
    """One visit is still booked in this time, for staff to move or cancel."""
    day = timeline.get_instant(9, "12:00").astimezone(timeline.timezone).date()
    body = TimeOffRequest(start_date=day, end_date=day, note="Cardiology conference")
    provider_id = clinic.booking_ids["Marchetti"]["provider_id"]
    timeline.add_event(timeline.now, partial(create_time_off, clinic.staff, provider_id, body))


def plan_other_clinic_visits(timeline: Timeline, clinic: Clinic) -> None:
    at = timeline.get_instant
    create_visit = partial(Visit, timeline, clinic)

    create_visit("Harold", "Solheim", "Annual wellness visit").add_booking(at(0, "16:00"))
    create_visit("Greta", "Solheim", "Thyroid follow-up").add_request(
        at(-1, "12:30"), at(7, "10:00"), at(8, "13:30")
    )
