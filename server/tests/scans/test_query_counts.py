"""A route's number of SQL statements is fixed, whatever the number of rows that it returns."""

import pytest
from sqlalchemy import event

from packreel.database import db


@pytest.fixture
def count_statements(app):
    with app.app_context():
        engine = db.engine

    def run_and_count(action):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        action()
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return run_and_count


@pytest.fixture
def scan(phone, recorder, warehouse):
    """The latest of several duplicates, in an account with several paired workstations."""
    for name in ["Somchai P.", "Thiri Aung"]:
        warehouse.add_packer(name).pair(warehouse.add_workstation(name)).create_scan()
    return phone.create_scan()


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/pairings", 3),
        ("/scans", 5),
        ("/scans?range=today&dup=true&q=577301", 5),
        ("/scans/{id}", 7),
        ("/scans/{id}/share-links", 3),
        ("/session", 3),
        ("/storage", 2),
        ("/summary?range=7d", 6),
        ("/users", 2),
        ("/workstations", 2),
        ("/workstations/{workstationId}/activity", 7),
    ],
)
def test_read_route(count_statements, supervisor, scan, path, expected_count):
    assert count_statements(lambda: supervisor.http.get(path.format(**scan))) == expected_count


def test_creating_a_scan(count_statements, phone, scan):
    assert count_statements(phone.create_scan) == 4


def test_stopping_a_scan(count_statements, phone, scan):
    assert count_statements(lambda: phone.stop_scan(scan)) == 3


def test_reporting_a_status(count_statements, recorder, scan):
    assert count_statements(lambda: recorder.report_status(scan, "recording")) == 1
