"""Writes the OpenAPI file: `python -m packreel.openapi <output_path>`."""

import json
import sys
from pathlib import Path
from typing import Any

from flask import Flask
from pydantic import BaseModel, SecretStr
from pydantic.json_schema import models_json_schema

from packreel.accounts.schemas import Account, User
from packreel.api.schemas import EmptyPayload
from packreel.api.validation import spec_tree
from packreel.app import create_app
from packreel.live.schemas import LiveDescription, LiveOffer, LiveSession
from packreel.pairings.schemas import PairingUpdate
from packreel.realtime.handlers import payload_schemas, result_schemas
from packreel.realtime.schemas import SocketHandshake
from packreel.scans.messages import RecorderCommand
from packreel.scans.schemas import ScanEvent, StatusUpdate
from packreel.settings import Settings
from packreel.workstations.schemas import Workstation

REFERENCE_TEMPLATE = "#/components/schemas/{model}"
ERROR_RESPONSE = {
    "description": "An error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}
SERVER_EVENT_SCHEMAS: dict[str, type[BaseModel]] = {
    "account": Account,
    "check-in:used": EmptyPayload,
    "command": RecorderCommand,
    "live:answer": LiveDescription,
    "live:start": LiveOffer,
    "live:state": LiveSession,
    "pairing": PairingUpdate,
    "scan": ScanEvent,
    "status": StatusUpdate,
    "user": User,
    "workstation": Workstation,
}


def build_document(app: Flask) -> dict[str, Any]:
    with app.app_context():
        document: dict[str, Any] = json.loads(json.dumps(spec_tree.spec))
    describe_operations(app, document)
    describe_socket(document)
    document["components"]["securitySchemes"] = {"bearer": {"type": "http", "scheme": "bearer"}}
    return document


def describe_operations(app: Flask, document: dict[str, Any]) -> None:
    """Add what SpecTree doesn't know: callers, errors and file responses."""
    for rule in app.url_map.iter_rules():
        path, _ = spec_tree.backend.parse_path(rule, None)
        if rule.endpoint.startswith("desktop."):
            del document["paths"][path]
            continue
        route = app.view_functions[rule.endpoint]
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            operation = document["paths"][path][method.lower()]
            operation["operationId"] = route.__name__
            operation["responses"]["default"] = ERROR_RESPONSE
            if caller_name := getattr(route, "caller_name", None):
                operation["security"] = [{"bearer": []}]
                operation["x-caller"] = caller_name
            if mimetype := getattr(route, "response_mimetype", None):
                response = {"description": "The file", "content": {mimetype: {}}}
                operation["responses"].update({"200": response, "206": response})


def describe_socket(document: dict[str, Any]) -> None:
    inputs: list[type[BaseModel]] = [SocketHandshake, *payload_schemas.values()]
    outputs = [*result_schemas.values(), *SERVER_EVENT_SCHEMAS.values()]
    _, input_schemas = models_json_schema(
        [(model, "validation") for model in inputs], ref_template=REFERENCE_TEMPLATE
    )
    _, output_schemas = models_json_schema(
        [(model, "serialization") for model in outputs], ref_template=REFERENCE_TEMPLATE
    )
    document["components"]["schemas"].update(input_schemas["$defs"] | output_schemas["$defs"])
    document["x-socket"] = {
        "clientEvents": create_references(payload_schemas),
        "results": create_references(result_schemas),
        "serverEvents": create_references(SERVER_EVENT_SCHEMAS),
    }


def create_references(schemas: dict[str, type[BaseModel]]) -> dict[str, dict[str, str]]:
    return {
        event_name: {"$ref": REFERENCE_TEMPLATE.format(model=schema.__name__)}
        for event_name, schema in schemas.items()
    }


def write_document(output_path: Path) -> None:
    # Generating the document opens no connection, so placeholder values do.
    settings = Settings(
        secret_key=SecretStr("x" * 32),
        public_url="http://localhost",
        database_url="postgresql://",
        redis_url="redis://",
        video_directory=Path(),
    )
    document = build_document(create_app(settings))
    output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    write_document(Path(sys.argv[1]))
