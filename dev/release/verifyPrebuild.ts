import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';

const EXPECTED_ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

function verifyAndroidProject(manifest: string, gradleProperties: string): void {
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  assert.match(manifest, /android:supportsPictureInPicture="true"/);
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  // Split screen needs a resizable activity, and a restart for a new size would close the stream.
  assert.doesNotMatch(manifest, /android:resizeableActivity="false"/);
  for (const change of ['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']) {
    assert.match(manifest, new RegExp(`android:configChanges="[^"]*\\b${change}\\b`));
  }
  assert.match(manifest, /android:allowBackup="false"/);
  // Android 12 ignores allowBackup for device-to-device transfers; these rules cover them.
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(manifest, /android:scheme="content" android:mimeType="audio\/x-mpegurl"/);
  assert.match(gradleProperties, /^android\.minSdkVersion=26$/m);
  assert.deepEqual(
    listMatches(manifest, /<uses-permission android:name="[\w.]*\.(\w+)"\/>/g),
    EXPECTED_ANDROID_PERMISSIONS
  );
}

function verifyIosProject(infoPlist: string, appDelegate: string): void {
  assert.match(appDelegate, /URLCache\(memoryCapacity: 0, diskCapacity: 0/);
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  const plist = infoPlist.replace(/>\s+</g, '><');
  // Any other key in this dictionary cancels NSAllowsArbitraryLoads.
  assert.match(
    plist,
    /NSAppTransportSecurity<\/key><dict><key>NSAllowsArbitraryLoads<\/key><true\/><\/dict>/
  );
  // The app deletes a file that another app passes, so iOS must pass a copy.
  assert.match(plist, /LSSupportsOpeningDocumentsInPlace<\/key><false\/>/);
  // Picture-in-picture requires the audio background mode.
  assert.match(plist, /UIBackgroundModes<\/key><array><string>audio<\/string><\/array>/);
  // The status bar options of react-native-screens require it.
  assert.match(plist, /UIViewControllerBasedStatusBarAppearance<\/key><true\/>/);
  for (const orientation of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
    assert.match(plist, new RegExp(`<string>UIInterfaceOrientation${orientation}</string>`));
  }
  assert.deepEqual(listMatches(plist, /<key>(\w+)UsageDescription</g), ['NSLocalNetwork']);
}

/** Split View and Stage Manager require a launch storyboard and all four orientations. */
function verifyIpadMultitasking(infoPlist: string, xcodeProject: string): void {
  assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2";/);
  assert.match(infoPlist, /UIRequiresFullScreen<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<key>UILaunchStoryboardName<\/key>/);
  const [orientations = ''] = listMatches(infoPlist, /Orientations~ipad<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(listMatches(orientations, /UIInterfaceOrientation(\w+)/g).sort(), [
    'LandscapeLeft',
    'LandscapeRight',
    'Portrait',
    'PortraitUpsideDown',
  ]);
}

/** Without `buildFromSource`, Android links a prebuilt expo-video that lacks the patch. */
function verifyAutolinking(): void {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }
  );
  assert.deepEqual(JSON.parse(output).configuration, { buildFromSource: ['expo-video'] });
}

const directory = createTemporaryDirectory();
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
}
symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
runExpo(directory, ['prebuild', '--no-install']);

const readGeneratedFile = (filePath: string) =>
  readFileSync(path.join(directory, filePath), 'utf8');
verifyAndroidProject(
  readGeneratedFile('android/app/src/main/AndroidManifest.xml'),
  readGeneratedFile('android/gradle.properties')
);
verifyIosProject(
  readGeneratedFile('ios/Seyir/Info.plist'),
  readGeneratedFile('ios/Seyir/AppDelegate.swift')
);
verifyIpadMultitasking(
  readGeneratedFile('ios/Seyir/Info.plist'),
  readGeneratedFile('ios/Seyir.xcodeproj/project.pbxproj')
);
verifyAutolinking();
console.log('The generated Android and iOS projects have the expected settings.');
