"""Links that show one video to someone without an account."""
