import { execFileSync } from 'node:child_process';

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface ReactNativeModule {
  name: string;
  platforms: { android?: { sourceDir: string } | null };
}

function runAutolinking<Output>(projectRoot: string, command: string, platform: string): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { cwd: projectRoot, encoding: 'utf8' }));
}

export function listExpoModules(projectRoot: string, platform: 'android' | 'apple'): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>(projectRoot, 'resolve', platform).modules;
}

export function listAndroidLibraries(projectRoot: string): { name: string; sourceDir: string }[] {
  const { dependencies } = runAutolinking<{ dependencies: Record<string, ReactNativeModule> }>(
    projectRoot,
    'react-native-config',
    'android',
  );
  return [
    ...listExpoModules(projectRoot, 'android').flatMap(({ packageName, projects = [] }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDir })),
    ),
    ...Object.values(dependencies).flatMap(({ name, platforms }) =>
      platforms.android ? [{ name, sourceDir: platforms.android.sourceDir }] : [],
    ),
  ];
}
