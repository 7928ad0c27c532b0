import { useEffect, useMemo, type ReactElement } from 'react';

import { useObservable } from '../recorder/useObservable';
import { LiveReceiver, type LiveSocket } from './LiveReceiver';
import { LiveTile } from './LiveTile';
import styles from './LiveViewer.module.css';

/** Shows each live phone's camera over the top right corner of its positioned parent. */
export function LiveViewer({ socket }: { socket: LiveSocket }): ReactElement {
  const receiver = useMemo(() => new LiveReceiver(socket), [socket]);
  const feeds = useObservable(receiver.feeds);

  useEffect(() => receiver.start(), [receiver]);

  return (
    <div className={styles.tiles}>
      {feeds.map((feed) => (
        <LiveTile
          key={feed.sessionId}
          feed={feed}
          onEnd={() => receiver.endFeed(feed.sessionId, 'off')}
        />
      ))}
    </div>
  );
}
