import type { KeyValueStorage, TokenStorage } from '@/services/types';

const TOKEN_KEY = 'sessionToken';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

/** Keeps the token unencrypted in `storage`. */
export class FakeTokenStorage implements TokenStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  getToken(): Promise<string | null> {
    return this.storage.getItem(TOKEN_KEY);
  }

  setToken(token: string): Promise<void> {
    return this.storage.setItem(TOKEN_KEY, token);
  }

  deleteToken(): Promise<void> {
    return this.storage.removeItem(TOKEN_KEY);
  }
}
