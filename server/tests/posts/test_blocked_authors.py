import pytest

from tests.factories.accounts import BlockFactory
from tests.factories.posts import PostFactory
from tests.support.api import get_error, get_result_ids


@pytest.fixture(params=["viewer_is_blocker", "author_is_blocker"])
def block(request, post, other_user):
    """A block, in each direction, between `other_user` and the author of `post`."""
    if request.param == "viewer_is_blocker":
        return BlockFactory(blocker=other_user, blocked=post.author)
    return BlockFactory(blocker=post.author, blocked=other_user)


@pytest.mark.parametrize("path", ["/posts", "/posts/pins", "/posts?searchQuery=sofa"])
def test_block_hides_only_the_posts_of_the_other_party(other_client, other_user, block, path):
    own_post = PostFactory(author=other_user)
    unrelated_post = PostFactory()

    assert get_result_ids(other_client.get(path)) == [unrelated_post.id, own_post.id]


def test_block_refuses_the_post_detail(other_client, post, block):
    assert get_error(other_client.get(f"/posts/{post.id}")) == (403, "user_blocked")


def test_removing_the_block_restores_the_posts(other_client, post, block):
    block.delete()

    assert get_result_ids(other_client.get("/posts")) == [post.id]
