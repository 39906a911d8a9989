from django.db import Error as DatabaseError
from django.db import connection
from redis import RedisError

from neighborly.core.redis_client import get_redis_client


def list_unavailable_dependencies() -> list[str]:
    dependency_names = []
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        dependency_names.append("database")
    try:
        get_redis_client().ping()
    except RedisError:
        dependency_names.append("redis")
    return dependency_names
