/** Checks the iOS project that `expo prebuild` generated under the given project root. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';

import { listExpoModules } from './autolinking';

const REQUIRED_MODULES = ['billing', 'expo-sqlite', 'expo-widgets'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  // expo-dev-client adds this key, with a build phase that removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const APP_GROUP = /<string>group\.app\.tallyday<\/string>/;

const projectRoot = process.argv[2] ?? '.';

function readProjectFile(file: string): string {
  return readFileSync(path.join(projectRoot, 'ios', file), 'utf8');
}

const moduleNames = listExpoModules(projectRoot, 'apple').map(({ packageName }) => packageName);
assert.deepEqual(difference(REQUIRED_MODULES, moduleNames), []);

const infoPlist = readProjectFile('Tallyday/Info.plist');
assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), USAGE_DESCRIPTION_KEYS);
assert.doesNotMatch(
  infoPlist,
  /Allow \$\(PRODUCT_NAME\)/,
  'A usage description has its default text',
);
assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);

assert.match(readProjectFile('ExpoWidgetsTarget/index.swift'), /\bAgenda\(\)/);
assert.match(readProjectFile('Tallyday.xcodeproj/project.pbxproj'), /ExpoWidgetsTarget\.appex/);
assert.match(readProjectFile('Tallyday/Tallyday.entitlements'), APP_GROUP);
assert.match(readProjectFile('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUP);

console.log(`${path.join(projectRoot, 'ios')}: the modules, usage descriptions and widget match`);
