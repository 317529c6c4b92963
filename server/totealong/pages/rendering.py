"""Language selection, translation and security headers of every web page."""

from functools import cache, partial
from typing import get_args

from flask import Response, render_template, request

from totealong.core.localization import Language, MessageCatalog
from totealong.core.settings import get_settings

LANGUAGES: tuple[str, ...] = get_args(Language)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # An invite page's URL is a credential.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}

_get_catalog = cache(MessageCatalog)


def get_page_language() -> str:
    """Return the first supported language in the `lang` parameter or `Accept-Language`."""
    language_tags = [request.args.get("lang", ""), *request.accept_languages.values()]
    languages = [tag.partition("-")[0] for tag in language_tags]
    return next((language for language in languages if language in LANGUAGES), "en")


def render_page(
    template_name: str, domain_name: str, status_code: int = 200, **context: object
) -> Response:
    """Render a template in which `_()` translates from the gettext domain `domain_name`."""
    language = get_page_language()
    html = render_template(
        template_name,
        language=language,
        operator_email=get_settings().operator_email,
        _=partial(_get_catalog(domain_name).translate_text, language),
        translate_layout=partial(_get_catalog("pages").translate_text, language),
        **context,
    )
    return Response(html, status_code, PAGE_HEADERS)
