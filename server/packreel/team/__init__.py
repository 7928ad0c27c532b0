"""The users of an account, as their supervisors manage them."""
