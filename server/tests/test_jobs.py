from datetime import timedelta
from unittest.mock import Mock

import pytest

from checkahead.accounts.models import UserSession
from checkahead.jobs import PURGE_JOB, PeriodicJob
from checkahead.push.models import PushDelivery
from checkahead.web.models import IdempotencyRecord
from tests.support.clock import NOW
from tests.support.database import count_rows
from tests.support.messaging import post_message, register_ios_device


def test_batched_operation_repeats_until_it_returns_zero():
    operation = Mock(side_effect=[250, 3, 0])

    PeriodicJob("batched", [operation], timedelta(minutes=1)).run(NOW)

    assert operation.call_count == 3


@pytest.mark.parametrize("model", [UserSession, IdempotencyRecord, PushDelivery])
@pytest.mark.parametrize(("age_days", "has_rows"), [(6, True), (31, False)])
def test_purge_deletes_only_old_rows(
    staff_client, patient_client, patient, model, age_days, has_rows
):
    register_ios_device(patient_client)
    post_message(staff_client, patient.id, headers={"Idempotency-Key": "compose-1"})

    PURGE_JOB.run(NOW + timedelta(days=age_days))

    assert (count_rows(model) > 0) is has_rows
