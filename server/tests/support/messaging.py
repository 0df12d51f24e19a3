"""Helpers for tests of messages, push registrations and sockets."""

import json
import secrets
from dataclasses import dataclass, field

import http_ece
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from flask import current_app
from jwt.utils import base64url_encode

from checkahead.messages.models import MessageKind
from checkahead.messages.operations import MessageDraft
from checkahead.push.keys import encode_public_key, generate_private_key
from checkahead.realtime.sockets import socketio

APNS_TOKEN = "a1" * 32
WEB_PUSH_ENDPOINT = "https://push.example.test/send/subscription-1"


@dataclass(frozen=True)
class WebPushSubscription:
    """The phone's side of Web Push."""

    endpoint: str = WEB_PUSH_ENDPOINT
    private_key: EllipticCurvePrivateKey = field(default_factory=generate_private_key)
    auth_secret: bytes = field(default_factory=lambda: secrets.token_bytes(16))

    @property
    def registration(self):
        keys = {
            "p256dh": encode_public_key(self.private_key.public_key()),
            "auth": base64url_encode(self.auth_secret).decode(),
        }
        return {"platform": "android", "token": self.endpoint, "keys": keys}

    def decrypt_payload(self, ciphertext):
        return json.loads(
            http_ece.decrypt(ciphertext, private_key=self.private_key, auth_secret=self.auth_secret)
        )


def register_ios_device(client, token=APNS_TOKEN):
    return client.post("/device/push-token", json={"platform": "ios", "token": token})


def post_message(staff_client, recipient_id, headers=None, **fields):
    body = {"recipientId": str(recipient_id), "title": "Lab results", "body": "All normal."}
    return staff_client.post("/staff/messages", json=body | fields, headers=headers)


def build_draft(patient, kind=MessageKind.GENERAL, appointment_id=None, title="Lab results"):
    return MessageDraft(patient.org_id, patient.id, appointment_id, kind, title, "All normal.")


def connect_socket(client):
    """Return a Socket.IO test client on the session of the HTTP test `client`."""
    return socketio.test_client(current_app, auth={"token": client.token})


def pop_events(socket):
    """Return the name and record ID of each event since the last call."""
    return [(event["name"], event["args"][0]["id"]) for event in socket.get_received()]
