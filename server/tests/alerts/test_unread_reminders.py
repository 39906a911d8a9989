from datetime import timedelta

import pytest
from django.utils import timezone

from neighborly.accounts.models import User
from neighborly.alerts.reminders import list_pending_reminder_message_ids
from neighborly.alerts.tasks import enqueue_unread_reminders, send_unread_reminder
from neighborly.notifications.models import EmailAddress
from neighborly.workflows.posts import remove_post
from neighborly.workflows.status_changes import close_post
from tests.factories.chat import create_conversation, read_up_to, send_text
from tests.factories.notifications import EmailAddressFactory
from tests.support.chat import get_last_message
from tests.support.mail import find_link, get_html
from tests.support.users import update_user


@pytest.fixture
def conversation(post, other_user):
    """An unread offer from Avi, to a requester with a confirmed address."""
    EmailAddressFactory(user=post.author, email="requester@example.org")
    update_user(other_user, display_name="Avi")
    return create_conversation(post, other_user)


@pytest.fixture
def run_scan(time_machine):
    def run_scan(*, after_minutes=10):
        time_machine.shift(timedelta(minutes=after_minutes))
        enqueue_unread_reminders()

    return run_scan


def mark_read_by_requester(conversation):
    read_up_to(get_last_message(conversation), conversation.requester)


def test_unread_offer_is_mailed_after_ten_minutes(conversation, run_scan, mailoutbox):
    run_scan()

    [mail] = mailoutbox
    assert mail.to == ["requester@example.org"]
    assert mail.subject == "An offer of help from \u2068Avi\u2069"
    assert find_link(mail, "/c/") == f"http://testserver/c/{conversation.id}?lang=en"


def test_nothing_is_mailed_before_ten_minutes(conversation, run_scan, mailoutbox):
    run_scan(after_minutes=9)

    assert mailoutbox == []


def test_helper_is_reminded_in_their_own_language(post, run_scan, mailoutbox):
    address = EmailAddressFactory(user__language="he")
    send_text(create_conversation(post, address.user), post.author)

    run_scan()

    [mail] = mailoutbox
    assert mail.to == [address.email]
    assert mail.subject.startswith("הודעה חדשה")


def test_read_offer_is_not_mailed(conversation, run_scan, mailoutbox):
    mark_read_by_requester(conversation)

    run_scan()

    assert mailoutbox == []


def test_further_unread_messages_add_no_reminder(conversation, run_scan, mailoutbox):
    send_text(conversation, conversation.helper)
    run_scan()
    send_text(conversation, conversation.helper)

    run_scan()

    assert len(mailoutbox) == 1


def test_message_after_reading_gets_a_new_reminder(conversation, run_scan, mailoutbox):
    run_scan()
    mark_read_by_requester(conversation)
    send_text(conversation, conversation.helper)

    run_scan()

    assert mailoutbox[1].subject == "A new message from \u2068Avi\u2069"


def test_repeated_task_sends_one_mail(conversation, run_scan, mailoutbox):
    run_scan()

    send_unread_reminder(message_id=conversation.messages.get().id)

    assert len(mailoutbox) == 1


def test_scan_does_not_enqueue_a_sent_reminder(conversation, run_scan):
    run_scan()

    assert list_pending_reminder_message_ids() == []


def test_reminder_does_not_quote_the_message(conversation, run_scan, mailoutbox):
    mark_read_by_requester(conversation)
    send_text(conversation, conversation.helper, "The door code is secret")

    run_scan()

    assert "door code" not in mailoutbox[0].body + get_html(mailoutbox[0])


def test_reminder_omits_the_title_of_a_removed_post(conversation, post, run_scan, mailoutbox):
    remove_post(post_id=post.id, user=post.author)

    run_scan()

    assert post.title not in mailoutbox[0].body + get_html(mailoutbox[0])


def test_status_change_is_not_mailed(post, run_scan, mailoutbox):
    create_conversation(post, EmailAddressFactory().user)
    close_post(post_id=post.id, user=post.author)

    run_scan()

    assert mailoutbox == []


def test_unconfirmed_address_gets_no_reminder(conversation, run_scan, mailoutbox):
    EmailAddress.objects.update(confirmed_at=None)

    run_scan()

    assert mailoutbox == []


def test_block_stops_the_reminder(conversation, run_scan, mailoutbox, create_block):
    create_block()

    run_scan()

    assert mailoutbox == []


@pytest.mark.parametrize("role", ["requester", "helper"])
def test_suspension_stops_the_reminder(conversation, run_scan, mailoutbox, role):
    update_user(getattr(conversation, role), suspended_at=timezone.now())

    run_scan()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("disabled_setting", "expected_subject_start"),
    [("offers_enabled", "A new message"), ("messages_enabled", "An offer")],
)
def test_reminder_names_the_message_type_that_is_enabled(
    conversation, run_scan, mailoutbox, disabled_setting, expected_subject_start
):
    update_user(conversation.requester, **{disabled_setting: False})
    send_text(conversation, conversation.helper)

    run_scan()

    assert mailoutbox[0].subject.startswith(expected_subject_start)


def test_disabled_notifications_stop_the_reminder(conversation, run_scan, mailoutbox):
    User.objects.update(offers_enabled=False, messages_enabled=False)
    send_text(conversation, conversation.helper)

    run_scan()

    assert mailoutbox == []
