import type { ReactElement } from 'react';

import type { ClipIndex } from './clips/ClipIndex';
import { BlockedPage, type BlockedReason } from './components/BlockedPage';
import { RecorderContext } from './components/RecorderContext';
import { RecorderPage } from './components/RecorderPage';
import type { Observable } from './Observable';
import type { Settings } from './settings';
import { SetupPage } from './setup/SetupPage';
import type { Recorder } from './startRecorder';
import { useObservable } from './useObservable';

export type Screen =
  | { name: 'blocked'; reason: BlockedReason }
  | { name: 'setup'; settings: Settings; index: ClipIndex }
  | { name: 'recorder'; recorder: Recorder };

export function App(props: { screen: Observable<Screen | null> }): ReactElement | null {
  const screen = useObservable(props.screen);
  switch (screen?.name) {
    case undefined:
      return null;
    case 'blocked':
      return <BlockedPage reason={screen.reason} />;
    case 'setup':
      return <SetupPage settings={screen.settings} index={screen.index} />;
    case 'recorder':
      return (
        <RecorderContext value={screen.recorder}>
          <RecorderPage />
        </RecorderContext>
      );
  }
}
