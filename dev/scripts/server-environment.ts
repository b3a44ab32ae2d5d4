import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Returns the path of a program in the server's virtual environment. */
export function getServerProgram(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

export function exitUnlessServerIsInstalled(): void {
  if (existsSync(getServerProgram('flask'))) return;
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}
