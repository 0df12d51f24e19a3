"""The tests in this directory cover every route, starting from the same sample records."""

from dataclasses import dataclass

import pytest
import time_machine

from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import delete_all_rows
from tests.support.factories import PatientFactory
from tests.support.sample_records import SampleClinic
from tests.support.snapshots import restore_snapshot, save_snapshot


@dataclass(frozen=True, repr=False)
class Sample:
    """Three records dicts with the same keys. The first two share a clinic."""

    owner: dict
    same_clinic: dict
    other_clinic: dict


@pytest.fixture(scope="session")
def stored_sample(app):
    with time_machine.travel(NOW, tick=False), app.app_context():
        clinic = SampleClinic()
        owner = clinic.create_patient_records("Quinlan", "09:00")
        owner["unlinkedPatientToken"] = create_client(PatientFactory(last_name="Verel")).token
        same_clinic = clinic.create_patient_records("Bellamy", "10:00")
        other_clinic = SampleClinic().create_patient_records("Lindgren", "11:00")
        save_snapshot()
        delete_all_rows()
    return Sample(owner, same_clinic, other_clinic)


@pytest.fixture
def sample(stored_sample):
    restore_snapshot()
    return stored_sample
