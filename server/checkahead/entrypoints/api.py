"""The WSGI app that gunicorn serves, as set in gunicorn.conf.py."""

import gevent

from checkahead.entrypoints.production import create_production_app
from checkahead.realtime.revocation import watch_sessions

app = create_production_app()
gevent.spawn(watch_sessions, app)
