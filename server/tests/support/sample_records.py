"""One record of every kind, for a clinic and for a patient.

Each function returns the IDs, tokens and other identifying strings, keyed by placeholder name.
"""

from functools import partial

from checkahead.accounts.actor import Role
from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.accounts import get_session_id, issue_access_code
from tests.support.appointments import insert_visit
from tests.support.clients import create_client
from tests.support.factories import (
    CredentialsFactory,
    LocationFactory,
    OrganisationFactory,
    PatientFactory,
    StaffFactory,
    create_weekday_provider,
)
from tests.support.messaging import post_message, register_ios_device
from tests.support.photos import upload_card
from tests.support.precheckin import (
    WizardClient,
    build_question,
    publish_consent_form,
    publish_questionnaire,
)

QUESTIONS = [
    build_question("allergies", required=True, carryOver=True),
    build_question("smokes", "yesno", flaggedAnswers=["yes"]),
    build_question("weight", "number"),
    build_question("quitDate", "date", conditions=[{"questionId": "smokes", "value": "no"}]),
    build_question("symptoms", "multichoice", options=["Cough", "Fever"]),
]
ANSWERS = {
    "allergies": "Latex",
    "smokes": "no",
    "weight": "72.5",
    "quitDate": "2021-03-14",
    "symptoms": ["Cough"],
}
# Each patient's Confirmed visit is on this day.
TIME_OFF = {"startDate": "2027-01-18", "endDate": "2027-01-18"}


class SampleClinic:
    def __init__(self):
        self.organisation = OrganisationFactory()
        self.location = LocationFactory(org_id=self.organisation.id)
        self.provider = create_weekday_provider(self.location)
        self.staff = StaffFactory(org_id=self.organisation.id)
        self.staff_client = create_client(self.staff)
        self.clinic_records = self.create_clinic_records()

    def create_clinic_records(self):
        kiosk_client = create_client(self.staff, Role.KIOSK, self.location.id)
        time_off_path = f"/staff/providers/{self.provider.id}/time-off"
        return {
            "staffToken": self.staff_client.token,
            "kioskToken": kiosk_client.token,
            "inviteCode": self.organisation.invite_code,
            "orgId": self.organisation.id,
            "staffId": self.staff.id,
            "kioskId": get_session_id(kiosk_client),
            "locationId": self.location.id,
            "providerId": self.provider.id,
            "timeOffId": self.staff_client.post(time_off_path, json=TIME_OFF).json["id"],
            "formId": publish_consent_form(self.staff_client)["id"],
            "questionnaireId": publish_questionnaire(self.staff_client, *QUESTIONS)["id"],
        }

    def create_patient_records(self, last_name, visit_time):
        """Return the records of the clinic and of a new patient, who is seen at `visit_time`."""
        credentials = CredentialsFactory(username=f"ada.{last_name.lower()}")
        create_patient = partial(PatientFactory, org_id=self.organisation.id, last_name=last_name)
        patient, desk_patient = create_patient(auth_id=credentials.id), create_patient(auth_id=None)
        client = create_client(patient)
        register_ios_device(client, patient.id.hex * 2)
        records = self.clinic_records | {
            "patientToken": client.token,
            "username": credentials.username,
            "lastName": last_name,
            "patientId": patient.id,
            "deskPatientId": desk_patient.id,
            "accessCode": issue_access_code(self.staff_client, desk_patient),
            "imageId": upload_card(client).json["cardFrontId"],
            "messageId": post_message(self.staff_client, patient.id).json["id"],
            **self.create_visit_records(patient, client, visit_time),
        }
        return {name: str(value) for name, value in records.items()}

    def create_visit_records(self, patient, client, visit_time):
        def create_visit(day, status):
            return insert_visit(
                f"2027-01-{day:02} {visit_time}",
                patient=patient,
                provider=self.provider,
                location=self.location,
                status=status,
                previous_status=Status.CONFIRMED,
            )

        wizard = WizardClient(client, create_visit(11, Status.PRECHECKIN_READY))
        submitted_visit = wizard.submit_forms(ANSWERS).json
        return {
            "appointmentId": submitted_visit["id"],
            "checkinToken": submitted_visit["checkinToken"]["token"],
            "submissionId": wizard.get_submission()["id"],
            "noShowVisitId": create_visit(6, Status.NO_SHOW).id,
            "arrivedVisitId": create_visit(7, Status.ARRIVED).id,
            "startedVisitId": create_visit(8, Status.CONFIRMED).id,
            "readyVisitId": create_visit(12, Status.PRECHECKIN_READY).id,
            "confirmedVisitId": create_visit(18, Status.CONFIRMED).id,
            "requestedVisitId": create_visit(19, Status.REQUESTED).id,
        }
