import string
from datetime import timedelta
from pathlib import Path

from flask import Response, abort, jsonify, send_from_directory

from totealong.circles.access import find_invite
from totealong.core.anonymous_access import allow_anonymous
from totealong.core.blueprint import Blueprint
from totealong.core.settings import get_settings
from totealong.pages.rendering import get_page_language, render_page

ASSET_DIRECTORY = Path(__file__).parent / "assets"
ASSET_MAX_AGE_SECONDS = int(timedelta(days=1).total_seconds())

blueprint = Blueprint("pages", __name__, enable_openapi=False)


@blueprint.get("/invite/<path:token>")
@allow_anonymous
def show_invite(token: str) -> Response:
    # A link that was copied from a sentence can end in its punctuation.
    invite = find_invite(token.rstrip(string.punctuation).lower())
    # An exhausted contacts invite keeps its page: it still admits a verified recipient.
    if invite is None or invite.status == "expired":
        return render_page("invite-expired.html", "pages", 410 if invite else 404)
    settings = get_settings()
    return render_page(
        "invite.html",
        "pages",
        circle_name=invite.circle.name,
        inviter_name=invite.inviter.display_name,
        app_url=f"totealong://invite/{invite.token}",
        public_url=settings.public_url,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )


@blueprint.get("/privacy")
@allow_anonymous
def show_privacy_policy() -> Response:
    return render_page(f"privacy.{get_page_language()}.html", "pages")


@blueprint.get("/terms")
@allow_anonymous
def show_terms() -> Response:
    return render_page(f"terms.{get_page_language()}.html", "pages")


@blueprint.get("/assets/<path:file_name>")
@allow_anonymous
def send_asset(file_name: str) -> Response:
    return send_from_directory(ASSET_DIRECTORY, file_name, max_age=ASSET_MAX_AGE_SECONDS)


@blueprint.get("/.well-known/apple-app-site-association")
@allow_anonymous
def get_apple_association() -> Response:
    settings = get_settings()
    if settings.apple_team_id is None:
        abort(404)
    app_details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_bundle_id}"],
        "components": [{"/": "/invite/*"}],
    }
    return jsonify({"applinks": {"details": [app_details]}})


@blueprint.get("/.well-known/assetlinks.json")
@allow_anonymous
def get_android_association() -> Response:
    settings = get_settings()
    if settings.android_certificate_fingerprint is None:
        abort(404)
    target = {
        "namespace": "android_app",
        "package_name": settings.app_bundle_id,
        "sha256_cert_fingerprints": [settings.android_certificate_fingerprint],
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
