import pytest
from django.core.management import CommandError, call_command

from dev.demo.locations import TEL_AVIV_CENTER
from dev.demo.users import OPERATOR_PASSWORD, OPERATOR_USERNAME, select_demo_users
from neighborly.accounts.models import User
from neighborly.chat.models import Message
from neighborly.chat.selectors import get_unread_count
from neighborly.core.pagination import PAGE_SIZE
from neighborly.geo.points import Point, calculate_distance_km
from neighborly.posts.models import Post, PostStatus
from tests.support.api import create_api_client, get_result_ids

SYDNEY = Point(lat=-33.87, lng=151.21)
SYDNEY_OPTION = "--center=-33.87, 151.21"
DEMO_RADIUS_KM = 5


def get_max_distance_km(center):
    post_points = [post.point for post in Post.objects.all()]
    home_points = [user.home_point for user in select_demo_users()]
    return max(calculate_distance_km(center, point) for point in post_points + home_points)


def test_first_demo_user_has_content_on_every_tab():
    call_command("seed_demo_data")

    user = select_demo_users().first()
    assert len(get_result_ids(create_api_client(user).get("/posts"))) == PAGE_SIZE
    assert {post.status for post in user.posts.all()} == set(PostStatus.values)
    assert get_unread_count(user.id) > 0


@pytest.mark.parametrize(
    ("options", "expected_center"), [([], TEL_AVIV_CENTER), ([SYDNEY_OPTION], SYDNEY)]
)
def test_demo_data_lies_around_the_center(options, expected_center):
    call_command("seed_demo_data", *options)

    assert get_max_distance_km(expected_center) < DEMO_RADIUS_KM


def test_second_run_moves_the_demo_data_without_duplicating_it():
    call_command("seed_demo_data")
    message_count = Message.objects.count()

    call_command("seed_demo_data", SYDNEY_OPTION)

    assert get_max_distance_km(SYDNEY) < DEMO_RADIUS_KM
    assert Message.objects.count() == message_count


@pytest.mark.parametrize("center", ["London", "51.5", "91,0", "nan,0", "1,2,3"])
def test_malformed_center_is_refused(center):
    with pytest.raises(CommandError, match="LAT,LNG"):
        call_command("seed_demo_data", f"--center={center}")


def test_every_demo_login_can_request_a_code(settings, anonymous_client):
    settings.ROOT_URLCONF = "dev.urls"
    call_command("seed_demo_data")

    logins = anonymous_client.get("/dev/logins").json()["results"]

    statuses = [anonymous_client.post("/auth/request-code", login).status_code for login in logins]
    assert statuses == [200] * 12


def test_demo_operator_has_the_printed_password(capsys):
    call_command("seed_demo_data")

    assert f"{OPERATOR_USERNAME} / {OPERATOR_PASSWORD}" in capsys.readouterr().out
    assert User.objects.get(is_staff=True).check_password(OPERATOR_PASSWORD)
