from django.utils.translation import gettext_lazy

from neighborly.posts.models import PostCategory

CATEGORY_LABELS = {
    PostCategory.HANDYMAN: gettext_lazy("Handyman"),
    PostCategory.TECH: gettext_lazy("Tech help"),
    PostCategory.SHOPPING: gettext_lazy("Shopping"),
    PostCategory.MOVING: gettext_lazy("Moving"),
    PostCategory.ADVICE: gettext_lazy("Advice"),
    PostCategory.OTHER: gettext_lazy("Other"),
}


def get_category_label(category: str) -> str:
    """Return the category's name in the active language."""
    return str(CATEGORY_LABELS[PostCategory(category)])
