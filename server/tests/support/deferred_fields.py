import pytest
from django.db.models import Model


@pytest.fixture(autouse=True)
def _forbid_deferred_field_loading(monkeypatch):
    """Fail when code reads a column that `only()` left out: Django would query once a row."""
    refresh_from_db = Model.refresh_from_db

    def refresh_unless_deferred(instance, fields=None, **options):
        if instance.get_deferred_fields().intersection(fields or []):
            pytest.fail(f"{type(instance).__name__} was loaded without the fields {fields}")
        refresh_from_db(instance, fields=fields, **options)

    monkeypatch.setattr(Model, "refresh_from_db", refresh_unless_deferred)
