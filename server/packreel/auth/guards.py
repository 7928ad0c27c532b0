"""Route decorators that authenticate the caller. They go above `validate_route`."""

from collections.abc import Callable
from functools import wraps
from typing import cast

from flask import g, request

from packreel.accounts.enums import Role
from packreel.api.errors import ForbiddenError, UnauthorizedError
from packreel.api.validation import Route
from packreel.auth.principals import Principal, UserPrincipal, WorkstationPrincipal
from packreel.auth.tokens import authenticate_token


def create_guard(
    caller_name: str,
    is_allowed: Callable[[Principal], bool],
    *,
    allows_temporary_password: bool = False,
) -> Callable[[Route], Route]:
    def guard_route(route: Route) -> Route:
        @wraps(route)
        def call_route(**arguments: object) -> object:
            authorization = request.authorization
            if authorization is None or authorization.type != "bearer" or not authorization.token:
                raise UnauthorizedError
            g.principal = authenticate_token(
                authorization.token, allows_temporary_password=allows_temporary_password
            )
            if not is_allowed(g.principal):
                raise ForbiddenError(f"caller must be a {caller_name}")
            return route(**arguments)

        vars(call_route)["caller_name"] = caller_name
        return cast(Route, call_route)

    return guard_route


require_user = create_guard("user", lambda principal: isinstance(principal, UserPrincipal))
# For the few routes that a user needs in order to replace a temporary password.
require_session = create_guard(
    "user", lambda principal: isinstance(principal, UserPrincipal), allows_temporary_password=True
)
require_supervisor = create_guard(
    "supervisor",
    lambda principal: isinstance(principal, UserPrincipal) and principal.role is Role.SUPERVISOR,
)
require_workstation = create_guard(
    "workstation", lambda principal: isinstance(principal, WorkstationPrincipal)
)


def get_current_user() -> UserPrincipal:
    return cast(UserPrincipal, g.principal)


def get_current_workstation() -> WorkstationPrincipal:
    return cast(WorkstationPrincipal, g.principal)
