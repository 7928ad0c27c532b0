"""Check-in codes and the pairing of a phone with a workstation."""
