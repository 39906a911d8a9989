from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.push import RecordingPushSender
from dev.recorder import push_recorder
from neighborly.alerts import tasks
from neighborly.alerts.models import NearbyAlert
from neighborly.notifications.models import EmailAddress
from neighborly.notifications.push import PushGatewayError
from tests.factories.accounts import BlockFactory
from tests.factories.alerts import create_subscriber
from tests.factories.geo import NeighborhoodFactory
from tests.factories.posts import PostFactory
from tests.support.mail import find_link, get_html
from tests.support.posts import submit_post


@pytest.fixture
def publish_post(api_client, run_on_commit):
    """Each call repeats the same request, with one clientId."""
    client_id = uuid4()

    def publish_post():
        with run_on_commit():
            return submit_post(api_client, clientId=client_id).json()

    return publish_post


def test_published_post_is_pushed_to_a_subscriber(publish_post):
    subscriber = create_subscriber()

    post = publish_post()

    assert push_recorder.list_records() == [
        {
            "token": subscriber.push_token,
            "title": "A neighbor near you needs help",
            "body": "Help carrying a sofa",
            "badge": 0,
            "data": {"path": f"/posts/{post['id']}"},
        }
    ]


def test_published_post_is_mailed_to_a_subscriber(publish_post, mailoutbox):
    subscriber = create_subscriber()

    post = publish_post()

    [mail] = mailoutbox
    assert mail.to == [subscriber.email_address.email]
    assert mail.subject == "Help needed nearby: Help carrying a sofa"
    assert find_link(mail, "/p/") == f"{post['shareUrl']}?lang=en"


def test_repeated_publish_request_alerts_nobody(publish_post):
    publish_post()
    create_subscriber()

    publish_post()

    assert push_recorder.list_records() == []


def test_alert_is_in_the_language_of_the_subscriber(mailoutbox):
    create_subscriber(user__language="he")

    tasks.create_nearby_alerts(post_id=PostFactory(locality=NeighborhoodFactory()).id)

    assert push_recorder.list_records()[0]["title"] == "צריכים עזרה לידכם"
    assert "הובלה · פלורנטין, תל אביב" in mailoutbox[0].body


def test_title_is_escaped_only_in_the_html_part(mailoutbox):
    create_subscriber()

    tasks.create_nearby_alerts(post_id=PostFactory(title="<i>Tom & Dana</i>").id)

    assert "<i>Tom & Dana</i>" in mailoutbox[0].body
    assert "<i>" not in get_html(mailoutbox[0])


def test_unconfirmed_address_gets_no_alert(post, mailoutbox):
    create_subscriber()
    EmailAddress.objects.update(confirmed_at=None)

    tasks.create_nearby_alerts(post_id=post.id)

    assert mailoutbox == []


def test_block_in_either_direction_stops_push_and_mail(post, mailoutbox):
    BlockFactory(blocker=post.author, blocked=create_subscriber())
    BlockFactory(blocker=create_subscriber(), blocked=post.author)

    tasks.create_nearby_alerts(post_id=post.id)

    assert (push_recorder.list_records(), mailoutbox) == ([], [])


def test_repeated_tasks_send_nothing_twice(post, mailoutbox):
    create_subscriber()
    tasks.create_nearby_alerts(post_id=post.id)
    alert_id = NearbyAlert.objects.get().id

    tasks.create_nearby_alerts(post_id=post.id)
    tasks.enqueue_deferred_alerts()
    tasks.send_nearby_alert(alert_id=alert_id)
    tasks.send_nearby_alert_push(alert_id=alert_id)
    tasks.send_nearby_alert_mail(alert_id=alert_id)

    assert (len(push_recorder.list_records()), len(mailoutbox)) == (1, 1)


def test_failed_push_is_retried_without_a_second_mail(post, mailoutbox):
    create_subscriber()
    results = [PushGatewayError("push gateway responded with status 502"), None]

    with patch.object(RecordingPushSender, "send_notification", side_effect=results) as send_mock:
        tasks.create_nearby_alerts(post_id=post.id)

    assert (send_mock.call_count, len(mailoutbox)) == (2, 1)
