from rest_framework.views import APIView


class PublicAPIView(APIView):
    # With no authentication class, a stale token is ignored instead of refused.
    authentication_classes = ()
    permission_classes = ()
