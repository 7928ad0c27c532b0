import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import { Observable } from '../Observable';
import { isComplete, type Clip } from './clip';

const DATABASE_NAME = 'packreel-recorder';
const DATABASE_VERSION = 1;
/** Kept for the list of recent clips, and to recognize a redelivered command. */
const MAX_COMPLETE_CLIP_COUNT = 50;

interface RecorderDatabase extends DBSchema {
  clips: { key: string; value: Clip };
}

/**
 * The clips on this PC, oldest scan first. A change is visible at once, so that a status report
 * never waits for the disk; its promise resolves to whether it was stored.
 */
export class ClipIndex {
  readonly clips: Observable<readonly Clip[]>;

  private constructor(
    private readonly database: IDBPDatabase<RecorderDatabase>,
    storedClips: Clip[],
  ) {
    this.clips = new Observable(sortClips(storedClips));
  }

  static async open(): Promise<ClipIndex> {
    const database = await openDB<RecorderDatabase>(DATABASE_NAME, DATABASE_VERSION, {
      upgrade: (database) => database.createObjectStore('clips', { keyPath: 'eventId' }),
    });
    return new ClipIndex(database, await database.getAll('clips'));
  }

  find(eventId: string): Clip | undefined {
    return this.clips.get().find((clip) => clip.eventId === eventId);
  }

  add(clip: Clip): Promise<boolean> {
    const clips = sortClips([...this.clips.get(), clip]);
    const expiredClips = clips.filter(isComplete).slice(0, -MAX_COMPLETE_CLIP_COUNT);
    const write = this.write(clip, expiredClips);
    this.clips.set(clips.filter((other) => !expiredClips.includes(other)));
    return write;
  }

  async update(eventId: string, changes: Partial<Clip>): Promise<boolean> {
    const previous = this.find(eventId);
    if (!previous) return false;
    const clip = { ...previous, ...changes };
    // Queued before subscribers run, since an update that they make must be stored after this one.
    const write = this.write(clip, []);
    this.clips.set(this.clips.get().map((other) => (other === previous ? clip : other)));
    return write;
  }

  private async write(clip: Clip, expiredClips: Clip[]): Promise<boolean> {
    try {
      const { store, done } = this.database.transaction('clips', 'readwrite', {
        durability: 'strict',
      });
      const deletions = expiredClips.map(({ eventId }) => store.delete(eventId));
      await Promise.all([store.put(clip), ...deletions, done]);
      return true;
    } catch (error) {
      console.error(`Storing clip ${clip.eventId} failed`, error);
      return false;
    }
  }
}

function sortClips(clips: Clip[]): readonly Clip[] {
  return clips.toSorted((first, second) => first.createdAt - second.createdAt);
}
