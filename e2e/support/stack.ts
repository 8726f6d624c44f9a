import { getPorts, type StackOptions } from '../../dev/stack';

const basePort = Number(process.env.E2E_BASE_PORT ?? 8500);
const ports = getPorts(basePort);

/** Names a database of its own on the server of DATABASE_URL, since the tests reset it. */
function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///postgres');
  url.pathname = `/sadyba_e2e_${basePort}`;
  return url.toString();
}

export const E2E_STACK: StackOptions = {
  name: `e2e-${basePort}`,
  databaseUrl: buildDatabaseUrl(),
  basePort,
  publicHost: '127.0.0.1',
  bindHost: '127.0.0.1',
};

export const API_URL = `http://127.0.0.1:${ports.api}`;
export const STAND_IN_URL = `http://127.0.0.1:${ports.standIns}`;
export const PREVIEW_URL = `http://localhost:${ports.preview}`;
