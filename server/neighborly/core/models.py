from django.db import models


class OutboxTask(models.Model):
    """A Celery task that was committed with the write that caused it, and has not yet succeeded."""

    name = models.CharField(max_length=200)
    # In Celery's own JSON encoding, which preserves UUIDs.
    encoded_kwargs = models.TextField()
    retry_count = models.PositiveSmallIntegerField(default=0)
    retry_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.name
