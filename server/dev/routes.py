"""Routes for the preview and the end-to-end tests."""

from datetime import datetime

from checkahead.accounts.actor import Access
from checkahead.jobs import PERIODIC_JOBS
from checkahead.web.routing import ApiBlueprint
from checkahead.web.schemas import ApiModel, Instant

blueprint = ApiBlueprint("dev")


class RunJobsRequest(ApiModel):
    now: Instant | None = None


@blueprint.operation("POST", "/dev/jobs/run", Access.PUBLIC)
def run_periodic_jobs(body: RunJobsRequest, now: datetime) -> None:
    """Run every periodic job once, at `now` from the body or else at the current time."""
    for job in PERIODIC_JOBS:
        job.run(body.now or now)
