import pytest

from tests.factories.posts import PostFactory
from tests.support.api import get_error, get_result_ids


@pytest.mark.parametrize("path", ["/posts", "/posts/pins", "/posts?searchQuery=sofa"])
def test_block_hides_only_the_posts_of_the_other_party(
    other_client, other_user, post, create_block, path
):
    create_block()
    own_post = PostFactory(author=other_user)
    unrelated_post = PostFactory()

    assert get_result_ids(other_client.get(path)) == [unrelated_post.id, own_post.id]


def test_block_refuses_the_post_detail(other_client, post, create_block):
    create_block()

    assert get_error(other_client.get(f"/posts/{post.id}")) == (403, "user_blocked")


def test_removing_the_block_restores_the_posts(other_client, post, create_block):
    create_block().delete()

    assert get_result_ids(other_client.get("/posts")) == [post.id]
