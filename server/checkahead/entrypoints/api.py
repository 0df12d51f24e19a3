"""The WSGI app that gunicorn serves, as set in gunicorn.conf.py."""

import gevent

from checkahead.entrypoints.production import create_production_app
from checkahead.realtime.revocation import watch_sessions

app = create_production_app()
# gevent prints the text of every exception in its thread pool, even one that the caller handles.
gevent.get_hub().exception_stream = None
gevent.spawn(watch_sessions, app)
