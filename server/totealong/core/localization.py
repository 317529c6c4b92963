"""Text that the server writes for users: mail, SMS, notifications and web pages."""

from typing import Literal

from flask_babel import Domain, force_locale

Language = Literal["en", "es"]


class MessageCatalog:
    """The messages in `translations/<language>/LC_MESSAGES/<domain_name>.po`."""

    def __init__(self, domain_name: str) -> None:
        self._domain = Domain(domain=domain_name)

    def translate_text(self, language: str, text: str, /, **values: object) -> str:
        with force_locale(language):
            return str(self._domain.gettext(text, **values))

    def translate_plural(
        self, language: str, singular: str, plural: str, count: int, /, **values: object
    ) -> str:
        """Translate a message in which `%(num)d` stands for `count`."""
        with force_locale(language):
            return str(self._domain.ngettext(singular, plural, count, **values))
