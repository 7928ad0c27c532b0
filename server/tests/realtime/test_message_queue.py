from unittest.mock import MagicMock, call

import pytest
from redis import ConnectionError as RedisConnectionError

from packreel.realtime import message_queue
from packreel.realtime.message_queue import MessageQueueManager

CONFIRMATION = {"type": "subscribe", "data": 1}
MESSAGE = {"type": "message", "data": b"{}"}


@pytest.fixture
def subscription(monkeypatch):
    redis = MagicMock()
    monkeypatch.setattr(message_queue, "Redis", redis)
    monkeypatch.setattr(message_queue, "RESUBSCRIBE_DELAY_SEC", 0)
    return redis.from_url().pubsub().__enter__()


@pytest.fixture
def manager():
    manager = MessageQueueManager()
    manager.set_server(MagicMock(start_background_task=lambda task: task()))
    manager.basic_enter_room("socket-1", "/", None, eio_sid="engine-1")
    return manager


def test_first_subscription_keeps_clients_connected(manager, subscription):
    subscription.listen.return_value = [CONFIRMATION, MESSAGE]

    assert next(manager._listen()) == b"{}"
    assert manager.server.disconnect.mock_calls == []


@pytest.mark.parametrize(
    "listen_results",
    [
        pytest.param([RedisConnectionError(), [CONFIRMATION, MESSAGE]], id="after an error"),
        pytest.param([[CONFIRMATION, CONFIRMATION, MESSAGE]], id="inside redis-py"),
    ],
)
def test_resubscription_disconnects_clients(manager, subscription, listen_results):
    subscription.listen.side_effect = listen_results

    assert next(manager._listen()) == b"{}"
    assert manager.server.disconnect.mock_calls == [
        call("socket-1", namespace="/", ignore_queue=True)
    ]
