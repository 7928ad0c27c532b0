"""Requests that Schemathesis generates from openapi.json, valid and invalid, sent in process."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from packreel.auth.throttling import limiter

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# Enough to run in seconds. `pytest --hypothesis-profile=thorough` runs more.
EXAMPLE_COUNT = settings.default.max_examples // 5


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_no_server_error_and_matches_the_schema(app, scenario, operation, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    is_for_workstation = operation.definition.raw.get("x-caller") == "workstation"
    caller = scenario.recorder if is_for_workstation else scenario.supervisor
    # A generated id would only ever give 404.
    existing_ids = {
        parameter.name: scenario.get_path_value(parameter.name)
        for parameter in operation.path_parameters
    }
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(cases)
    def check_case(case):
        case.path_parameters = existing_ids
        headers = {"Authorization": f"Bearer {caller.token}"}
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    check_case()
