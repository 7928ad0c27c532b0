import type { WorkstationFault } from '@/api/types';
import { resolveTimeZone } from '@/i18n/resolveTimeZone';

import { Camera } from './capture/Camera';
import type { OverlaySettings } from './capture/overlayText';
import { isAwaitingUpload } from './clips/clip';
import { readVideoFile, removeClipFile } from './clips/clipFiles';
import type { ClipIndex } from './clips/ClipIndex';
import { ClipRecorder } from './clips/ClipRecorder';
import { watchStorageLow } from './environment';
import { deriveObservable, Observable } from './Observable';
import { DesktopScanner } from './scanner/DesktopScanner';
import type { Installation, Settings } from './settings';
import { CheckInCodes } from './sync/CheckInCodes';
import { handleCommand } from './sync/handleCommand';
import { Reporter } from './sync/Reporter';
import { ServerClock } from './sync/ServerClock';
import { ServerConnection } from './sync/ServerConnection';
import { Uploader } from './sync/Uploader';
import { createTonePlayer, type PlayTone } from './tones';
import { startWorkers } from './workers';

/** The running parts that the page displays and controls. They live as long as the page. */
export interface Recorder {
  settings: Settings;
  installation: Observable<Installation>;
  overlaySettings: Observable<OverlaySettings>;
  fault: Observable<WorkstationFault | null>;
  clock: ServerClock;
  connection: ServerConnection;
  camera: Camera;
  index: ClipIndex;
  clipRecorder: ClipRecorder;
  scanner: DesktopScanner;
  uploader: Uploader;
  checkInCodes: CheckInCodes;
  playTone: PlayTone;
}

/** Connects the recorder's parts to each other and starts them. */
export async function startRecorder(
  settings: Settings,
  storedInstallation: Installation,
  index: ClipIndex,
): Promise<Recorder> {
  const installation = new Observable(storedInstallation);
  installation.subscribe((value) => settings.installation.set(value));
  const workstationId = storedInstallation.workstation.id;
  const playTone = createTonePlayer(settings.isSoundOn);
  const clock = new ServerClock(settings.pcClockErrorMs);
  const getServerTime = (): number => clock.getServerTime();
  const connection = new ServerConnection(installation, clock);
  const { api, isConnected } = connection;

  const overlaySettings = deriveObservable([installation, clock.offsetMs], () => ({
    workstationName: installation.get().workstation.name,
    timeZone: resolveTimeZone(installation.get().account.timeZone),
    clockOffsetMs: clock.offsetMs.get(),
  }));
  const { capture, runSession, writeVideo } = await startWorkers(
    overlaySettings.get(),
    (eventId, event) => clipRecorder.handleWriteEvent(eventId, event),
  );
  overlaySettings.subscribe((value) => void capture.setOverlaySettings(value));
  const camera = new Camera(navigator.mediaDevices, settings.camera, runSession);
  const hasCameraFault = (): boolean => camera.state.get().fault !== null;

  const clipRecorder: ClipRecorder = new ClipRecorder({
    index,
    capture,
    writeVideo,
    removeClipFile,
    getServerTime,
    getMaxLengthMs: () => installation.get().account.maxClipLengthSec * 1000,
    hasCameraFault,
    onFootageLost: () => playTone('error'),
  });
  const scanner = new DesktopScanner({
    recorder: clipRecorder,
    index,
    clock,
    workstationId,
    commandType: settings.commandType,
    isConnected,
    hasCameraFault,
    playTone,
  });

  const isStorageLow = watchStorageLow();
  const fault = deriveObservable([camera.state, isStorageLow, clipRecorder.isStorageFull], () => {
    const hasStorageFault = isStorageLow.get() || clipRecorder.isStorageFull.get();
    return camera.state.get().fault ?? (hasStorageFault ? 'storage_low' : null);
  });
  fault.subscribe(() => connection.sendState());

  const syncOptions = { index, api, isConnected, workstationId };
  const reporter = new Reporter({ ...syncOptions, getServerTime });
  const uploader = new Uploader({ ...syncOptions, readVideoFile, removeClipFile });
  const checkInCodes = new CheckInCodes(api, isConnected, getServerTime);
  connection.socket.on('check-in:used', checkInCodes.renew);

  clipRecorder.start();
  reporter.start();
  void camera.run();
  void uploader.run();
  void checkInCodes.run();
  connection.connect({
    onCommand: (command) => handleCommand(command, clipRecorder, clock),
    getState: () => ({
      fault: fault.get(),
      openEventIds: reporter.listOpenEventIds(),
      pendingUploadCount: index.clips.get().filter(isAwaitingUpload).length,
    }),
  });

  return {
    settings,
    installation,
    overlaySettings,
    fault,
    clock,
    connection,
    camera,
    index,
    clipRecorder,
    scanner,
    uploader,
    checkInCodes,
    playTone,
  };
}
