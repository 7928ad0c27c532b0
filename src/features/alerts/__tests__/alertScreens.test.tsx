import { screen } from '@testing-library/react-native';

import { press, renderApp, runInApp } from '@/testing/renderApp';

import { createFakeServices } from '../../../../dev/services/createFakeServices';

const BANNER = 'Notifications are off. Sounds still play while the app is open.';

function openSettings(permission) {
  const services = createFakeServices();
  services.push.permission = permission;
  return renderApp({ url: '/settings', services });
}

it('shows a banner in Settings while notifications are denied', async () => {
  await openSettings('blocked');

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

it('removes the banner once the user allows notifications', async () => {
  await openSettings('askable');

  await press('Turn on');

  expect(screen.queryByText(BANNER)).toBeNull();
});

it('opens the order of a tapped notification', async () => {
  const { services, getPathname } = await renderApp();

  await runInApp(() => services.push.tapNotification('scan-1'));

  expect(getPathname()).toBe('/order/scan-1');
});

it('opens the order of the notification that launched the app, above Home', async () => {
  const services = createFakeServices();
  services.push.onOpen = (handler) => {
    handler('scan-1');
    return () => {};
  };

  const { getPathname } = await renderApp({ services });
  expect(getPathname()).toBe('/order/scan-1');

  await press('Back');
  expect(getPathname()).toBe('/');
});

it('tells of the scans that it has caught up on, and leads to Orders', async () => {
  const { server, getPathname } = await renderApp();
  await runInApp(() => {
    server.setReachable(false);
    server.addScan({ source: 'desktop', userId: null, status: 'saved' });
    server.setReachable(true);
  });
  expect(screen.getByText('1 scan while this phone was away')).toBeOnTheScreen();

  await press('View');

  expect(getPathname()).toBe('/orders');
});
