"""The WebAuthn relying party: its id, its origins and the apps that may act for it."""

from typing import Any

from webauthn.helpers import bytes_to_base64url

from roundbook.config import get_settings


def get_relying_party_id() -> str:
    return str(get_settings().public_url.host)


def list_allowed_origins() -> list[str]:
    """iOS reports the web origin; Android reports the hash of the app's signing certificate."""
    settings = get_settings()
    web_origin = str(settings.public_url).removesuffix(settings.public_url.path or "")
    certificate_hashes = [
        bytes_to_base64url(bytes.fromhex(fingerprint.replace(":", "")))
        for fingerprint in settings.android_fingerprints
    ]
    return [web_origin, *(f"android:apk-key-hash:{digest}" for digest in certificate_hashes)]


def build_apple_association() -> dict[str, Any]:
    app_id = get_settings().ios_app_id
    return {"webcredentials": {"apps": [app_id] if app_id else []}}


def build_android_association() -> list[dict[str, Any]]:
    settings = get_settings()
    if not settings.android_package_name:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_fingerprints,
            },
        }
    ]
