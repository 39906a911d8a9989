import os
from urllib.parse import urlsplit

import pytest

from tests.support.commands import run_python
from tests.support.network import find_free_port


def get_prepare_error(**variables):
    """Run `dev.prepare`, which must fail, and return the single line that it prints."""
    variables = {"DJANGO_SETTINGS_MODULE": "dev.settings", **variables}
    result = run_python("-m", "dev.prepare", variables=variables)
    assert result.returncode == 1
    [error_line] = result.stderr.splitlines()
    return error_line


@pytest.mark.parametrize(
    ("variable_name", "url_template"),
    [
        ("DATABASE_URL", "mysql://root@127.0.0.1:{closed_port}/neighborly_help"),
        ("DATABASE_URL", "mysql://root@127.0.0.1:{closed_port}"),
        ("DATABASE_URL", "127.0.0.1:{closed_port}"),
        ("REDIS_URL", "redis://127.0.0.1:{closed_port}/0"),
        ("REDIS_URL", "127.0.0.1:{closed_port}"),
    ],
)
def test_unusable_url_gets_one_line_naming_its_variable(variable_name, url_template):
    url = url_template.format(closed_port=find_free_port())

    assert f"set {variable_name}=" in get_prepare_error(**{variable_name: url})


def test_refused_login_gets_one_line_without_the_password():
    database_url = urlsplit(os.environ["DATABASE_URL"])
    address = database_url.netloc.rpartition("@")[2]

    error_line = get_prepare_error(DATABASE_URL=f"mysql://unknown_user:s3cret@{address}/unused")

    assert "set DATABASE_URL=" in error_line
    assert "s3cret" not in error_line
