from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import get_language
from django.views.decorators.http import require_safe

from neighborly.web.decorators import public_page

LEGAL_PAGE_NAMES = ("terms", "privacy", "safety", "account-deletion")


@require_safe
@public_page
def show_legal_page(request: HttpRequest, page_name: str) -> HttpResponse:
    if page_name not in LEGAL_PAGE_NAMES:
        raise Http404

    context = {
        "page_name": page_name,
        "contact_email": settings.CONTACT_EMAIL,
        "locality_data_credit": settings.LOCALITY_DATA_CREDIT,
    }
    # Each language has its own template, so that a page can be reviewed as one document.
    return render(request, f"web/legal/{get_language()}/{page_name}.html", context)
