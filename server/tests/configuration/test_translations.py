import shutil
import subprocess
from contextlib import chdir

import pytest
from django.core.management import call_command

from config.environment import BASE_DIR


@pytest.fixture(scope="module")
def catalog_paths(tmp_path_factory):
    """Copies of the Hebrew catalogs, updated with the strings that the source has now."""
    source_directory = tmp_path_factory.mktemp("source")
    shutil.copytree(BASE_DIR / "neighborly", source_directory, dirs_exist_ok=True)
    with chdir(source_directory):
        call_command("makemessages", locale=["he"], verbosity=0)
    return sorted(source_directory.rglob("*.po"))


@pytest.mark.parametrize("filter_option", ["--untranslated", "--only-fuzzy", "--only-obsolete"])
def test_catalogs_translate_exactly_the_strings_of_the_source(catalog_paths, filter_option):
    entries_by_catalog = [
        subprocess.check_output(["msgattrib", filter_option, path], encoding="utf-8")
        for path in catalog_paths
    ]

    assert set(entries_by_catalog) == {""}
