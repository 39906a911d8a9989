from django.db import Error as DatabaseError
from django.db import connection

from neighborly.core.redis_client import is_redis_available


def list_unavailable_dependencies() -> list[str]:
    dependency_names = []
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        dependency_names.append("database")
    if not is_redis_available():
        dependency_names.append("redis")
    return dependency_names
