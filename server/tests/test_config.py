import os
from unittest.mock import patch

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from checkahead.config import ProductionSettings, load_settings
from checkahead.push.factory import create_push_senders
from checkahead.push.keys import encode_private_key, generate_private_key

PRIVATE_KEY = generate_private_key()
PEM = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://database.example.test/checkahead",
    "REDIS_URL": "redis://redis.example.test",
    "SECRET_KEY": "s" * 32,
}
APNS_VARIABLES = {"APNS_PRIVATE_KEY": PEM, "APNS_KEY_ID": "KEY1", "APNS_TEAM_ID": "TEAM1"}
VAPID_VARIABLES = {
    "VAPID_PRIVATE_KEY": encode_private_key(PRIVATE_KEY),
    "VAPID_SUBJECT": "mailto:it@example.test",
}


def load_with_variables(variables):
    with patch.dict(os.environ, REQUIRED_VARIABLES | variables, clear=True):
        return load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("variables", "expected_problem"),
    [
        ({"DATABASE_URL": ""}, "DATABASE_URL: Field required"),
        ({"DATABASE_URL": "localhost/checkahead"}, "DATABASE_URL: String should match"),
        ({"REDIS_URL": ""}, "REDIS_URL: Field required"),
        ({"REDIS_URL": "localhost:6379"}, "REDIS_URL: String should match"),
        ({"SECRET_KEY": "short"}, "SECRET_KEY: Value should have at least 32"),
        (APNS_VARIABLES | {"APNS_TEAM_ID": ""}, "APNS_PRIVATE_KEY requires APNS_TEAM_ID"),
        (APNS_VARIABLES | {"APNS_PRIVATE_KEY": "AuthKey.p8"}, "APNS_PRIVATE_KEY: "),
        (VAPID_VARIABLES | {"VAPID_PRIVATE_KEY": "abcd"}, "VAPID_PRIVATE_KEY: Expected 32 bytes"),
        ({"WEB_PUSH_ENDPOINT_PREFIX": "https://push.example.test"}, "WEB_PUSH_ENDPOINT_PREFIX: "),
    ],
)
def test_start_up_names_invalid_variable_in_one_line(capsys, variables, expected_problem):
    with pytest.raises(SystemExit):
        load_with_variables(variables)

    [line] = capsys.readouterr().err.splitlines()
    assert line.startswith(f"Invalid environment. {expected_problem}")


@pytest.mark.parametrize(
    ("variables", "expected_platforms"),
    [({}, []), (APNS_VARIABLES, ["ios"]), (VAPID_VARIABLES, ["android"])],
)
def test_platform_has_sender_only_with_keys(variables, expected_platforms):
    assert list(create_push_senders(load_with_variables(variables))) == expected_platforms


def test_missing_push_keys_are_logged_once(caplog):
    create_push_senders(load_with_variables({}))

    assert [record.fields for record in caplog.records] == [{"platforms": ["ios", "android"]}]
