import { startPhone } from '@/testing/startPhone';

import { signOut } from '../authThunks';

it("labels crash reports with the user's id", async () => {
  const { server, services } = await startPhone();

  expect(services.crashReporter.userId).toBe(server.user.id);
});

it('removes the label on sign-out', async () => {
  const { store, services } = await startPhone();

  store.dispatch(signOut());

  expect(services.crashReporter.userId).toBeNull();
});
