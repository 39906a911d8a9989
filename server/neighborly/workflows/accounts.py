from django.db import transaction

from neighborly.accounts.guards import require_active
from neighborly.accounts.models import User
from neighborly.accounts.services.erasure import erase_user
from neighborly.alerts.services import delete_alert_data
from neighborly.notifications.services import remove_email_address
from neighborly.workflows.locks import lock_account
from neighborly.workflows.posts import remove_locked_post, reopen_posts_assigned_to


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Withdraw the user from every post and erase their data. Conversations stay, read-only."""
    user = lock_account(user)
    # A suspended account must keep its phone number, or the number could sign up again.
    require_active(user)

    reopen_posts_assigned_to(helper=user)
    for post in user.posts.filter(removed_at=None).select_for_update():
        remove_locked_post(post)
    user.posts.update(body="")
    user.fuzzed_points.all().delete()
    delete_alert_data(user=user)
    remove_email_address(user=user)

    # Last, because it deletes the blocks that the status events above must respect.
    erase_user(user)
