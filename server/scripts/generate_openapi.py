"""Write openapi.json from the routes. With --check, fail when the file is stale."""

import json
import sys
from pathlib import Path

from checkahead.app import create_app
from checkahead.config import Settings
from checkahead.web.openapi import build_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    # Building the document opens no connection and signs no token.
    settings = Settings(database_url="postgresql://", secret_key="0" * 32, redis_url=None)
    app = create_app(settings, push_senders={})
    content = json.dumps(build_openapi_document(app), indent=2) + "\n"
    if "--check" not in sys.argv:
        OUTPUT_PATH.write_text(content)
    elif OUTPUT_PATH.read_text() != content:
        raise SystemExit("server/openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    main()
