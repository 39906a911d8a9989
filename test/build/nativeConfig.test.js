import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { copyPrebuildInputs, createTemporaryDirectory, runExpo } from './releaseProject';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/NeighborlyHelp/Info.plist';

const projectDirectory = createTemporaryDirectory();

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listMatches(filePath, pattern) {
  return Array.from(readProjectFile(filePath).matchAll(pattern), (match) => match[1]).sort();
}

beforeAll(() => {
  copyPrebuildInputs(projectDirectory);
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('opens verified post links', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toMatch(
      /autoVerify="true".*scheme="https" android:host="help.example.org" android:pathPrefix="\/p\/"/s,
    );
  });

  test('opens the custom scheme', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:scheme="neighborlyhelp"');
  });

  test('supports a right-to-left layout', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:supportsRtl="true"');
  });

  test('has the Google Maps key', () => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:value="test-maps-key"');
  });

  test('declares only the permissions that the app uses', () => {
    const grantedPermissionPattern = /android\.permission\.(\w+)"(?! tools:node="remove")/g;

    expect(listMatches(ANDROID_MANIFEST_PATH, grantedPermissionPattern)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the Hebrew app name', () => {
    expect(readProjectFile('android/app/src/main/res/values-b+he/strings.xml')).toContain(
      'עזרה שכונתית',
    );
  });
});

describe('iOS', () => {
  test('opens universal post links', () => {
    expect(readProjectFile('ios/NeighborlyHelp/NeighborlyHelp.entitlements')).toContain(
      'applinks:help.example.org',
    );
  });

  test('opens the custom scheme', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toContain('<string>neighborlyhelp</string>');
  });

  test('leaves the layout direction to the language setting', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('ExpoLocalization_supportsRTL');
  });

  test('declares only the permissions that the app uses', () => {
    expect(listMatches(INFO_PLIST_PATH, /NS(\w+)UsageDescription/g)).toEqual([
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });

  test.each([
    'CFBundleDisplayName',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has %s in Hebrew', (key) => {
    expect(readProjectFile('ios/NeighborlyHelp/Supporting/he.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}"? = "[א-ת]`),
    );
  });
});

test('an Android build requires GOOGLE_MAPS_API_KEY', () => {
  const cwd = path.join(projectDirectory, 'without-key');
  copyPrebuildInputs(cwd);
  const options = { cwd, variables: { GOOGLE_MAPS_API_KEY: '' } };

  expect(() => runExpo(['prebuild', '--no-install', '--platform', 'android'], options)).toThrow(
    'GOOGLE_MAPS_API_KEY must be set',
  );
});
