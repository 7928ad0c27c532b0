import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Groups a directory's routes, so that one guard in `RootNavigator` covers them all. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
