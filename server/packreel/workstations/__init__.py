"""Workstations, their tokens and their presence."""
