from collections import Counter
from functools import partial

import pytest

from dev.recorder import sms_recorder
from neighborly.accounts.models import Block
from neighborly.accounts.services.blocks import block_user
from tests.support.concurrency import THREAD_COUNT, run_concurrently
from tests.support.sign_in import receive_code, request_code, submit_wrong_codes, verify_code

pytestmark = pytest.mark.django_db(transaction=True)


def count_parallel_statuses(send_request):
    responses = run_concurrently([send_request] * THREAD_COUNT)
    return Counter(response.status_code for response in responses)


def test_parallel_code_requests_send_one_sms():
    assert count_parallel_statuses(request_code) == {200: 1, 429: THREAD_COUNT - 1}
    assert len(sms_recorder.list_records()) == 1


def test_parallel_wrong_codes_get_five_attempts():
    receive_code()

    statuses = count_parallel_statuses(partial(submit_wrong_codes, 1))

    assert statuses == {400: 4, 429: THREAD_COUNT - 4}


def test_parallel_correct_codes_are_accepted_once():
    statuses = count_parallel_statuses(partial(verify_code, receive_code()))

    assert statuses == {200: 1, 400: THREAD_COUNT - 1}


def test_parallel_mutual_blocks_create_one_row_per_direction(user, other_user):
    mutual_blocks = [
        partial(block_user, blocker=user, blocked_id=other_user.id),
        partial(block_user, blocker=other_user, blocked_id=user.id),
    ]

    run_concurrently(mutual_blocks * (THREAD_COUNT // 2))

    assert Block.objects.count() == 2
