"""A Web Push service on loopback."""

import secrets
from collections import defaultdict
from contextlib import contextmanager
from http import HTTPStatus
from threading import Event, Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server

from system_tests.support.processes import HOST
from tests.support.messaging import WebPushSubscription


class LoopbackPushService:
    def __init__(self):
        self.bodies_by_endpoint = defaultdict(list)
        self.responses_allowed = Event()
        self.responses_allowed.set()
        self.server = make_server(HOST, 0, Request.application(self.accept_push), threaded=True)
        self.url = f"http://{HOST}:{self.server.port}/"

    def __enter__(self):
        Thread(target=self.server.serve_forever).start()
        return self

    def __exit__(self, *_exception):
        self.server.shutdown()

    def accept_push(self, request):
        self.bodies_by_endpoint[request.url].append(request.get_data())
        self.responses_allowed.wait()
        return Response(status=HTTPStatus.CREATED)

    @contextmanager
    def block_responses(self):
        self.responses_allowed.clear()
        try:
            yield
        finally:
            self.responses_allowed.set()

    def create_subscription(self):
        return WebPushSubscription(self.url + secrets.token_hex())

    def list_message_ids(self, subscription):
        """Return the decrypted message ID of every request for `subscription`."""
        bodies = self.bodies_by_endpoint[subscription.endpoint]
        return [subscription.decrypt_payload(body)["messageId"] for body in bodies]
