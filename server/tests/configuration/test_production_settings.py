import pytest

from tests.support.commands import run_python

REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_URL": "https://help.example.org",
    "SMS_GATEWAY_URL": "http://127.0.0.1/sendsms",
}


def run_deployment_check(**variables):
    variables = {"DJANGO_SETTINGS_MODULE": "config.settings", **REQUIRED_VARIABLES, **variables}
    return run_python("manage.py", "check", "--deploy", "--fail-level=WARNING", variables=variables)


def test_deployment_check_reports_no_issues():
    result = run_deployment_check()

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL", *REQUIRED_VARIABLES])
def test_empty_required_variable_stops_the_start_up(variable_name):
    result = run_deployment_check(**{variable_name: ""})

    assert result.returncode == 1
    assert f"Set the {variable_name} environment variable" in result.stderr


def test_public_url_without_a_scheme_stops_the_start_up():
    result = run_deployment_check(PUBLIC_URL="help.example.org")

    assert "PUBLIC_URL must be an origin" in result.stderr
