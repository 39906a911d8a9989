import pytest
from django.test import Client

from neighborly.accounts.models import User


@pytest.fixture
def operator():
    return User.objects.create_superuser("operator", "correct-horse-battery")


@pytest.fixture
def operator_client(operator):
    client = Client()
    client.force_login(operator)
    return client
