import pytest
from django.test import Client

from neighborly.accounts.models import User
from tests.support.admin import OPERATOR_PASSWORD


@pytest.fixture
def operator():
    return User.objects.create_superuser("operator", OPERATOR_PASSWORD)


@pytest.fixture
def operator_client(operator):
    client = Client()
    client.force_login(operator)
    return client
