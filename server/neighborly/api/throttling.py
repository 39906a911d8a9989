from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from neighborly.core.rate_limits import RateLimit, enforce_rate_limit

if TYPE_CHECKING:
    # rest_framework.views imports this module while it defines APIView.
    from rest_framework.views import APIView

WRITE_LIMIT = RateLimit("write", "120/minute")


class WriteRateThrottle(BaseThrottle):
    """Limits each user's writes to each view. Services add the stricter product limits.

    DRF's own throttles are not atomic, so they admit too many parallel requests.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS and request.user.is_authenticated:
            enforce_rate_limit(WRITE_LIMIT, f"{type(view).__name__}:{request.user.pk}")
        return True
