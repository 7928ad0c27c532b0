from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_supervisor
from packreel.reports.schemas import StorageUsage, Summary, SummaryQuery
from packreel.reports.storage_usage import get_storage_usage
from packreel.reports.summary import build_summary

blueprint = Blueprint("reports", __name__)


@blueprint.get("/summary")
@require_supervisor
@validate_route(Summary)
def get_summary(query: SummaryQuery) -> Summary:
    """Get the account's figures for today or 7 days, over time and by workstation and packer."""
    return build_summary(get_current_user().account_id, query)


@blueprint.get("/storage")
@require_supervisor
@validate_route(StorageUsage)
def get_storage() -> StorageUsage:
    """Get the size of the account's videos, and how long the free space will last."""
    return get_storage_usage(get_current_user().account_id)
