"""Delivery between separate `jacaranda serve` processes that share a database."""

from contextlib import AsyncExitStack

from tests.support.harness import read_body
from tests.support.production import SUPPORT_EMAIL, open_deployment
from tests.support.sockets import SocketServer


async def test_message_and_push_reach_a_socket_on_another_process(tmp_path):
    async with AsyncExitStack() as stack:
        deployment = await stack.enter_async_context(open_deployment(tmp_path))
        await deployment.run_command("migrate")
        await deployment.create_support_user()
        owner_server = await stack.enter_async_context(deployment.run_server())
        agent_server = await stack.enter_async_context(deployment.run_server())
        owner = await owner_server.sign_up("karin@example.com")
        agent = await agent_server.sign_in(SUPPORT_EMAIL)
        thread_id = read_body(await owner.post("/threads", {"subject": "Keys"}))["id"]
        socket_server = SocketServer(owner_server.client.base_url.port, stack)
        client = await socket_server.join_thread(owner, thread_id)

        await agent.post(f"/threads/{thread_id}/messages", {"text": "They have arrived"})

        assert (await client.receive_frame("message"))["text"] == "They have arrived"
        assert (await client.receive_frame("notification"))["body"] == "They have arrived"
        assert owner.token not in owner_server.log_path.read_text()
