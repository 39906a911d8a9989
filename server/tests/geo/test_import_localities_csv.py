import pytest
from django.core.management import CommandError, call_command

from neighborly.geo.models import Locality
from neighborly.geo.points import Point
from neighborly.geo.selectors import find_nearest_locality

HEADER = "locality_type,name_en,name_he,town_en,town_he,latitude,longitude\n"
TOWN_ROW = "town,Oak Hill,גבעת האלון,Oak Hill,גבעת האלון,32.5,35.125\n"
NEIGHBORHOOD_ROW = "neighborhood,Old Mill,הטחנה,Oak Hill,גבעת האלון,32.51,35.13\n"
SAMPLE = HEADER + TOWN_ROW + NEIGHBORHOOD_ROW
EXPECTED_ROWS = [
    ("town", "Oak Hill", "גבעת האלון", "Oak Hill", "גבעת האלון", 32.5, 35.125),
    ("neighborhood", "Old Mill", "הטחנה", "Oak Hill", "גבעת האלון", 32.51, 35.13),
]
SPREADSHEET_VARIANTS = {
    "plain": SAMPLE,
    "byte order mark and CRLF": "\ufeff" + SAMPLE.replace("\n", "\r\n"),
    "semicolons and decimal commas": SAMPLE.replace(",", ";").replace(".", ","),
    "tabs": SAMPLE.replace(",", "\t"),
    "padded cells": SAMPLE.replace(",", " ,\u00a0"),
    "title and empty rows": "Our localities,,\n\n" + SAMPLE + ",,,,,,\n",
    "capitalized header": HEADER.replace("_", " ").title() + TOWN_ROW + NEIGHBORHOOD_ROW,
    "capitalized type": SAMPLE.replace("neighborhood,", "Neighborhood,"),
    "extra column": SAMPLE.replace("\n", ",source\n"),
    "town without town names": SAMPLE.replace("Oak Hill,גבעת האלון,32.5,", ",,32.5,"),
}


@pytest.fixture
def import_csv(tmp_path):
    def import_csv(text, encoding="utf-8"):
        path = tmp_path / "localities.csv"
        path.write_bytes(text.encode(encoding))
        call_command("import_localities_csv", path)

    return import_csv


def list_stored_rows():
    fields = ["locality_type", "name_en", "name_he", "town_en", "town_he", "lat", "lng"]
    return list(Locality.objects.order_by("id").values_list(*fields))


@pytest.mark.parametrize("variant", SPREADSHEET_VARIANTS)
def test_spreadsheet_variant_gives_the_same_rows(import_csv, variant):
    import_csv(SPREADSHEET_VARIANTS[variant])

    assert list_stored_rows() == EXPECTED_ROWS


def test_imported_neighborhood_labels_a_nearby_point(import_csv):
    import_csv(SAMPLE)

    assert find_nearest_locality(Point(lat=32.511, lng=35.131)).label == "Old Mill, Oak Hill"


@pytest.mark.parametrize("cell", ['"שיכון חב""ד"', 'שיכון חב"ד'])
def test_quotation_mark_in_a_hebrew_name_is_kept(import_csv, cell):
    import_csv(HEADER + NEIGHBORHOOD_ROW.replace("הטחנה", cell))

    assert Locality.objects.get().name_he == 'שיכון חב"ד'


def test_second_import_adds_no_duplicates(import_csv, capsys):
    import_csv(SAMPLE)

    import_csv(SAMPLE)

    assert list_stored_rows() == EXPECTED_ROWS
    assert capsys.readouterr().out.endswith("Imported 2 rows: 0 new, 2 already stored.\n")


def test_second_import_updates_a_corrected_hebrew_name(import_csv):
    import_csv(HEADER + NEIGHBORHOOD_ROW)

    import_csv(HEADER + NEIGHBORHOOD_ROW.replace("הטחנה", "הטחנה הישנה"))

    assert Locality.objects.get().name_he == "הטחנה הישנה"


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("city,A,א,A,א,32,35", "line 4: invalid locality_type 'city'"),
        ("town,,א,A,א,32,35", "line 4: invalid name_en ''"),
        ("neighborhood,A,א,,א,32,35", "line 4: invalid town_en ''"),
        ("town,A,א,A,א,91,35", "line 4: invalid latitude '91'"),
        ("town,A,א,A,א,32,nan", "line 4: invalid longitude 'nan'"),
        ("town,A,א,A,א,32", "line 4: invalid longitude ''"),
        ("town,A,א,A,א,32,5,35,1", "line 4: expected 7 cells, got 9"),
        ('town,"A,א,A,א,32,35', "line 4: invalid quoting"),
    ],
)
def test_bad_row_names_its_line_and_changes_nothing(import_csv, row, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_csv(SAMPLE + row)

    assert list_stored_rows() == []


def test_line_number_counts_title_and_empty_lines(import_csv):
    with pytest.raises(CommandError, match="line 5: "):
        import_csv("Title\n\n" + HEADER + "\ntown,A,א,A,א,north,35\n")


@pytest.mark.parametrize("encoding", ["cp1255", "utf-16"])
def test_other_encoding_is_refused_with_the_required_format(import_csv, encoding):
    with pytest.raises(CommandError, match='save it as "CSV UTF-8"'):
        import_csv(SAMPLE, encoding)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header row"),
        (TOWN_ROW, "no header row"),
        (HEADER, "no rows below its header"),
        (SAMPLE.replace("latitude", "y"), "one column named latitude, got 0"),
    ],
)
def test_unusable_file_is_refused_with_the_cause(import_csv, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_csv(text)


def test_missing_file_is_refused_with_the_cause(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_localities_csv", tmp_path / "missing.csv")
