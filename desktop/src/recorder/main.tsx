import { renderPage } from '../renderPage';
import { App, type Screen } from './App';
import { ClipIndex } from './clips/ClipIndex';
import { acquireTabLock, detectEnvironmentFault, keepScreenAwake } from './environment';
import { Observable } from './Observable';
import { loadSettings } from './settings';
import { startRecorder } from './startRecorder';
import { reportEnvironmentFault } from './sync/reportEnvironmentFault';
import { isSetupRequested } from './urls';

const screen = new Observable<Screen | null>(null);

async function start(): Promise<Screen> {
  const fault = await detectEnvironmentFault();
  if (fault) {
    const installation = loadSettings().installation.get();
    if (installation) reportEnvironmentFault(installation, fault);
    return { name: 'blocked', reason: fault };
  }

  await acquireTabLock(() => screen.set({ name: 'blocked', reason: 'other_tab' }));
  navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`).catch(console.warn);
  const settings = loadSettings();
  const index = await ClipIndex.open();
  const installation = settings.installation.get();
  if (!installation || isSetupRequested()) return { name: 'setup', settings, index };

  // Asks the browser not to evict clips when the disk runs low. It may decline.
  void navigator.storage.persist();
  keepScreenAwake();
  return { name: 'recorder', recorder: await startRecorder(settings, installation, index) };
}

renderPage(<App screen={screen} />);
start().then(
  (startedScreen) => screen.set(startedScreen),
  (error: unknown) => {
    console.error('Starting the recorder failed', error);
    screen.set({ name: 'blocked', reason: 'start_failed' });
  },
);
