from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0001_initial"),
        ("posts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(fields=["requester"], name="conversation_requester"),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(fields=["helper"], name="conversation_helper"),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(fields=["requester", "last_message_at"], name="requester_inbox"),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(fields=["helper", "last_message_at"], name="helper_inbox"),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["requester", "requester_unread_count"], name="requester_unread"
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(fields=["helper", "helper_unread_count"], name="helper_unread"),
        ),
    ]
