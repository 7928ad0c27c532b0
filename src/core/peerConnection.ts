// WebRTC rules that the phone and the desktop share.

/** An unreachable STUN or TURN server would otherwise hold back the local candidates. */
const ICE_GATHERING_TIMEOUT_MS = 2000;
/** A connection usually recovers from `disconnected` within this time after Wi-Fi roaming. */
const RECONNECT_TIMEOUT_MS = 4000;

function waitForIceGathering(peer: RTCPeerConnection): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ICE_GATHERING_TIMEOUT_MS);
    peer.addEventListener('icegatheringstatechange', () => {
      if (peer.iceGatheringState === 'complete') {
        clearTimeout(timer);
        resolve();
      }
    });
  });
}

/** Creates the offer or answer that is due, and returns its SDP with the ICE candidates in it. */
export async function createLocalSdp(peer: RTCPeerConnection): Promise<string> {
  await Promise.all([waitForIceGathering(peer), peer.setLocalDescription()]);
  if (!peer.localDescription) {
    throw new Error(`peer has no local description in state ${peer.signalingState}`);
  }
  return peer.localDescription.sdp;
}

/** Calls `onLost` when the connection fails, or stays disconnected. */
export function watchConnectionLoss(peer: RTCPeerConnection, onLost: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  peer.addEventListener('connectionstatechange', () => {
    clearTimeout(timer);
    if (peer.connectionState === 'failed' || peer.connectionState === 'closed') {
      onLost();
    } else if (peer.connectionState === 'disconnected') {
      timer = setTimeout(onLost, RECONNECT_TIMEOUT_MS);
    }
  });
}
