from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.fields import CoordinatesSerializer
from neighborly.api.neighborhoods.serializers import NeighborhoodSerializer
from neighborly.api.requests import validate_query
from neighborly.geo.points import Point
from neighborly.geo.selectors import find_nearest_locality

EMPTY_NEIGHBORHOOD = {"label": "", "neighborhood": "", "town": ""}


class NearestNeighborhoodView(APIView):
    @extend_schema(
        operation_id="getNearestNeighborhood",
        parameters=[CoordinatesSerializer],
        responses=NeighborhoodSerializer,
    )
    def get(self, request: Request) -> Response:
        """Name the area around a point. Every field is empty far from any town."""
        locality = find_nearest_locality(Point(**validate_query(CoordinatesSerializer, request)))
        return Response(NeighborhoodSerializer(locality or EMPTY_NEIGHBORHOOD).data)
