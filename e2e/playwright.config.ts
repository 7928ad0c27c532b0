import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { ARTIFACTS_DIRECTORY } from '../dev/stack/paths';
import { getLaunchOptions } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: 'screenshots/**',
  tsconfig: path.resolve(__dirname, '../tsconfig.json'),
  globalSetup: require.resolve('./support/globalSetup'),
  outputDir: path.join(ARTIFACTS_DIRECTORY, 'e2e'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Each test runs up to two browsers and a video encoder beside the server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
});
