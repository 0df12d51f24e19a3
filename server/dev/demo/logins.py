"""The demo logins, which the preview and the end-to-end tests read from the same file."""

import json
from pathlib import Path
from typing import Any

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
LOGINS: dict[str, Any] = json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
