import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import type { User } from '@/api/types';
import { selectIsSupervisor, selectUser } from '@/features/auth/authSlice';
import { selectIsPaired } from '@/features/pairing/pairingSlice';
import { useAppSelector } from '@/store/hooks';

function getEntryRoute(user: User | null, isPaired: boolean): string {
  if (!user) return 'sign-in';
  if (user.mustChangePassword) return 'change-password';
  return isPaired ? '(tabs)' : 'check-in';
}

/** Decides who can open each route. A route that isn't listed here is open to everyone. */
export function RootNavigator(): ReactElement {
  const user = useAppSelector(selectUser);
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const isPaired = useAppSelector(selectIsPaired);
  const entryRoute = getEntryRoute(user, isPaired);
  const hasAccess = user !== null && !user.mustChangePassword;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasAccess} redirectTo={entryRoute}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="check-in" />
        <Stack.Screen name="order" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccess && isPaired} redirectTo={entryRoute}>
        <Stack.Screen name="scan" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={hasAccess && isSupervisor} redirectTo={entryRoute}>
        <Stack.Screen name="summary" />
        <Stack.Screen name="devices" />
        <Stack.Screen name="admin" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null} redirectTo={entryRoute}>
        <Stack.Screen name="change-password" />
      </Stack.Protected>
      <Stack.Protected guard={user === null} redirectTo={entryRoute}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
