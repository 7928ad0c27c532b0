import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';

import { ordersApi } from '@/api/endpoints/ordersApi';
import { useServices } from '@/services';
import { useAppDispatch } from '@/store/hooks';

import { useSilentPlayer } from '../SilentVideo';

export interface Playback {
  player: VideoPlayer;
  state: 'idle' | 'started' | 'failed';
  start: () => void;
  retry: () => void;
}

async function resumeWithSource(player: VideoPlayer, url: string): Promise<void> {
  const positionSec = player.currentTime;
  await player.replaceAsync(url);
  player.currentTime = positionSec;
}

/**
 * Plays a scan's video. A new signature in `path` doesn't interrupt it: the player changes its URL
 * only after the old one has failed, and continues at the same position.
 */
export function usePlayback(scanId: string, path: string): Playback {
  const { apiUrl } = useServices();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const loadedPath = useRef(path);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const player = useSilentPlayer(path);

  async function fetchCurrentPath(): Promise<string> {
    const { initiate } = ordersApi.endpoints.getScanDetail;
    const { data } = await dispatch(initiate(scanId, { forceRefetch: true, subscribe: false }));
    return data?.video?.url ?? loadedPath.current;
  }

  async function loadPath(newPath: string, shouldPlay: boolean): Promise<void> {
    loadedPath.current = newPath;
    setHasFailed(false);
    await resumeWithSource(player, apiUrl + newPath);
    if (shouldPlay) player.play();
    else player.pause();
  }

  async function recoverFromError(): Promise<void> {
    const currentPath = await fetchCurrentPath();
    if (currentPath === loadedPath.current) setHasFailed(true);
    else await loadPath(currentPath, hasStarted && isFocused);
  }

  async function reload(): Promise<void> {
    setHasStarted(true);
    await loadPath(await fetchCurrentPath(), true);
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') recoverFromError().catch(() => setHasFailed(true));
  });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  const progressState = hasStarted ? 'started' : 'idle';
  return {
    player,
    state: hasFailed ? 'failed' : progressState,
    start() {
      setHasStarted(true);
      player.play();
    },
    retry: () => void reload().catch(() => setHasFailed(true)),
  };
}
