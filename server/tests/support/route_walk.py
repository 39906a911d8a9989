"""Calls every route as a viewer and as a visitor, while the viewer deals with one other user."""

from urllib.parse import urlsplit

from rest_framework.test import APIClient

from neighborly.chat.models import Conversation
from neighborly.notifications.mail_tokens import build_confirmation_url, build_unsubscribe_url
from neighborly.notifications.selectors import find_email_address
from tests.factories.chat import send_text
from tests.support.api import create_api_client
from tests.support.images import upload_photo
from tests.support.sign_in import get_latest_sms_text

VIEWER_POINT = {"lat": 32.08, "lng": 34.78}
POST_FIELDS = {"category": "moving", "title": "Help carrying a sofa"}


class RouteWalk:
    """`responses` collects what the viewer and the visitor receive, never what `subject` does."""

    def __init__(self, *, viewer, subject, run_on_commit):
        self.responses = []
        self._viewer = viewer
        self._subject = subject
        self._viewer_client = create_api_client(viewer)
        self._subject_client = create_api_client(subject)
        self._visitor_client = APIClient()
        self._run_on_commit = run_on_commit

    def call_all_routes(self, *, chosen_point):
        self._configure_viewer()
        self._help_subject(chosen_point)
        self._receive_offer_from_subject()
        self._review_subject()
        self._read_general_pages()
        self._delete_viewer()

    def _configure_viewer(self):
        self.responses.append(upload_photo(self._viewer_client))
        self._send("patch", "/me", {"pushToken": "ios:viewer"})
        self._send(
            "put", "/me/alerts", {"isEnabled": True, "categories": ["moving"], "radiusKm": 3}
        )
        self._send("put", "/me/email", {"email": "viewer@example.org"})
        self._read("/me", "/me/alerts", "/me/email")
        self._follow_mail_link(build_confirmation_url)

    def _help_subject(self, chosen_point):
        post = self._send_as_subject("post", "/posts", {**POST_FIELDS, "point": chosen_point})
        post_path = f"/posts/{post['id']}"
        self._read("/posts", "/posts?searchQuery=sofa", "/posts/pins", post_path)
        self._read(f"/p/{post['publicSlug']}", f"/public/posts/{post['publicSlug']}")

        conversation = self._send("post", f"{post_path}/offers").json()
        self._send_as_subject("put", f"{post_path}/helper", {"helperId": self._viewer.id})
        self._read_conversation(conversation["id"])

        self._send("post", f"{post_path}/complete")
        self._send("post", f"{post_path}/ratings", {"stars": 5})
        self._send_as_subject("post", f"{post_path}/ratings", {"stars": 5})

    def _receive_offer_from_subject(self):
        post = self._send("post", "/posts", {**POST_FIELDS, "point": VIEWER_POINT}).json()
        post_path = f"/posts/{post['id']}"
        conversation = self._send_as_subject("post", f"{post_path}/offers")
        self._read_conversation(conversation["id"])

        self._send("put", f"{post_path}/helper", {"helperId": self._subject.id})
        self._send("patch", post_path, {"body": "Second floor"})
        self._read("/me/posts")
        self._send("delete", f"{post_path}/helper")
        self._send("post", f"{post_path}/close")
        self._send("delete", post_path)

    def _read_conversation(self, conversation_id):
        with self._run_on_commit():
            send_text(Conversation.objects.get(id=conversation_id), self._subject)
        path = f"/conversations/{conversation_id}"
        self._read("/conversations", "/conversations/unread-count", path, f"{path}/messages")
        self._read(f"/c/{conversation_id}")

    def _review_subject(self):
        subject_id = self._subject.id
        photo_url = upload_photo(self._subject_client).json()["photoUrl"]
        self._read(f"/users/{subject_id}", urlsplit(photo_url).path)
        self._read(f"/users/{subject_id}/ratings", f"/users/{self._viewer.id}/ratings")

        report = {"targetType": "user", "targetId": subject_id, "reason": "spam"}
        self._send("post", "/reports", report)
        self._send("put", f"/me/blocks/{subject_id}")
        self._read("/me/blocks")
        self._send("delete", f"/me/blocks/{subject_id}")

    def _read_general_pages(self):
        self._read("/health", "/capabilities", "/neighborhoods/nearest?lat=32.08&lng=34.78")
        self._read("/.well-known/apple-app-site-association", "/.well-known/assetlinks.json")
        self._read("/legal/privacy")

    def _delete_viewer(self):
        self._follow_mail_link(build_unsubscribe_url)
        self._send("delete", "/me/email")
        self._send("delete", "/me/photo")
        self._send("post", "/auth/logout")
        self._send("post", "/auth/request-code", {"phoneE164": self._viewer.phone_e164})
        code = get_latest_sms_text().split()[0]
        self._send("post", "/auth/verify", {"phone": self._viewer.phone_e164, "code": code})
        self._viewer_client = create_api_client(self._viewer)
        self._send("delete", "/me")

    def _follow_mail_link(self, build_url):
        url = build_url(find_email_address(self._viewer.id))
        self._read(url)
        self._send("post", url)

    def _read(self, *paths):
        for path in paths:
            self._send("get", path)

    def _send(self, method, path, body=None):
        response = self._request_successfully(self._viewer_client, method, path, body)
        visitor_response = getattr(self._visitor_client, method)(path, body)
        self.responses += [response, visitor_response]
        return response

    def _send_as_subject(self, method, path, body=None):
        return self._request_successfully(self._subject_client, method, path, body).json()

    def _request_successfully(self, client, method, path, body):
        with self._run_on_commit():
            response = getattr(client, method)(path, body)
        assert response.status_code < 300, (method, path, response.getvalue())
        return response
