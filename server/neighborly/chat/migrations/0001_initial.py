import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("posts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Conversation",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("last_sequence_number", models.PositiveIntegerField(default=0)),
                ("last_message_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("last_message_preview", models.CharField(blank=True, max_length=120)),
                (
                    "last_message_type",
                    models.CharField(
                        choices=[
                            ("text", "Text"),
                            ("offered", "Offered"),
                            ("helper_assigned", "Helper Assigned"),
                            ("other_helper_assigned", "Other Helper Assigned"),
                            ("reopened", "Reopened"),
                            ("completed", "Completed"),
                            ("closed", "Closed"),
                        ],
                        default="offered",
                        max_length=32,
                    ),
                ),
                ("last_message_sender_id", models.UUIDField()),
                ("requester_unread_count", models.PositiveIntegerField(default=0)),
                (
                    "requester_last_delivered_sequence_number",
                    models.PositiveIntegerField(default=0),
                ),
                ("requester_last_read_sequence_number", models.PositiveIntegerField(default=0)),
                ("helper_unread_count", models.PositiveIntegerField(default=0)),
                ("helper_last_delivered_sequence_number", models.PositiveIntegerField(default=0)),
                ("helper_last_read_sequence_number", models.PositiveIntegerField(default=0)),
                (
                    "helper",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "post",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="conversations",
                        to="posts.post",
                    ),
                ),
                (
                    "requester",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Message",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("client_id", models.UUIDField(null=True)),
                ("sequence_number", models.PositiveIntegerField()),
                (
                    "message_type",
                    models.CharField(
                        choices=[
                            ("text", "Text"),
                            ("offered", "Offered"),
                            ("helper_assigned", "Helper Assigned"),
                            ("other_helper_assigned", "Other Helper Assigned"),
                            ("reopened", "Reopened"),
                            ("completed", "Completed"),
                            ("closed", "Closed"),
                        ],
                        default="text",
                        max_length=32,
                    ),
                ),
                ("text", models.CharField(blank=True, max_length=2000)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("delivered_at", models.DateTimeField(null=True)),
                ("read_at", models.DateTimeField(null=True)),
                ("is_push_sent", models.BooleanField(default=False)),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="messages",
                        to="chat.conversation",
                    ),
                ),
                (
                    "sender",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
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
        migrations.AddConstraint(
            model_name="conversation",
            constraint=models.UniqueConstraint(
                fields=("post", "helper"), name="conversation_unique_offer"
            ),
        ),
        migrations.AddConstraint(
            model_name="conversation",
            constraint=models.CheckConstraint(
                condition=models.Q(("requester", models.F("helper")), _negated=True),
                name="conversation_distinct_participants",
            ),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(fields=["read_at", "created_at"], name="message_unread_by_age"),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("conversation", "sequence_number"), name="message_unique_sequence_number"
            ),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("sender", "client_id"), name="message_unique_client_id"
            ),
        ),
    ]
