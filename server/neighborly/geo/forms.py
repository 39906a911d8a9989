from typing import Any

from django import forms

from neighborly.geo.models import Locality, LocalityType

NAME_FIELD_BY_TOWN_FIELD = {"town_en": "name_en", "town_he": "name_he"}


class DegreesField(forms.FloatField):
    """Accepts a decimal comma. Degrees stay below 1,000, so it is never a thousands separator."""

    def to_python(self, value: Any) -> Any:
        if isinstance(value, str):
            value = value.replace(",", ".").replace("\N{MINUS SIGN}", "-")
        return super().to_python(value)


class LocalityForm(forms.ModelForm):
    """The rules of a locality, for both the admin site and the CSV import."""

    class Meta:
        model = Locality
        fields = ["locality_type", "name_en", "name_he", "town_en", "town_he", "lat", "lng"]
        field_classes = {"lat": DegreesField, "lng": DegreesField}
        error_messages = {"locality_type": {"invalid_choice": "Use town or neighborhood."}}
        help_texts = dict.fromkeys(NAME_FIELD_BY_TOWN_FIELD, "Needed only for a neighborhood.")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for town_field in NAME_FIELD_BY_TOWN_FIELD:
            self.fields[town_field].required = False

    def clean(self) -> None:
        super().clean()
        values = self.cleaned_data
        for town_field, name_field in NAME_FIELD_BY_TOWN_FIELD.items():
            if values.get("locality_type") == LocalityType.TOWN:
                values[town_field] = values.get(name_field, "")
            elif values.get(town_field) == "":
                self.add_error(town_field, "A neighborhood needs the name of its town.")
