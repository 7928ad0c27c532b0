import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { appState } from '../appState';
import { createNetworkMonitor } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('network', () => {
  it('never probes the internet', () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('reports %j as %p', (state, expected) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

describe('app state', () => {
  it('reports the background and the return, but not a permission prompt', () => {
    const listener = jest.fn();
    AppState.currentState = 'active';
    appState.subscribe(listener);

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
