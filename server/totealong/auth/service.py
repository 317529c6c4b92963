"""Sign-in by emailed code."""

from totealong.auth.code_delivery import enqueue_code_mail
from totealong.auth.codes import consume_code, issue_code
from totealong.core.database import db
from totealong.core.localization import Language, MessageCatalog
from totealong.users.models import User
from totealong.users.service import find_user_by_email

catalog = MessageCatalog("auth")


def send_sign_in_code(email: str, language: Language) -> None:
    code = issue_code(f"sign-in:{email}", email)
    subject = catalog.translate_text(language, "%(code)s is your Totealong code", code=code.value)
    body = catalog.translate_text(
        language,
        "Enter %(code)s in the app to sign in. It works once, for ten minutes.\n\n"
        "If you didn't ask for it, you can ignore this email.",
        code=code.value,
    )
    enqueue_code_mail(code, email, subject, body)


def authenticate_code(email: str, code: str, language: Language) -> User:
    """Return the account of `email`, which is created on its first sign-in."""
    consume_code(f"sign-in:{email}", code)
    user = find_user_by_email(email)
    if user is None:
        user = User(email=email, language=language)
        db.session.add(user)
        db.session.flush()
    return user
