from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from neighborly.core.errors import DomainError

THREAD_COUNT = 20


def run_concurrently(functions):
    """Start `functions` together, one thread each. Return each one's result or DomainError.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            barrier.wait()
            return function()
        except DomainError as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_instances(results, result_type):
    return sum(isinstance(result, result_type) for result in results)
