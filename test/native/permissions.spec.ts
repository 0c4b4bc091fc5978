import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dipmark-prebuild-'));

function findMatches(relativePath: string, pattern: RegExp): string[] {
  const text = readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  return Array.from(text.matchAll(pattern), ([, match]) => match).sort();
}

// Prebuild edits package.json, so it runs in a copy.
before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

it('declares only the Android permissions that the app uses', () => {
  const permissions = findMatches(
    'android/app/src/main/AndroidManifest.xml',
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );

  assert.deepEqual(permissions, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

it('declares only the iOS permissions that the app uses', () => {
  assert.deepEqual(findMatches('ios/Dipmark/Info.plist', /<key>NS(\w+)UsageDescription</g), [
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibraryAdd',
  ]);
});

it('strips the development client’s local network permission from iOS release builds', () => {
  const buildPhases = findMatches(
    'ios/Dipmark.xcodeproj/project.pbxproj',
    /name = "\[Expo Dev Launcher\] (.*)"/g,
  );

  assert.deepEqual(buildPhases, ['Strip Local Network Keys for Release']);
});

it('declares no iOS background mode', () => {
  assert.deepEqual(findMatches('ios/Dipmark/Info.plist', /(UIBackgroundModes)/g), []);
});

it('locks iPhones to portrait and lets iPads rotate', () => {
  const lists = findMatches(
    'ios/Dipmark/Info.plist',
    /UISupportedInterfaceOrientations(.*?)<\/array>/gs,
  );

  assert.deepEqual(
    lists.map((list) => list.match(/~ipad|(?<=UIInterfaceOrientation)\w+/g)),
    [['Portrait'], ['~ipad', 'Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']],
  );
});
