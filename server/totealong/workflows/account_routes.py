from totealong.core.blueprint import Blueprint
from totealong.core.rate_limits import limiter
from totealong.users.current_user import get_current_user, get_user_rate_limit_key
from totealong.workflows import account_deletion
from totealong.workflows.account_export import AccountExport, export_account

blueprint = Blueprint("accounts", __name__)


@blueprint.delete("/me")
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    """Delete the caller's account and revoke all of its sessions."""
    account_deletion.delete_account(get_current_user())


@blueprint.get("/me/export")
@limiter.limit("10 per hour", key_func=get_user_rate_limit_key)
@blueprint.output(AccountExport)
def get_account_export() -> AccountExport:
    """Return a copy of the caller's data."""
    return export_account(get_current_user())
