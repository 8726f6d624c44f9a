// Exports the browser preview, then runs the server and the stand-ins on an empty database.
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { E2E_STACK } from './stack';
import {
  buildEnvironment,
  checkPortsAreFree,
  exitWithError,
  getDataDirectory,
  getPorts,
  listServerCommands,
  REPOSITORY_ROOT,
  runCommands,
  runPython,
} from '../../dev/stack';

const PREVIEW_PROJECT = path.join(REPOSITORY_ROOT, 'dev/preview');

async function startStack(): Promise<void> {
  await checkPortsAreFree(Object.values(getPorts(E2E_STACK.basePort)));
  rmSync(getDataDirectory(E2E_STACK.name), { recursive: true, force: true });
  const environment = {
    ...buildEnvironment(E2E_STACK),
    PREVIEW_DIRECTORY: path.join(PREVIEW_PROJECT, 'dist'),
  };
  runPython(environment, 'dev.server.prepare', '--reset');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_PROJECT,
    stdio: 'inherit',
  });
  await runCommands(environment, listServerCommands(E2E_STACK));
}

startStack().catch(exitWithError);
