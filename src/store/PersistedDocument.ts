import type { Services } from '@/services/types';

type StorageServices = Pick<Services, 'storage' | 'crashReporter'>;

/** A versioned JSON value under one storage key. Each write replaces it atomically. */
export class PersistedDocument<Data> {
  private lastWrite = Promise.resolve(true);
  private unwritten: { data: Data } | null = null;

  constructor(
    private readonly services: StorageServices,
    private readonly key: string,
    private readonly version: number,
  ) {}

  /** Returns null if there is no readable value. An unreadable one is kept under another key. */
  async load(): Promise<Data | null> {
    const { storage, crashReporter } = this.services;
    const text = await storage.getItem(this.key);
    if (text === null) return null;
    const document = parseDocument<Data>(text);
    if (document?.version === this.version) return document.data;
    crashReporter.recordError(
      new Error(`${this.key}: expected version ${this.version}, got ${document?.version}`),
    );
    await storage.setItem(`${this.key}.unreadable`, text);
    return null;
  }

  /**
   * Writes `data` after the write in progress, unless a later call replaces it first. Resolves to
   * whether the write succeeded.
   */
  save(data: Data): Promise<boolean> {
    if (this.unwritten) {
      this.unwritten.data = data;
      return this.lastWrite;
    }
    const unwritten = { data };
    this.unwritten = unwritten;
    this.lastWrite = this.lastWrite.then(() => {
      this.unwritten = null;
      return this.write(unwritten.data);
    });
    return this.lastWrite;
  }

  /** Resolves when every earlier `save` has finished. */
  async flush(): Promise<void> {
    await this.lastWrite;
  }

  private async write(data: Data): Promise<boolean> {
    const { storage, crashReporter } = this.services;
    try {
      await storage.setItem(this.key, JSON.stringify({ version: this.version, data }));
      return true;
    } catch (error) {
      crashReporter.recordError(error as Error);
      return false;
    }
  }
}

function parseDocument<Data>(text: string): { version: number; data: Data } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
