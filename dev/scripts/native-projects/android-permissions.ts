import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, partition, uniq } from 'es-toolkit';
import { type AndroidManifest, XML } from 'expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';

const MANIFEST_FILE_NAME = 'AndroidManifest.xml';

/** Notifee declares its permissions in a prebuilt archive under libs/. */
function readArchivedManifests(sourceDir: string): string[] {
  const libsPath = path.join(sourceDir, 'libs');
  if (!existsSync(libsPath)) return [];
  return readdirSync(libsPath, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.aar'))
    .map((file) =>
      strFromU8(unzipSync(readFileSync(path.join(libsPath, file)))[MANIFEST_FILE_NAME]!),
    );
}

/** Returns the manifests of the Gradle project in `sourceDir`, its own first. */
export function readManifests(sourceDir: string): Promise<AndroidManifest[]> {
  const manifestPath = path.join(sourceDir, 'src/main', MANIFEST_FILE_NAME);
  const texts = [
    ...(existsSync(manifestPath) ? [readFileSync(manifestPath, 'utf8')] : []),
    ...readArchivedManifests(sourceDir),
  ];
  return Promise.all(texts.map((text) => XML.parseXMLAsync(text) as Promise<AndroidManifest>));
}

/** Merges permissions as Gradle does, except for libraries that Gradle would download. */
export async function listMergedPermissions(sourceDirs: string[]): Promise<string[]> {
  const manifests = (await Promise.all(sourceDirs.map(readManifests))).flat();
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const [removedNames = [], requestedNames = []] = partition(
    elements,
    (element) => element.$['tools:node'] === 'remove',
  ).map((group) => group.map((element) => element.$['android:name']));
  return uniq(difference(requestedNames, removedNames));
}
