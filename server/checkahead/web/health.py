from typing import Literal

from sqlalchemy import text

from checkahead.accounts.actor import Access
from checkahead.database import db
from checkahead.web.routing import ApiBlueprint
from checkahead.web.schemas import ResponseModel

blueprint = ApiBlueprint("health")


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.operation("GET", "/health", Access.PUBLIC)
def get_health() -> HealthResponse:
    """Report that the process is running, without touching the database."""
    return HealthResponse()


@blueprint.operation("GET", "/ready", Access.PUBLIC)
def get_readiness() -> HealthResponse:
    """Report that the database answers. The status is 503 when it does not."""
    db.session.execute(text("SELECT 1"))
    return HealthResponse()
