from tests.support.access import ANY_USER, CREW, Call, Rule
from tests.support.builders import PROPERTY_POSITION


def build_thread_rule(json=None):
    async def build_call(job):
        return Call({"thread_id": (await job.fetch_request())["threadId"]}, json)

    return Rule(ANY_USER, build_call)


RULES = {
    "list_threads": Rule(ANY_USER),
    "create_thread": Rule(ANY_USER),
    "get_thread": build_thread_rule(),
    "close_thread": build_thread_rule(),
    "reopen_thread": build_thread_rule(),
    "mark_thread_read": build_thread_rule({"sequence": 1}),
    "list_messages": build_thread_rule(),
    "send_message": build_thread_rule({"text": "Hello"}),
    "record_position": Rule(CREW, json=PROPERTY_POSITION),
    "get_tracking": Rule(ANY_USER),
    "list_notifications": Rule(ANY_USER),
    "mark_notifications_read": Rule(ANY_USER),
    "get_unread_counts": Rule(ANY_USER),
    "register_device": Rule(ANY_USER),
}
