import { FakeServer } from '@/testing/FakeServer';

export const SESSION = { id: 'live-1', state: 'connecting', iceServers: [] };

/** A server that opens Live sessions, and whose desktop answers each offer. */
export function createLiveServer() {
  const server = new FakeServer();
  server.http.onPost('/live').reply(201, SESSION);
  server.socket.handlers['live:state'] = ({ state }) => ({ ...SESSION, state });
  server.socket.handlers['live:start'] = ({ sessionId }) =>
    server.socket.emit('live:answer', { sessionId, sdp: 'answer-sdp' });
  return server;
}
