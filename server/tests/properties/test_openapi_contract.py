"""Valid and invalid requests to every operation, generated from the committed openapi.yaml."""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from PIL import Image
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from config.environment import BASE_DIR
from neighborly.accounts.models import PhoneVerification
from neighborly.accounts.verification_codes import hash_code
from neighborly.posts.models import PostStatus
from tests.factories.accounts import BlockFactory
from tests.factories.chat import send_text
from tests.factories.posts import PostFactory
from tests.factories.ratings import RatingFactory
from tests.support.api import build_auth_headers
from tests.support.examples import isolate_example
from tests.support.images import encode_image

CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
PHONE_WITH_CODE = "+972502345678"
PHONE_WITHOUT_CODE = "+972502345679"
CODE = "481902"

schema = schemathesis.openapi.from_path(
    BASE_DIR / "openapi.yaml", config=schemathesis.Config(seed=1)
)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def _keep_database_connection():
    """As Django's test client does: closing the connection would end the test's transaction."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def real_values(user, other_user, post, conversation):
    """The values that cannot be generated, by parameter or field name. No list is empty."""
    send_text(conversation, user)
    BlockFactory(blocker=user)
    RatingFactory(ratee=other_user)
    verification = PhoneVerification.objects.create(phone_e164=PHONE_WITH_CODE)
    verification.codes.create(code_hash=hash_code(phone_e164=PHONE_WITH_CODE, code=CODE))
    return {
        "code": CODE,
        "conversationId": str(conversation.id),
        "helperId": str(other_user.id),
        "phone": PHONE_WITH_CODE,
        "phoneE164": PHONE_WITHOUT_CODE,
        "photo": encode_image(Image.new("RGB", (1, 1))),
        "postId": str(post.id),
        "slug": post.public_slug,
        "targetId": str(other_user.id),
        "userId": str(other_user.id),
    }


@pytest.fixture
def posts_by_operation_id(user, other_user):
    """For the operations that cannot change the caller's own open post."""
    assigned_post = PostFactory(author=user, helper=other_user, status=PostStatus.IN_PROGRESS)
    return {
        "completePost": assigned_post,
        "createOffer": PostFactory(),
        "createRating": PostFactory(author=user, helper=other_user, status=PostStatus.DONE),
        "unassignHelper": assigned_post,
    }


@pytest.fixture
def send_and_validate(user):
    """Also fails the test if no request succeeded, because the success schema went unchecked."""
    headers = build_auth_headers(user)
    status_codes = set()

    def send_case(case):
        with isolate_example():
            response = case.call(headers=headers)
        status_codes.add(response.status_code)
        case.validate_response(response, checks=CHECKS)

    yield send_case
    assert status_codes & {200, 201, 204}, f"no request succeeded, got statuses {status_codes}"


def replace_values(case, values):
    """Replace the parameters and body fields that `values` names. Return whether any exists."""
    is_replaced = False
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            for name in container.keys() & values.keys():
                container[name] = values[name]
                is_replaced = True
    return is_replaced


@schema.parametrize()
def test_response_matches_the_schema(case, send_and_validate, real_values, posts_by_operation_id):
    if post := posts_by_operation_id.get(case.operation.definition.raw["operationId"]):
        real_values["postId"] = str(post.id)

    send_and_validate(case)
    if replace_values(case, real_values):
        send_and_validate(case)
