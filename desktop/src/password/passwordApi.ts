import type { Schemas } from '@/api/types';

import { createPageClient } from '../http';

export type TokenOwner = Schemas['PasswordTokenOwner'];

export async function fetchTokenOwner(token: string): Promise<TokenOwner> {
  const client = createPageClient(null);
  return (await client.post<TokenOwner>('/auth/password-token/lookup', { token })).data;
}

export async function redeemToken(request: Schemas['PasswordTokenRedemption']): Promise<void> {
  await createPageClient(null).post('/auth/password-token/redeem', request);
}
