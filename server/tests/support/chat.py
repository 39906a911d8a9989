from neighborly.core.events import get_user_room


def fetch_conversation(client, conversation):
    response = client.get(f"/conversations/{conversation.id}")
    assert response.status_code == 200, response.content
    return response.json()


def list_message_types(conversation):
    messages = conversation.messages.order_by("sequence_number")
    return [message.message_type for message in messages]


def get_last_message(conversation):
    return conversation.messages.latest("sequence_number")


def get_rooms(*users):
    return {get_user_room(user.id) for user in users}


def read_single_event(event_subscriber, name):
    [event] = [event for event in event_subscriber.read_events() if event.name == name]
    return event
