from tests.factories.ratings import RatingFactory
from tests.support.admin import run_action


def get_listed_rating(api_client, rating):
    return api_client.get(f"/users/{rating.ratee_id}/ratings").json()["results"][0]


def test_hidden_comment_leaves_only_the_stars(operator_client, api_client):
    rating = RatingFactory(stars=1, comment="An insult")

    run_action(operator_client, "hide_comments", rating)

    listed_rating = get_listed_rating(api_client, rating)
    assert (listed_rating["stars"], listed_rating["comment"]) == (1, "")


def test_hidden_comment_can_be_shown_again(operator_client, api_client):
    rating = RatingFactory()
    run_action(operator_client, "hide_comments", rating)

    run_action(operator_client, "show_comments", rating)

    assert get_listed_rating(api_client, rating)["comment"] == rating.comment
