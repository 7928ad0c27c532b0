"""Scan events: creation, status flow, dispatch and queries."""
