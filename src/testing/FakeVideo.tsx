// Replaces expo-video in rendered tests.
import { useEffect, useState } from 'react';
import { View } from 'react-native';

type Listener = (payload: object) => void;

class FakeVideoPlayer {
  playing = false;
  currentTime = 0;
  private readonly listeners = new Set<{ name: string; listener: Listener }>();

  constructor(public source: string) {}

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  async replaceAsync(source: string): Promise<void> {
    this.source = source;
    this.currentTime = 0;
  }

  addListener(name: string, listener: Listener): { remove(): void } {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  /** Reports that the source can't be loaded. */
  fail(): void {
    this.playing = false;
    for (const { name, listener } of this.listeners) {
      if (name === 'statusChange') listener({ status: 'error' });
    }
  }
}

/** The mounted players, oldest first. */
export const fakePlayers: FakeVideoPlayer[] = [];

export function useVideoPlayer(
  source: string,
  setup?: (player: FakeVideoPlayer) => void,
): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    fakePlayers.push(player);
    return () => void fakePlayers.splice(fakePlayers.indexOf(player), 1);
  }, [player]);
  return player;
}

export const VideoView = View;
