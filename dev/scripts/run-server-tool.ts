/** Runs a program of the server's virtual environment in server/, such as `pytest -q`. */
import { spawnSync } from 'node:child_process';

import {
  exitUnlessServerIsInstalled,
  getServerProgram,
  SERVER_DIRECTORY,
} from './server-environment';

exitUnlessServerIsInstalled();
const [program = 'python', ...programArguments] = process.argv.slice(2);
const result = spawnSync(getServerProgram(program), programArguments, {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (result.error) throw result.error;
process.exit(result.status ?? 1);
