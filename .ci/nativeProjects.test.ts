// Generates the iOS and Android projects of a release, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { version } from '../package.json';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'src/constants/palettes.json'];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Sadyba/Info.plist';
const ENTITLEMENTS = 'ios/Sadyba/Sadyba.entitlements';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sadyba-prebuild-'));

function readProjectFile(name: string): string {
  return readFileSync(path.join(projectDirectory, name), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => String(match[1])).sort();
}

before(() => {
  for (const name of PROJECT_FILES) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  writeFileSync(path.join(projectDirectory, 'firebase.json'), '{}');
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_SERVICES_FILE: './firebase.json',
      BUILD_REVISION: '7',
    },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the Android manifest adds only the permissions that the app uses', () => {
  const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;

  assert.deepEqual(listMatches(readProjectFile(MANIFEST), pattern), [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS explains only the permissions that the app uses', () => {
  assert.deepEqual(listMatches(readProjectFile(INFO_PLIST), /<key>NS(\w+)UsageDescription/g), [
    'Camera',
    'FaceID',
    // The development client's, which a build phase removes from a release.
    'LocalNetwork',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
});

test('iOS has the entitlements for push, time-sensitive alerts and links', () => {
  assert.deepEqual(listMatches(readProjectFile(ENTITLEMENTS), /<key>(.+)<\/key>/g), [
    'aps-environment',
    'com.apple.developer.associated-domains',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('both platforms open invite links of the server', () => {
  assert.match(readProjectFile(ENTITLEMENTS), /applinks:api\.example\.com/);
  assert.match(readProjectFile(MANIFEST), /host="api\.example\.com" android:pathPrefix="\/join\/"/);
});

test('both platforms bundle the siren', () => {
  assert.match(readProjectFile('ios/Sadyba.xcodeproj/project.pbxproj'), /siren\.wav in Resources/);
  assert.match(readProjectFile('android/app/src/main/res/raw/siren.wav'), /^RIFF/);
});

test('Android names a default notification channel', () => {
  const pattern = /default_notification_channel_id" android:value="default"/;

  assert.match(readProjectFile(MANIFEST), pattern);
});

test('the app creates every Android channel that the server sends to', () => {
  const gateway = readFileSync('server/sadyba/integrations/push_gateway.py', 'utf8');
  const serverChannels = new Set(listMatches(gateway, /PushStyle\.\w+: "(\w+)"/g));
  const app = readFileSync('src/services/device/push.ts', 'utf8');

  assert.deepEqual(listMatches(app, /setNotificationChannelAsync\('(\w+)'/g), [...serverChannels]);
});

test('the build numbers follow from the version and BUILD_REVISION', () => {
  const digits = version.split('.').map((part) => part.padStart(2, '0'));
  const buildNumber = Number(`${digits.join('')}07`);

  assert.match(
    readProjectFile('android/app/build.gradle'),
    RegExp(`versionCode ${buildNumber}\\b`),
  );
  assert.match(
    readProjectFile(INFO_PLIST),
    RegExp(`CFBundleVersion</key>\\s*<string>${buildNumber}<`),
  );
});
