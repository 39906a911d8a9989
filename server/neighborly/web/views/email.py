"""The targets of the links in a mail.

Mail scanners open every link, so a GET only shows a button. The views are exempt from CSRF checks
because the signed token, not a cookie, authorizes the POST.
"""

from http import HTTPStatus

from django.core.signing import BadSignature
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from neighborly.notifications.mail_tokens import (
    resolve_confirmation_token,
    resolve_unsubscribe_token,
)
from neighborly.notifications.services import confirm_email_address, remove_email_address
from neighborly.web.decorators import public_page


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@public_page
def confirm_email(request: HttpRequest) -> HttpResponse:
    try:
        address = resolve_confirmation_token(request.GET.get("token", ""))
    except BadSignature:
        address = None
    if address is None:
        return _render_invalid_link(request)

    context = {"email": address.email}
    if request.method == "POST":
        confirm_email_address(address)
    elif not address.is_confirmed:
        return render(request, "web/email_confirm.html", context)
    return render(request, "web/email_confirmed.html", context)


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@public_page
def unsubscribe_email(request: HttpRequest) -> HttpResponse:
    try:
        address = resolve_unsubscribe_token(request.GET.get("token", ""))
    except BadSignature:
        return _render_invalid_link(request)

    if address and request.method == "POST":
        remove_email_address(user=address.user)
    elif address:
        return render(request, "web/email_unsubscribe.html", {"email": address.email})
    return render(request, "web/email_unsubscribed.html")


def _render_invalid_link(request: HttpRequest) -> HttpResponse:
    return render(request, "web/email_link_invalid.html", status=HTTPStatus.NOT_FOUND)
