"""P-256 keys in the encodings that APNs and Web Push use."""

from typing import Annotated

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    PublicFormat,
    load_pem_private_key,
)
from jwt.utils import base64url_decode, base64url_encode
from pydantic import BeforeValidator

CURVE = ec.SECP256R1()
PRIVATE_KEY_BYTES = 32


def generate_private_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(CURVE)


def encode_private_key(private_key: ec.EllipticCurvePrivateKey) -> str:
    scalar = private_key.private_numbers().private_value
    return base64url_encode(scalar.to_bytes(PRIVATE_KEY_BYTES)).decode()


def decode_private_key(encoded_key: str) -> ec.EllipticCurvePrivateKey:
    scalar = base64url_decode(encoded_key.strip())
    if len(scalar) != PRIVATE_KEY_BYTES:
        raise ValueError(f"Expected {PRIVATE_KEY_BYTES} bytes in base64url, got {len(scalar)}")
    return ec.derive_private_key(int.from_bytes(scalar), CURVE)


def encode_public_key(public_key: ec.EllipticCurvePublicKey) -> str:
    point = public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
    return base64url_encode(point).decode()


def decode_public_key(encoded_key: str) -> ec.EllipticCurvePublicKey:
    return ec.EllipticCurvePublicKey.from_encoded_point(CURVE, base64url_decode(encoded_key))


def parse_pem_private_key(pem: str) -> ec.EllipticCurvePrivateKey:
    private_key = load_pem_private_key(pem.encode(), password=None)
    if not isinstance(private_key, ec.EllipticCurvePrivateKey):
        raise ValueError("Expected an elliptic-curve private key")
    return private_key


Base64UrlPrivateKey = Annotated[ec.EllipticCurvePrivateKey, BeforeValidator(decode_private_key)]
PemPrivateKey = Annotated[ec.EllipticCurvePrivateKey, BeforeValidator(parse_pem_private_key)]
