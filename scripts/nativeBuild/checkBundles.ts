import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

export const MAX_BUNDLE_MB = 6.5;
const PLATFORMS = ['android', 'ios'] as const;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//;

type Platform = (typeof PLATFORMS)[number];

interface Bundle {
  platform: Platform;
  /** Hermes bytecode, without the debug information that the source map holds. */
  sizeMb: number;
  /** Paths from the project root, with a leading slash. */
  sources: string[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the production bundle of each platform. */
export async function exportBundles(outputDirectory: string): Promise<Bundle[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArgs = ['--source-maps', '--output-dir', outputDirectory];
  await runExpo(PROJECT_ROOT, ['export', ...platformArgs, ...outputArgs]);
  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );

  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    return { platform, sizeMb: statSync(bundlePath).size / 1_000_000, sources };
  });
}

/** Checks that a production bundle can't be built without the server's address. */
export async function checkApiUrlIsRequired(outputDirectory: string): Promise<void> {
  await assert.rejects(
    runExpo(PROJECT_ROOT, ['export', '--output-dir', outputDirectory], ''),
    /EXPO_PUBLIC_API_URL/,
  );
}

/** Checks the production bundles' size, and that they hold no development code. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  for (const { platform, sizeMb, sources } of await exportBundles(outputDirectory)) {
    assert(sources.includes('/index.ts'), `the ${platform} source map must list /index.ts`);
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    assert(devSources.length === 0, `the ${platform} bundle holds ${devSources.join(', ')}`);

    const summary = `${platform} bundle: ${sizeMb.toFixed(2)} MB (limit ${MAX_BUNDLE_MB} MB)`;
    assert(sizeMb <= MAX_BUNDLE_MB, summary);
    console.log(`${summary}, no development code`);
  }
}
