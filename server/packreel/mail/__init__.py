"""Email: invitations, password resets and the daily notice."""
