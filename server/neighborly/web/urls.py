from django.urls import path, re_path

from neighborly.web.views import email, legal, previews, well_known

urlpatterns = [
    # A link pasted into a sentence often gains a trailing slash or punctuation mark.
    re_path(r"^p/(?P<slug>[A-Za-z0-9]*)", previews.show_post_preview),
    path("c/<uuid:conversation_id>", previews.show_conversation_link),
    path("legal/<slug:page_name>", legal.show_legal_page, name="legal-page"),
    path("email/confirm", email.confirm_email),
    path("email/unsubscribe", email.unsubscribe_email),
    path(".well-known/apple-app-site-association", well_known.get_apple_app_site_association),
    path(".well-known/assetlinks.json", well_known.get_android_asset_links),
]
