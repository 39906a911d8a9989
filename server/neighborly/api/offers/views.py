from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.conversations.serializers import ConversationSerializer
from neighborly.api.requests import AuthenticatedRequest
from neighborly.api.schema import describe_errors
from neighborly.workflows.inbox import get_inbox_entry
from neighborly.workflows.offers import offer_help


class OfferListView(APIView):
    @extend_schema(
        operation_id="createOffer",
        request=None,
        responses={
            200: ConversationSerializer,
            201: ConversationSerializer,
            **describe_errors(403, 409, 410),
        },
    )
    def post(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        """Open the caller's conversation on the post. A repeated offer answers 200."""
        conversation, is_created = offer_help(post_id=post_id, helper=request.user)
        entry = get_inbox_entry(viewer=request.user, conversation_id=conversation.id)
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(ConversationSerializer(entry).data, status=status)
