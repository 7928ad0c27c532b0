import assert from 'node:assert/strict';
import { cpSync, existsSync, globSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { TONES } from '../../src/services/types';
import { PROJECT_ROOT, runExpo } from './runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
  'src/i18n/locales',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_REMOTE_MESSAGING',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PROMPTS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

/** Runs `expo prebuild` on a copy of its inputs, plus `extraFiles` (contents by file name). */
async function prebuild(directory: string, extraFiles: Record<string, string> = {}): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  for (const [fileName, contents] of Object.entries(extraFiles)) {
    writeFileSync(path.join(directory, fileName), contents);
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(directory, ['prebuild', '--no-install']);
}

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

function assertExists(...segments: string[]): void {
  assert(existsSync(path.join(...segments)), `prebuild must generate ${segments.at(-1)}`);
}

/** Merges the app's and the packages' permissions as Gradle would, without Maven dependencies. */
async function getMergedPermissions(appManifestPath: string): Promise<string[]> {
  const packageManifestPaths = globSync(
    path.join(PROJECT_ROOT, 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'),
  );
  const manifests = await Promise.all(
    [appManifestPath, ...packageManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removedEntries = entries.filter((entry) => entry.$['tools:node'] === 'remove');

  const names = new Set(entries.map((entry) => entry.$['android:name']));
  removedEntries.forEach((entry) => names.delete(entry.$['android:name']));
  return [...names].sort();
}

async function checkAndroidProject(directory: string): Promise<void> {
  const sourceDirectory = path.join(directory, 'android/app/src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(await getMergedPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

  const manifest = readText(manifestPath);
  assert.match(manifest, /RNBackgroundActionsTask"[^>]*foregroundServiceType="remoteMessaging"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  assertExists(sourceDirectory, 'res/drawable-mdpi/notification_icon.png');
  TONES.forEach((tone) => assertExists(sourceDirectory, `res/raw/${tone}.wav`));
}

function checkIosProject(directory: string): void {
  const sourceDirectory = path.join(directory, 'ios/Packreel');
  const infoPlist = readText(sourceDirectory, 'Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_PROMPTS);
  assert.doesNotMatch(infoPlist, /NSAllows\w+<\/key>\s*<true\/>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.doesNotMatch(readText(sourceDirectory, 'Packreel.entitlements'), /aps-environment/);

  const xcodeProject = readText(directory, 'ios/Packreel.xcodeproj/project.pbxproj');
  TONES.forEach((tone) => assert.match(xcodeProject, new RegExp(`${tone}\\.wav in Resources`)));

  const promptFiles = globSync(path.join(sourceDirectory, 'Supporting/*.lproj/InfoPlist.strings'));
  const translations = globSync(path.join(directory, 'src/i18n/locales/*/permissions.json'));
  assert.equal(promptFiles.length, translations.length, 'each language needs an InfoPlist.strings');
}

export async function checkDefaultProjects(directory: string): Promise<void> {
  await prebuild(directory);
  await checkAndroidProject(directory);
  checkIosProject(directory);
  assert.doesNotMatch(readText(directory, 'ios/Packreel/AppDelegate.swift'), /Firebase/);
  console.log('native projects: permissions, sounds, prompts and foreground service are in place');
}

export async function checkFirebaseProjects(directory: string): Promise<void> {
  await prebuild(directory, {
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  });
  assert.match(
    readText(directory, 'android/app/build.gradle'),
    /com\.google\.firebase\.crashlytics/,
  );
  assert.match(
    readText(directory, 'ios/Packreel/AppDelegate.swift'),
    /import FirebaseCore.*FirebaseApp\.configure\(\)/s,
  );
  console.log('native projects with Firebase: Crashlytics is configured');
}
