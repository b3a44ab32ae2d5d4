/** Fails when one of the given source maps lists a module from dev/. */
import { readFileSync } from 'node:fs';

for (const mapPath of process.argv.slice(2)) {
  // Expo writes each source's path from the project root, with a leading slash.
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/index.ts')) throw new Error(`${mapPath} does not list /index.ts`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) throw new Error(`${mapPath} lists ${devSources.join(', ')}`);
  console.log(`${mapPath}: ${sources.length} modules, none from dev/`);
}
