import type { Schemas } from '@/api/types';

import { createPageClient } from './http';

export async function signIn(
  credentials: Schemas['LoginRequest'],
): Promise<Schemas['LoginResponse']> {
  const client = createPageClient(null);
  return (await client.post<Schemas['LoginResponse']>('/auth/login', credentials)).data;
}

/** Never rejects: the caller discards `token` either way, and the session then expires unused. */
export async function signOut(token: string): Promise<void> {
  await createPageClient(token).post('/auth/logout', {}).catch(console.warn);
}
