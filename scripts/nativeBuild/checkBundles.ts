import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BUNDLE_MB = 6.5;
/** A source map lists paths from the project root. */
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports the production bundles, and checks their size and that they hold no development code. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(PROJECT_ROOT, [
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    assert(sources.includes('/index.ts'), `the ${platform} source map must list /index.ts`);
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
      `the ${platform} bundle must hold no development code`,
    );

    const sizeMb = statSync(bundlePath).size / 1_000_000;
    const summary = `${platform} bundle: ${sizeMb.toFixed(2)} MB (limit ${MAX_BUNDLE_MB} MB)`;
    assert(sizeMb <= MAX_BUNDLE_MB, summary);
    console.log(`${summary}, no development code`);
  }
}
