"""Account deletion. Other people's receipts keep referring to the erased user row."""

from sqlalchemy import delete

from totealong.auth.code_delivery import enqueue_code_mail
from totealong.auth.codes import consume_code, issue_code
from totealong.auth.revocation import revoke_user_sessions
from totealong.chat.service import erase_user_messages
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import emit_sync_required
from totealong.core.idempotency import IdempotencyKey
from totealong.core.localization import MessageCatalog
from totealong.favourites.service import erase_user_favourites
from totealong.media.service import erase_user_media
from totealong.notifications.service import erase_user_notifications
from totealong.runs.cleanup import erase_user_runs
from totealong.shopping_list.households import erase_user_list
from totealong.stores.service import erase_user_stores
from totealong.users.models import User
from totealong.users.service import find_user_by_email, lock_user
from totealong.workflows.membership import erase_user_memberships

catalog = MessageCatalog("account_deletion")


def delete_account(user: User) -> None:
    lock_user(user)
    revoke_user_sessions(user)
    erase_user_runs(user)
    erase_user_memberships(user)
    erase_user_list(user.id)
    erase_user_favourites(user.id)
    erase_user_stores(user.id)
    erase_user_media(user.id)
    emit_sync_required(erase_user_messages(user.id))
    erase_user_notifications(user.id)
    db.session.execute(delete(IdempotencyKey).filter_by(user_id=user.id))
    _erase_profile(user)


def _erase_profile(user: User) -> None:
    user.email = None
    user.display_name = ""
    user.address = None
    user.venmo_handle = None
    user.zelle_handle = None
    user.phone_hash = None
    user.phone_last_digits = None
    user.buddy_uri = None
    user.field_timestamps = {}
    user.deleted_at = get_current_time()


def send_deletion_code(email: str, language: str) -> None:
    """Email a code whether or not the account exists, so that the request reveals nothing."""
    code = issue_code(f"deletion:{email}", email)
    subject = catalog.translate_text(
        language, "%(code)s is your code to delete your Totealong account", code=code.value
    )
    body = catalog.translate_text(
        language,
        "Enter %(code)s on the account deletion page. It works once, for ten minutes.\n\n"
        "If you didn't ask for it, ignore this email and nothing will change.",
        code=code.value,
    )
    enqueue_code_mail(code, email, subject, body)


def delete_account_with_code(email: str, code: str) -> bool:
    """Return whether `email` had an account."""
    consume_code(f"deletion:{email}", code)
    user = find_user_by_email(email)
    if user:
        delete_account(user)
    return user is not None
