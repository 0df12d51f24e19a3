import math
import signal
import subprocess
import sys
from io import BytesIO

import gevent
import psutil
import pytest

from checkahead.child_process import parent
from checkahead.child_process.parent import SERVER_DIRECTORY, ChildProcess
from checkahead.child_process.protocol import CHUNK_BYTES, JobError, RejectedInputError
from checkahead.logs import JsonFormatter
from system_tests.support.processes import wait_until

HANDLER_NAME = "tests.support.child_handlers:run_command"


@pytest.fixture
def child(monkeypatch):
    # On a busy machine, any job could count as long.
    monkeypatch.setattr(parent, "LONG_JOB_SECONDS", math.inf)
    child = ChildProcess(HANDLER_NAME)
    yield child
    child.stop()


def run_job(child, command):
    return child.run_job(BytesIO(command.encode())).decode()


def run_python(source):
    command = [sys.executable, "-c", source]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, text=True).stdout


def has_exited(pid):
    try:
        return psutil.Process(pid).status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


@pytest.mark.parametrize("length", [0, 5 * CHUNK_BYTES])
def test_input_and_result_arrive_whole(child, length):
    assert run_job(child, "echo " + "Z" * length) == "Z" * length


def test_child_is_reused(child):
    assert run_job(child, "pid") == run_job(child, "pid")


def test_concurrent_jobs_get_their_own_results(child):
    texts = [letter * 2 * CHUNK_BYTES for letter in "ABC"]

    greenlets = [gevent.spawn(run_job, child, f"echo {text}") for text in texts]

    assert [greenlet.get() for greenlet in greenlets] == texts


def test_rejection_keeps_its_text(child):
    with pytest.raises(RejectedInputError, match="Too large"):
        run_job(child, "reject Too large")


def test_exception_is_logged_by_type_and_stack_without_its_text(child, caplog):
    with pytest.raises(JobError):
        run_job(child, "raise Quinlan")

    [entry] = map(JsonFormatter().format, caplog.records)

    assert "builtins.ValueError" in entry
    assert "in run_command" in entry
    assert "Quinlan" not in entry


def test_printed_text_is_discarded(child, capfd):
    assert run_job(child, "print Quinlan") == "Quinlan"
    assert capfd.readouterr() == ("", "")


def test_crash_is_reported_with_its_exit_code(child):
    with pytest.raises(JobError) as failure:
        run_job(child, "signal SIGUSR1")

    assert failure.value.fields == {"exitCode": -signal.SIGUSR1}


def test_job_after_a_crash_succeeds(child):
    with pytest.raises(JobError):
        run_job(child, "signal SIGKILL")

    assert run_job(child, "echo next") == "next"


def test_child_that_was_killed_while_idle_is_replaced(child):
    run_job(child, "echo first")
    child.process.kill()
    child.process.wait()

    assert run_job(child, "echo next") == "next"


def test_sigterm_does_not_interrupt_a_job(child):
    assert run_job(child, "signal SIGTERM") == "SIGTERM"


def test_child_is_killed_at_the_job_timeout(child, monkeypatch):
    pid = int(run_job(child, "pid"))
    monkeypatch.setattr(parent, "JOB_TIMEOUT_SECONDS", 0)

    with pytest.raises(TimeoutError):
        run_job(child, "hang")

    assert has_exited(pid)


def test_child_exits_after_a_long_job(child, monkeypatch):
    monkeypatch.setattr(parent, "LONG_JOB_SECONDS", 0)

    assert has_exited(int(run_job(child, "pid")))


def test_child_exits_at_the_idle_timeout(child, monkeypatch):
    monkeypatch.setattr(parent, "IDLE_TIMEOUT_SECONDS", 0)
    pid = int(run_job(child, "pid"))

    child.idle_timer.join()

    assert has_exited(pid)


def test_busy_child_exits_when_its_parent_is_killed(tmp_path):
    pid_path = tmp_path / "pid"
    run_python(
        "from io import BytesIO\n"
        "from checkahead.child_process.parent import ChildProcess\n"
        f"ChildProcess('{HANDLER_NAME}').run_job(BytesIO(b'kill-parent-and-hang {pid_path}'))"
    )
    pid = int(pid_path.read_text())

    wait_until(lambda: has_exited(pid), "the child exits")


@pytest.mark.parametrize(
    ("module", "forbidden_modules"),
    [
        ("checkahead.blueprints", {"PIL", "reportlab", "uharfbuzz", "bidi"}),
        ("checkahead.child_process.child", {"flask", "gevent", "pydantic", "sqlalchemy"}),
        ("checkahead.exports.pdf.document", {"flask", "gevent", "pydantic", "sqlalchemy"}),
        ("checkahead.patients.image_conversion", {"flask", "gevent", "pydantic", "sqlalchemy"}),
    ],
)
def test_worker_and_child_load_none_of_each_others_libraries(module, forbidden_modules):
    output = run_python(f"import sys, {module}; print(sys.modules.keys() & {forbidden_modules})")

    assert output == "set()\n"
