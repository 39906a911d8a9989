APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_claims_post_links(client, settings):
    settings.IOS_APP_ID = "TEAM123456.org.example.help"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.org.example.help"], "components": [{"/": "/p/*"}]}
    ]


def test_android_file_names_the_package_and_certificates(client, settings):
    settings.ANDROID_PACKAGE = "org.example.help"
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:BB", "CC:DD"]

    assert client.get(ANDROID_PATH).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "org.example.help",
                "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
            },
        }
    ]


def test_files_name_no_app_until_one_is_configured(client, settings):
    settings.IOS_APP_ID = ""
    settings.ANDROID_PACKAGE = ""

    assert client.get(APPLE_PATH).json() == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json() == []
