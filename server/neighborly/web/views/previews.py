"""Pages that lead from a link into the app."""

from http import HTTPStatus
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.templatetags.static import static
from django.utils.translation import gettext_lazy
from django.views.decorators.http import require_safe

from neighborly.core.errors import NotFoundError, PostRemovedError
from neighborly.core.public_url import build_public_url
from neighborly.posts.labels import get_category_label
from neighborly.posts.models import PostStatus
from neighborly.posts.public import get_public_post
from neighborly.web.decorators import public_page

STATUS_LABELS = {
    PostStatus.OPEN: gettext_lazy("A neighbor is asking for help"),
    PostStatus.IN_PROGRESS: gettext_lazy("A neighbor is already helping"),
    PostStatus.DONE: gettext_lazy("Done, with a neighbor’s help"),
    PostStatus.CLOSED: gettext_lazy("This request is closed"),
}


@require_safe
@public_page
def show_post_preview(request: HttpRequest, slug: str) -> HttpResponse:
    try:
        post = get_public_post(slug)
    except NotFoundError:
        return render(request, "web/post_not_found.html", status=HTTPStatus.NOT_FOUND)
    except PostRemovedError:
        return render(request, "web/post_removed.html", status=HTTPStatus.GONE)

    context = {
        "post": post,
        "slug": slug,
        "category_label": get_category_label(post.category),
        "status_label": STATUS_LABELS[PostStatus(post.status)],
        "image_url": build_public_url(static("web/open-graph.png")),
        "app_download_url": settings.APP_DOWNLOAD_URL,
    }
    return render(request, "web/post_preview.html", context)


@require_safe
@public_page
def show_conversation_link(request: HttpRequest, conversation_id: UUID) -> HttpResponse:
    """Mail clients drop custom-scheme links, so a reminder links here. It reads no data."""
    return render(request, "web/conversation_link.html", {"conversation_id": conversation_id})
