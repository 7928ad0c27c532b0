"""Development data. Run from the repository root with `server/` on PYTHONPATH."""
