from dataclasses import asdict

from tests.factories.geo import TEL_AVIV


def build_post_body(*, point=TEL_AVIV, **fields):
    return {"category": "moving", "title": "Help carrying a sofa", "point": asdict(point), **fields}


def submit_post(client, **fields):
    return client.post("/posts", build_post_body(**fields))
