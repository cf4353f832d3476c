import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import appPackage from './package.json' with { type: 'json' };

const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

const introspection = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { android, ios } = JSON.parse(introspection)._internal.modResults;
const { manifest } = android.manifest;

function listLibraryPermissions(packageName) {
  const packageDirectory = path.join(import.meta.dirname, '../node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN);
  return Array.from(matches, ([, name]) => name);
}

function listMergedPermissions() {
  const names = new Set(Object.keys(appPackage.dependencies).flatMap(listLibraryPermissions));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}

test('the Android app has only the documented permissions', () => {
  assert.deepEqual(listMergedPermissions(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
});

test("Android's automatic backup is off", () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the iOS app has no entitlement', () => {
  assert.deepEqual(ios.entitlements, {});
});

test('Face ID is the only usage description on iOS', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  assert.deepEqual(descriptions, [
    ['NSFaceIDUsageDescription', 'Unlock Stillspark without your PIN.'],
  ]);
});
