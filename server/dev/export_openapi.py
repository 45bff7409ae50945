"""Writes `openapi.json`. No database connection is opened."""

import json
from pathlib import Path

from dev.settings import create_dev_settings
from tillfinch.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_app(create_dev_settings()).api_doc
    text = json.dumps(document, indent=2, sort_keys=True, ensure_ascii=False)
    OPENAPI_PATH.write_text(text + "\n", encoding="utf-8")
