"""Carries socket messages between server processes, through Redis."""

import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import RedisManager

from packreel.realtime.server import NAMESPACE

logger = logging.getLogger(__name__)

# The library's own delay doubles up to a minute, which outlasts a scan's 10 s timeout.
RESUBSCRIBE_DELAY_SEC = 0.5


class MessageQueueManager(RedisManager):  # type: ignore[misc]
    """Makes this process's clients reconnect after each gap in its subscription.

    Redis keeps no message for an absent subscriber, so a gap can swallow a status, a room change or
    a revocation. A client that reconnects is authenticated again and refetches its state.
    """

    def _listen(self) -> Iterator[bytes]:
        has_gap = False
        while True:
            try:
                with Redis.from_url(self.redis_url).pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        if message["type"] == "message":
                            yield message["data"]
                        elif has_gap:
                            self.server.start_background_task(self.disconnect_local_sockets)
                        # redis-py can resubscribe by itself, which only its confirmation reveals.
                        has_gap = True
            except RedisError as error:
                logger.error("message queue is unavailable: %s", error)
                has_gap = True
                time.sleep(RESUBSCRIBE_DELAY_SEC)

    def disconnect_local_sockets(self) -> None:
        for socket_id, _ in self.get_participants(NAMESPACE, None):
            self.server.disconnect(socket_id, namespace=NAMESPACE, ignore_queue=True)
