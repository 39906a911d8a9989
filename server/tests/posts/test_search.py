import pytest

from tests.factories.geo import get_point_north
from tests.factories.posts import PostFactory
from tests.support.api import get_result_ids


@pytest.fixture
def post():
    return PostFactory(title="Borrow a Phillips screwdriver", body="צריך את המברג לשעה, 100% 🔧")


def search_posts(client, search_query, **query):
    return get_result_ids(client.get("/posts", {"searchQuery": search_query, **query}))


@pytest.mark.parametrize(
    "search_query",
    ["PHILLIPS", "screw", "מברג", "מברג  phillips", " \u200fמברג\u200e ", "100%", "🔧", "", " "],
)
def test_search_finds_a_post_that_has_every_word(api_client, post, search_query):
    assert search_posts(api_client, search_query) == [post.id]


@pytest.mark.parametrize("search_query", ["ladder", "phillips ladder", "סולם", "🛋"])
def test_search_skips_a_post_that_lacks_a_word(api_client, post, search_query):
    assert search_posts(api_client, search_query) == []


@pytest.mark.parametrize("search_query", ["B%w", "B_rrow", "\\"])
def test_sql_metacharacters_are_literal(api_client, post, search_query):
    assert search_posts(api_client, search_query) == []


@pytest.mark.parametrize("search_query", ["can't", 'ממ"ד', "“door”"])
def test_search_ignores_the_form_of_quotation_marks(api_client, search_query):
    post = PostFactory(title="Can’t open the door", body="הדלת של הממ״ד")

    assert search_posts(api_client, search_query) == [post.id]


def test_search_stays_within_the_radius_and_category(api_client):
    expected_post = PostFactory(title="Fix a router", category="tech")
    PostFactory(title="Fix a router", category="handyman")
    PostFactory(title="Fix a router", category="tech", point=get_point_north(4))

    assert search_posts(api_client, "router", category="tech") == [expected_post.id]


def test_search_is_limited_to_60_per_minute(api_client):
    responses = [api_client.get("/posts", {"searchQuery": "ladder"}) for _ in range(61)]

    assert [response.status_code for response in responses] == [200] * 60 + [429]
