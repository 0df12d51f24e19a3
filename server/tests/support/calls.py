"""An API call as data. A string such as "$patientId" stands for that entry of a records dict."""

import json
from dataclasses import dataclass, field, replace
from io import BytesIO
from string import Template
from urllib.parse import urlencode

from flask import current_app

from tests.support.route_table import ANONYMOUS


@dataclass(frozen=True)
class Call:
    method: str
    path: str
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    file: bytes | None = None

    def build_template(self):
        return Template(json.dumps({"path": self.path, "query": self.query, "body": self.body}))

    def list_placeholders(self):
        return self.build_template().get_identifiers()

    def fill_placeholders(self, records):
        return replace(self, **json.loads(self.build_template().substitute(records)))

    def send_request(self, headers):
        return current_app.test_client().open(
            self.path,
            method=self.method,
            headers=headers,
            query_string=urlencode(self.query, errors="surrogatepass"),
            data={"file": (BytesIO(self.file), "card.jpg")} if self.file else json.dumps(self.body),
        )


def build_headers(role, records):
    return {} if role == ANONYMOUS else {"Authorization": f"Bearer {records[f'{role}Token']}"}
