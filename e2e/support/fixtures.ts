import { test as base } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FakeRecorder, type FakeRecorderOptions } from '../../dev/recorder/FakeRecorder';
import { TestServer } from '../../dev/stack/TestServer';
import type { Warehouse, WorkstationCredentials } from '../../dev/stack/Warehouse';
import { type Desktop, type DesktopOptions, launchDesktop } from './desktop';
import { launchPhone, type Phone, type PhoneOptions } from './phone';
import { startPreviewServer } from './previewServer';

export const SERVER_START_TIMEOUT_MS = 180_000;

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

interface TestFixtures {
  /** With `test.use({ hasHistory: true })`, `warehouse` has a week of scans with videos. */
  hasHistory: boolean;
  /** A new account for each test. */
  warehouse: Warehouse;
  /** "Packing desk 3" in `warehouse`. Offline until a recorder connects. */
  workstation: WorkstationCredentials;
  createTemporaryDirectory: () => Promise<string>;
  connectFakeRecorder: (options?: FakeRecorderOptions) => Promise<FakeRecorder>;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Opens a PC that has not been set up, or restarts the PC in `directory`. */
  openDesktop: (options?: DesktopOptions & { directory?: string }) => Promise<Desktop>;
  /** Opens the real recorder, set up as `workstation`. */
  openRecorder: (options?: DesktopOptions) => Promise<Desktop>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await TestServer.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  hasHistory: [false, { option: true }],

  warehouse: async ({ server, hasHistory }, provide) => {
    await provide(await server.createWarehouse({ hasHistory }));
  },

  workstation: async ({ warehouse }, provide) => {
    await provide(await warehouse.createWorkstation());
  },

  createTemporaryDirectory: async ({}, provide) => {
    const parentDirectory = await mkdtemp(path.join(tmpdir(), 'packreel-e2e-'));
    await provide(() => mkdtemp(parentDirectory + path.sep));
    await rm(parentDirectory, { recursive: true, force: true, maxRetries: 3 });
  },

  connectFakeRecorder: async ({ server, workstation }, provide) => {
    const recorder = new FakeRecorder(server.url, workstation);
    await provide((options = {}) => {
      recorder.options = options;
      return recorder.connect();
    });
    recorder.disconnect();
  },

  openPhone: async ({ server, previewUrl, createTemporaryDirectory }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const directory = await createTemporaryDirectory();
      const phone = await launchPhone({ apiUrl: server.url, previewUrl, directory }, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  openDesktop: async ({ server, createTemporaryDirectory }, provide) => {
    const desktops: Desktop[] = [];
    await provide(async ({ directory, ...options } = {}) => {
      directory ??= await createTemporaryDirectory();
      const desktop = await launchDesktop({ apiUrl: server.url, directory }, options);
      desktops.push(desktop);
      return desktop;
    });
    await Promise.all(desktops.map((desktop) => desktop.close()));
  },

  openRecorder: async ({ warehouse, workstation, openDesktop }, provide) => {
    const { account } = await warehouse.supervisor.getSession();
    await provide((options) =>
      openDesktop({ installation: { ...workstation, account }, ...options }),
    );
  },
});

export { expect } from '@playwright/test';
