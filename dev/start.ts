import { networkInterfaces } from 'node:os';

import {
  buildEnvironment,
  checkPortsAreFree,
  exitWithError,
  getDevStackOptions,
  getPorts,
  listServerCommands,
  runCommands,
  runPython,
} from './stack';

const METRO_PORT = 8081;

function findLocalAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    '127.0.0.1'
  );
}

async function startDevelopment(): Promise<void> {
  const options = getDevStackOptions(process.env.PUBLIC_HOST ?? findLocalAddress());
  const ports = getPorts(options.basePort);
  const environment = buildEnvironment(options);
  await checkPortsAreFree([...Object.values(ports), METRO_PORT]);
  runPython(environment, 'dev.server.prepare', ...process.argv.slice(2));

  console.log(`
  Console with test logins  http://localhost:${ports.standIns}
  Browser preview           http://localhost:${ports.preview}
  API                       http://${options.publicHost}:${ports.api}
  Development build         http://${options.publicHost}:${METRO_PORT}

  Ctrl-C stops everything.
`);
  await runCommands(environment, [
    ...listServerCommands(options, '--reload'),
    {
      name: 'phone',
      command: `expo start dev/app --dev-client --scheme sadyba --port ${METRO_PORT}`,
    },
    { name: 'preview', command: `expo start dev/preview --localhost --port ${ports.preview}` },
  ]);
}

startDevelopment().catch(exitWithError);
