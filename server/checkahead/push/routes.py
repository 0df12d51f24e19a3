from datetime import datetime

from checkahead.accounts.actor import Access, Actor
from checkahead.config import get_settings
from checkahead.push import commands, operations
from checkahead.push.keys import encode_public_key
from checkahead.push.schemas import PushConfigResponse, PushTokenRequest
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("push")
blueprint.cli.add_command(commands.generate_vapid_key)


@blueprint.operation("GET", "/device/push-config", Access.PATIENT, read_only=True)
def get_push_config() -> PushConfigResponse:
    """Return the key that Android subscribes with, or null when Web Push is not set up."""
    private_key = get_settings().vapid_private_key
    public_key = encode_public_key(private_key.public_key()) if private_key else None
    return PushConfigResponse(vapid_public_key=public_key)


@blueprint.operation("POST", "/device/push-token", Access.PATIENT)
def save_push_token(actor: Actor, body: PushTokenRequest, now: datetime) -> None:
    """Register this session's phone for push notifications."""
    operations.register_device(actor, body, now)


@blueprint.operation("DELETE", "/device/push-token", Access.PATIENT)
def delete_push_token(actor: Actor) -> None:
    """Stop push notifications to this session's phone."""
    operations.unregister_device(actor)
