"""What the development senders sent, kept in Redis so that every process sees it."""

import json
from dataclasses import dataclass
from typing import Any

from neighborly.core.redis_client import get_redis_client

MAX_RECORD_COUNT = 500


@dataclass(frozen=True)
class Recorder:
    redis_key: str
    recipient_field: str

    def add_record(self, record: dict[str, Any]) -> None:
        pipeline = get_redis_client().pipeline()
        pipeline.lpush(self.redis_key, json.dumps(record))
        pipeline.ltrim(self.redis_key, 0, MAX_RECORD_COUNT - 1)
        pipeline.execute()

    def list_records(self, recipient: str | None = None) -> list[dict[str, Any]]:
        """Return the records, newest first; only those sent to `recipient` if it is given."""
        records = [json.loads(item) for item in get_redis_client().lrange(self.redis_key, 0, -1)]
        if not recipient:
            return records
        return [record for record in records if record[self.recipient_field] == recipient]


sms_recorder = Recorder(redis_key="dev:sms", recipient_field="to")
push_recorder = Recorder(redis_key="dev:push", recipient_field="token")
mail_recorder = Recorder(redis_key="dev:mail", recipient_field="to")
