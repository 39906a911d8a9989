from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.conversations.serializers import (
    ConversationPageSerializer,
    ConversationQuerySerializer,
    ConversationSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    UnreadCountSerializer,
)
from neighborly.api.requests import AuthenticatedRequest, validate_query
from neighborly.chat.models import Conversation
from neighborly.chat.selectors import (
    get_conversation,
    get_unread_count,
    list_messages_after,
    list_messages_before,
)
from neighborly.core.serializers import serialize_instance
from neighborly.workflows.inbox import get_inbox_entry, get_inbox_page


class ConversationListView(APIView):
    @extend_schema(
        operation_id="listConversations",
        parameters=[ConversationQuerySerializer],
        responses=ConversationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(ConversationQuerySerializer, request)
        page = get_inbox_page(viewer=request.user, **query)
        return Response(serialize_instance(ConversationPageSerializer, page))


class ConversationView(APIView):
    @extend_schema(operation_id="getConversation", responses=ConversationSerializer)
    def get(self, request: AuthenticatedRequest, conversation_id: UUID) -> Response:
        entry = get_inbox_entry(viewer=request.user, conversation_id=conversation_id)
        return Response(serialize_instance(ConversationSerializer, entry))


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        unread_count = get_unread_count(request.user.id)
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: AuthenticatedRequest, conversation_id: UUID) -> Response:
        query = validate_query(MessageQuerySerializer, request)
        conversations = Conversation.objects.only("requester", "helper", "last_sequence_number")
        conversation = get_conversation(conversations, conversation_id, user_id=request.user.id)
        if "after_sequence_number" in query:
            page = list_messages_after(conversation, query["after_sequence_number"])
        else:
            page = list_messages_before(conversation, query.get("before_sequence_number"))
        return Response(serialize_instance(MessagePageSerializer, page))
