from neighborly.posts.models import Post
from neighborly.ratings.services import create_rating
from neighborly.workflows.selectors import annotate_viewer_state
from tests.factories.accounts import UserFactory


def get_annotated_post(viewer):
    return annotate_viewer_state(Post.objects.all(), viewer).get()


def test_helper_gets_their_own_conversation(second_conversation, assigned_post):
    assert get_annotated_post(second_conversation.helper).conversation_id == second_conversation.id


def test_author_gets_the_assigned_conversation(
    conversation, second_conversation, assigned_post, user
):
    assert get_annotated_post(user).conversation_id == conversation.id


def test_author_gets_no_conversation_before_assigning(conversation, user):
    assert get_annotated_post(user).conversation_id is None


def test_user_without_an_offer_gets_no_conversation(assigned_post):
    assert get_annotated_post(UserFactory()).conversation_id is None


def test_has_rated_reflects_only_the_viewer(done_post, user, other_user):
    create_rating(post_id=done_post.id, rater=user, stars=5)

    assert get_annotated_post(user).has_rated
    assert not get_annotated_post(other_user).has_rated
