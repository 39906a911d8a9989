from dataclasses import asdict

from tests.factories.geo import TEL_AVIV


def submit_post(client, *, point=TEL_AVIV, **fields):
    body = {"category": "moving", "title": "Help carrying a sofa", "point": asdict(point)}
    return client.post("/posts", {**body, **fields})
