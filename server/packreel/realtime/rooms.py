"""Room names. The server assigns every room; a client never names one."""

from uuid import UUID


def get_account_room(account_id: UUID) -> str:
    """Every socket of the account."""
    return f"account:{account_id}"


def get_orders_room(account_id: UUID) -> str:
    """The account's users who have Orders open."""
    return f"orders:{account_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_device_room(user_id: UUID, device_id: str) -> str:
    return f"device:{user_id}:{device_id}"


def get_phones_room(workstation_id: UUID) -> str:
    """The phones paired with the workstation."""
    return f"phones:{workstation_id}"


def get_recorder_room(workstation_id: UUID) -> str:
    return f"recorder:{workstation_id}"
