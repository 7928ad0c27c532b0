import type { SocketClient } from '@/api/socketClient';
import type { RecorderProtocol } from '@/api/socketProtocol';
import type { Schemas } from '@/api/types';
import { createLocalSdp, watchConnectionLoss } from '@/core/peerConnection';

import { Observable } from '../recorder/Observable';

export type LiveSocket = Pick<SocketClient<RecorderProtocol>, 'on' | 'request'>;

export interface LiveFeed {
  sessionId: string;
  userName: string;
  stream: MediaStream;
  peer: RTCPeerConnection;
}

/** Answers the paired phones' Live offers. It shares nothing with the recording pipeline. */
export class LiveReceiver {
  readonly feeds = new Observable<LiveFeed[]>([]);

  constructor(private readonly socket: LiveSocket) {}

  /** Returns a function that stops listening and ends every feed. */
  start(): () => void {
    const subscriptions = [
      this.socket.on('live:start', (offer) => {
        this.answerOffer(offer).catch(() => this.endFeed(offer.sessionId, 'failed'));
      }),
      this.socket.on('live:state', ({ id, state }) => {
        if (state === 'off' || state === 'failed') this.removeFeed(id);
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.feeds.get().forEach(({ sessionId }) => this.endFeed(sessionId, 'off'));
    };
  }

  endFeed(sessionId: string, state: 'off' | 'failed'): void {
    this.removeFeed(sessionId);
    // If the report is lost, the phone notices the closed connection.
    this.socket.request('live:state', { sessionId, state }).catch(() => undefined);
  }

  private async answerOffer(offer: Schemas['LiveOffer']): Promise<void> {
    const { sessionId, userName, iceServers } = offer;
    const peer = new RTCPeerConnection({ iceServers });
    const stream = new MediaStream();
    this.removeFeed(sessionId);
    this.feeds.set([...this.feeds.get(), { sessionId, userName, stream, peer }]);

    peer.addEventListener('track', ({ track }) => stream.addTrack(track));
    watchConnectionLoss(peer, () => this.endFeed(sessionId, 'failed'));
    await peer.setRemoteDescription({ type: 'offer', sdp: offer.sdp });
    await this.socket.request('live:answer', { sessionId, sdp: await createLocalSdp(peer) });
  }

  private removeFeed(sessionId: string): void {
    const feeds = this.feeds.get();
    feeds.find((feed) => feed.sessionId === sessionId)?.peer.close();
    this.feeds.set(feeds.filter((feed) => feed.sessionId !== sessionId));
  }
}
