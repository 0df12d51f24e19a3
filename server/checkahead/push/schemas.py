from typing import Annotated

from pydantic import AfterValidator, Field

from checkahead.push.keys import decode_public_key
from checkahead.push.models import DevicePlatform
from checkahead.web.schemas import ApiModel, ResponseModel, Text

DeviceDetail = Annotated[Text, Field(max_length=200)]


def check_public_key(encoded_key: str) -> str:
    try:
        decode_public_key(encoded_key)
    except ValueError:
        raise ValueError("This is not a P-256 public key.") from None
    return encoded_key


class WebPushKeys(ApiModel):
    """A 65-byte public key and a 16-byte secret, both in base64url."""

    p256dh: Annotated[
        str, Field(pattern=r"^[A-Za-z0-9_-]{87}=?$"), AfterValidator(check_public_key)
    ]
    auth: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{22}(==)?$")]


class PushTokenRequest(ApiModel):
    """`token` is an APNs device token on iOS, and a Web Push endpoint with `keys` on Android."""

    platform: DevicePlatform
    token: Annotated[str, Field(min_length=1, max_length=2000)]
    keys: WebPushKeys | None = None
    model: DeviceDetail | None = None
    os_version: DeviceDetail | None = None
    app_version: DeviceDetail | None = None


class PushConfigResponse(ResponseModel):
    vapid_public_key: str | None
