from flask import Response, jsonify

from sadyba.config import get_settings
from sadyba.core.access import Anonymous
from sadyba.core.errors import NotFoundError
from sadyba.core.http.router import Router
from sadyba.features.public_pages import notices, pages
from sadyba.features.public_pages.schemas import NoticeResponse

routes = Router("public_pages")
routes.blueprint.before_request(pages.apply_language_parameter)


@routes.get("/privacy-notice", access=Anonymous.PUBLIC)
def get_privacy_notice() -> NoticeResponse:
    """The text of the privacy page, in the language of `Accept-Language`."""
    return notices.build_privacy_notice()


@routes.get("/privacy", access=Anonymous.PUBLIC)
def get_privacy_page() -> Response:
    """An HTML page."""
    return pages.render_page("notice.html", notice=notices.build_privacy_notice())


@routes.get("/delete-account", access=Anonymous.PUBLIC)
def get_account_deletion_page() -> Response:
    """An HTML page."""
    return pages.render_page("notice.html", notice=notices.build_deletion_notice())


@routes.get("/join/<code>", access=Anonymous.PUBLIC)
def get_join_page(code: str) -> Response:
    """An HTML page that is the same for every `code`. Only the browser reads the code."""
    return pages.render_page("join.html")


@routes.get("/assets/<name>", access=Anonymous.PUBLIC)
def get_page_asset(name: str) -> Response:
    return pages.send_asset(name)


@routes.get("/.well-known/apple-app-site-association", access=Anonymous.PUBLIC)
def get_apple_association() -> Response:
    """Lets iOS open invite links in the app. Answers 404 without APPLE_TEAM_ID."""
    settings = get_settings()
    if not settings.apple_team_id:
        raise NotFoundError
    app_id = f"{settings.apple_team_id}.{settings.ios_bundle_id}"
    return jsonify(applinks={"details": [{"appIDs": [app_id], "components": [{"/": "/join/*"}]}]})


@routes.get("/.well-known/assetlinks.json", access=Anonymous.PUBLIC)
def get_android_association() -> Response:
    """Lets Android open invite links in the app. Answers 404 without ANDROID_CERT_FINGERPRINTS."""
    settings = get_settings()
    if not settings.android_cert_fingerprints:
        raise NotFoundError
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_cert_fingerprints.split(","),
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
