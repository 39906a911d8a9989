from django.apps import apps
from django.core.management import call_command


def test_no_model_change_lacks_a_migration(capsys):
    # Without labels, the command skips an app that has no migrations package yet.
    app_labels = [app.label for app in apps.get_app_configs() if app.name.startswith("neighborly.")]

    call_command("makemigrations", *app_labels, dry_run=True, interactive=False)

    assert capsys.readouterr().out.startswith("No changes detected")
