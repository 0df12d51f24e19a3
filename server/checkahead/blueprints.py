"""The blueprint of every feature package."""

from checkahead.accounts.routes import blueprint as accounts_blueprint
from checkahead.appointments.routes import blueprint as appointments_blueprint
from checkahead.audit.routes import blueprint as audit_blueprint
from checkahead.checkin.routes import blueprint as checkin_blueprint
from checkahead.exports.routes import blueprint as exports_blueprint
from checkahead.forms.routes import blueprint as forms_blueprint
from checkahead.messages.routes import blueprint as messages_blueprint
from checkahead.organisations.routes import blueprint as organisations_blueprint
from checkahead.patients.routes import blueprint as patients_blueprint
from checkahead.push.routes import blueprint as push_blueprint
from checkahead.scheduling.routes import blueprint as scheduling_blueprint
from checkahead.web.health import blueprint as health_blueprint

BLUEPRINTS = [
    health_blueprint,
    accounts_blueprint,
    organisations_blueprint,
    patients_blueprint,
    scheduling_blueprint,
    appointments_blueprint,
    forms_blueprint,
    checkin_blueprint,
    messages_blueprint,
    push_blueprint,
    exports_blueprint,
    audit_blueprint,
]
