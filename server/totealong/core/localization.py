"""Text that the server writes for users: mail, SMS, notifications and web pages."""

import gettext
from pathlib import Path
from typing import Literal, get_args

Language = Literal["en", "es"]

TRANSLATIONS_DIRECTORY = Path(__file__).parents[1] / "translations"


class MessageCatalog:
    """The messages in `translations/<language>/LC_MESSAGES/<domain>.po`."""

    def __init__(self, domain: str) -> None:
        self._translations_by_language = {
            language: gettext.translation(domain, TRANSLATIONS_DIRECTORY, [language], fallback=True)
            for language in get_args(Language)
        }

    def translate_text(self, language: str, text: str, /, **values: object) -> str:
        return self._translations_by_language[language].gettext(text) % values

    def translate_plural(
        self, language: str, singular: str, plural: str, count: int, /, **values: object
    ) -> str:
        """Translate a message in which `%(num)d` stands for `count`."""
        template = self._translations_by_language[language].ngettext(singular, plural, count)
        return template % {"num": count, **values}
