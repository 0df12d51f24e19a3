"""The WSGI app that gunicorn serves, as set in gunicorn.conf.py."""

import gevent

from checkahead.entrypoints.production import create_production_app
from checkahead.realtime.revocation import watch_sessions

# This debugging aid stores the spawning stack of each greenlet, and a websocket has four.
gevent.config.track_greenlet_tree = False

app = create_production_app()
gevent.spawn(watch_sessions, app)
