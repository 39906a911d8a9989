"""The part of a post that anyone with its link may see."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from neighborly.core.errors import NotFoundError, PostRemovedError
from neighborly.posts.models import Post

PHONE_NUMBER_MASK = "•••"
# Broader than a phone number parser, because a mistyped number identifies its owner too.
DATE_OR_PHONE_NUMBER_PATTERN = re.compile(
    r"""
    (?P<date>
        \d\d? [.-] \d\d? [.-] 20\d\d (?!\d)  # 10.01.2030
        | 20\d\d - \d\d - \d\d (?!\d)  # 2030-01-10
        | \d\d? \. \d\d? \s? [-–] \s? \d\d? \. \d\d? (?![.-]?\d)  # 10.01-12.01
    )
    # Slashes and commas also separate dates and amounts, so they count only in this grouping.
    | \d{2,3} [/,] \d{3} [/,] \d{4}
    # Seven or more digits, separated by spaces, dots, brackets, dashes or direction marks.
    | [+(]* \d (?: [\s.()_\-\u05be\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]* \d ){6,}
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class PublicPost:
    id: UUID
    title: str
    category: str
    neighborhood_label: str
    needed_by: date | None
    status: str
    created_at: datetime
    local_creation_date: date
    share_url: str


def get_public_post(slug: str) -> PublicPost:
    """Return the post with the public `slug`, or raise NotFoundError or PostRemovedError."""
    post = Post.objects.select_related("author", "locality").filter(public_slug=slug).first()
    if post is None:
        raise NotFoundError("no post has this slug")
    if post.is_removed:
        raise PostRemovedError("the post with this slug was removed")

    return PublicPost(
        id=post.id,
        title=mask_phone_numbers(post.title),
        category=post.category,
        neighborhood_label=post.neighborhood_label,
        needed_by=post.needed_by,
        status=post.status,
        created_at=post.created_at,
        local_creation_date=post.created_at.astimezone(ZoneInfo(post.author.time_zone)).date(),
        share_url=post.share_url,
    )


def mask_phone_numbers(text: str) -> str:
    return DATE_OR_PHONE_NUMBER_PATTERN.sub(lambda match: match["date"] or PHONE_NUMBER_MASK, text)
