from uuid import uuid4

from neighborly.accounts.models import Block
from tests.factories.accounts import BlockFactory
from tests.support.api import get_error, get_field_errors, get_result_ids, read_all_pages


def test_blocked_user_is_listed(api_client, other_user):
    assert api_client.put(f"/me/blocks/{other_user.id}").status_code == 204

    assert get_result_ids(api_client.get("/me/blocks")) == [other_user.id]


def test_repeated_block_adds_no_row(api_client, other_user):
    api_client.put(f"/me/blocks/{other_user.id}")

    assert api_client.put(f"/me/blocks/{other_user.id}").status_code == 204
    assert Block.objects.count() == 1


def test_unblock_removes_the_block(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    assert api_client.delete(f"/me/blocks/{other_user.id}").status_code == 204
    assert not Block.objects.exists()


def test_blocked_user_cannot_remove_the_block(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    api_client.delete(f"/me/blocks/{other_user.id}")

    assert Block.objects.exists()


def test_list_does_not_reveal_who_blocked_the_caller(api_client, user):
    BlockFactory(blocked=user)

    assert get_result_ids(api_client.get("/me/blocks")) == []


def test_blocking_oneself_is_refused(api_client, user):
    assert get_field_errors(api_client.put(f"/me/blocks/{user.id}")) == {"userId": ["invalid"]}


def test_blocking_an_unknown_user_is_not_found(api_client):
    assert get_error(api_client.put(f"/me/blocks/{uuid4()}")) == (404, "not_found")


def test_list_is_paginated_newest_first(api_client, user):
    blocks = BlockFactory.create_batch(21, blocker=user)
    expected_ids = [block.blocked_id for block in reversed(blocks)]

    assert read_all_pages(api_client, "/me/blocks") == [expected_ids[:20], expected_ids[20:]]


def test_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    BlockFactory.create_batch(5, blocker=user)

    with django_assert_num_queries(2):
        api_client.get("/me/blocks")
