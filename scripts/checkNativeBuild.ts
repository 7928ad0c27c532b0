// Checks what can be checked of the phone builds without a mobile SDK. Leaves the tree unchanged.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkApiUrlIsRequired, checkBundles } from './nativeBuild/checkBundles';
import { checkDefaultProjects, checkFirebaseProjects } from './nativeBuild/checkProjects';

async function main(): Promise<void> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'packreel-native-'));
  try {
    await checkDefaultProjects(path.join(workDirectory, 'default'));
    await checkFirebaseProjects(path.join(workDirectory, 'firebase'));
    await checkApiUrlIsRequired(path.join(workDirectory, 'unconfigured'));
    await checkBundles(path.join(workDirectory, 'bundles'));
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
