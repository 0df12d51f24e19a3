from datetime import timedelta
from uuid import uuid4

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from checkahead.accounts.actor import Actor, Membership, Role
from checkahead.appointments.lifecycle import advance_status
from checkahead.appointments.models import BOOKED_STATUSES, Appointment
from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.appointments.transitions import TRANSITIONS, check_action, list_allowed_actions
from checkahead.appointments.transitions import AppointmentAction as Action
from checkahead.errors import ConflictError
from tests.support.clock import CLINIC_TIMEZONE, NOW

EXITS_FROM_BOOKED = {Status.REQUESTED, Status.CANCELLED, Status.ARRIVED, Status.NO_SHOW}
EXPECTED_SUCCESSORS = {
    Status.REQUESTED: {Status.CONFIRMED, Status.DECLINED, Status.CANCELLED},
    Status.CONFIRMED: {Status.PRECHECKIN_READY, *EXITS_FROM_BOOKED},
    Status.PRECHECKIN_READY: {Status.PRECHECKED_IN, *EXITS_FROM_BOOKED},
    Status.PRECHECKED_IN: EXITS_FROM_BOOKED,
    Status.ARRIVED: set(BOOKED_STATUSES),
    Status.NO_SHOW: set(BOOKED_STATUSES),
    Status.CANCELLED: set(),
    Status.DECLINED: set(),
}

role_actions = st.sampled_from([(role, action) for role in Role for action in TRANSITIONS[role]])
minute_offsets = st.sampled_from([-120, 0, 120]) | st.integers(-300, 300)
visit_times = minute_offsets.map(lambda minutes: NOW + timedelta(minutes=minutes))


def is_accepted(role, visit, action):
    actor = Actor(uuid4(), uuid4(), role, Membership(uuid4(), CLINIC_TIMEZONE))
    try:
        check_action(actor, visit, action, NOW)
    except ConflictError:
        return False
    return True


@seed(1)
@settings(deadline=None, max_examples=500)
@given(role_actions, st.sampled_from(Status), visit_times)
def test_action_is_offered_exactly_when_the_write_accepts_it(role_action, status, scheduled_at):
    role, action = role_action
    visit = Appointment(status=status, scheduled_at=scheduled_at, sort_at=scheduled_at)

    is_offered = action in list_allowed_actions(role, status, scheduled_at, NOW)

    assert is_offered == is_accepted(role, visit, action)


@seed(1)
@settings(deadline=None)
@given(st.lists(st.tuples(role_actions, visit_times), min_size=20))
def test_any_action_sequence_follows_the_status_graph(steps):
    visit = Appointment(status=Status.REQUESTED, version=1)

    for (role, action), scheduled_at in steps:
        source = visit.status
        if action in list_allowed_actions(role, source, scheduled_at, NOW):
            advance_status(visit, role, action, NOW)

        assert visit.status in {source, *EXPECTED_SUCCESSORS[source]}


@seed(1)
@settings(deadline=None)
@given(st.sampled_from(BOOKED_STATUSES), visit_times)
def test_open_visit_offers_either_cancel_or_call_clinic(status, scheduled_at):
    actions = list_allowed_actions(Role.PATIENT, status, scheduled_at, NOW)

    expected_count = 1 if scheduled_at + timedelta(hours=2) > NOW else 0
    assert len({Action.CANCEL, Action.CALL_CLINIC}.intersection(actions)) == expected_count
