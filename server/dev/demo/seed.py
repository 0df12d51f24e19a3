from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from checkahead.database import commit_transaction, db
from checkahead.organisations.models import Organisation
from dev.demo import cards, clinics, forms, messages, patients, schedule
from dev.demo.timeline import Timeline

# Longer than the age of any event on the timeline.
CLINIC_AGE = timedelta(days=90)


def seed_demo_data() -> None:
    """Commit the demo data in one transaction, unless the database has an organisation."""
    if db.session.scalar(select(Organisation.id).limit(1)):
        return
    now = datetime.now(UTC)
    seed_main_clinic(now)
    seed_other_clinic(now)
    commit_transaction()


def seed_main_clinic(now: datetime) -> None:
    created_at = now - CLINIC_AGE
    clinic = clinics.create_main_clinic(created_at)
    forms.publish_all_forms(clinic.staff, created_at)
    people = patients.list_main_clinic_people(now.date())
    patients.add_patients(clinic, people, clinics.HAIGHT_STREET, created_at)
    for patient_name in ("June", "Tomas"):
        cards.add_card_photos(clinic.patients[patient_name], created_at)

    timeline = Timeline(now, clinic.staff.timezone)
    schedule.plan_demo_patient_visits(timeline, clinic)
    schedule.plan_todays_visits(timeline, clinic)
    schedule.plan_other_days(timeline, clinic)
    schedule.plan_time_off(timeline, clinic)
    messages.plan_messages(timeline, clinic)
    timeline.run_events()


def seed_other_clinic(now: datetime) -> None:
    created_at = now - CLINIC_AGE
    clinic = clinics.create_other_clinic(created_at)
    forms.publish_treatment_consent(clinic.staff, created_at)
    patients.add_patients(clinic, patients.OTHER_CLINIC_PEOPLE, clinics.LAKESIDE, created_at)

    timeline = Timeline(now, clinic.staff.timezone)
    schedule.plan_other_clinic_visits(timeline, clinic)
    timeline.run_events()
