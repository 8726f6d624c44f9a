import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

export const REPOSITORY_ROOT = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const PYTHON = '.venv/bin/python';

export interface StackOptions {
  /** Names the data directory and the Redis keys, so that two stacks never share state. */
  name: string;
  databaseUrl: string;
  /** The API's port. The stand-ins, SMTP, the browser preview and DC-09 take the next four. */
  basePort: number;
  /** The address at which phones reach this computer. */
  publicHost: string;
  /** The interface that the API and the stand-ins listen on. */
  bindHost: string;
}

export function getPorts(basePort: number) {
  return {
    api: basePort,
    standIns: basePort + 1,
    smtp: basePort + 2,
    preview: basePort + 3,
    sia: basePort + 4,
  };
}

export function getDataDirectory(name: string): string {
  return path.join(REPOSITORY_ROOT, '.data', name);
}

export function getDevStackOptions(publicHost: string): StackOptions {
  return {
    name: 'dev',
    databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///sadyba_dev',
    basePort: 8400,
    publicHost,
    bindHost: publicHost === '127.0.0.1' ? publicHost : '0.0.0.0',
  };
}

export function buildEnvironment({
  name,
  databaseUrl,
  basePort,
  publicHost,
  bindHost,
}: StackOptions): NodeJS.ProcessEnv {
  const ports = getPorts(basePort);
  mkdirSync(getDataDirectory(name), { recursive: true });
  return {
    ...process.env,
    PYTHONPATH: [REPOSITORY_ROOT, SERVER_DIRECTORY].join(path.delimiter),
    DATABASE_URL: databaseUrl,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
    REDIS_KEY_PREFIX: `sadyba-${name}`,
    SECRET_KEY: 'development-secret-key-not-for-production',
    PUBLIC_URL: `http://${publicHost}:${ports.api}`,
    UPLOAD_DIRECTORY: path.join(getDataDirectory(name), 'uploads'),
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'Sadyba <no-reply@sadyba.test>',
    PUSH_GATEWAY_URL: `http://127.0.0.1:${ports.standIns}/push-gateway`,
    CORS_ORIGINS: `http://localhost:${ports.preview}`,
    API_PORT: String(ports.api),
    STAND_IN_PORT: String(ports.standIns),
    PREVIEW_PORT: String(ports.preview),
    SIA_PUBLIC_PORT: String(ports.sia),
    PUBLIC_HOST: publicHost,
    BIND_HOST: bindHost,
    EXPO_PUBLIC_DEV_BASE_PORT: String(basePort),
  };
}

/** Runs `python -m <moduleArguments>` in the server's virtualenv and returns what it prints. */
export function runPython(environment: NodeJS.ProcessEnv, ...moduleArguments: string[]): string {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return execFileSync(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
    stdio: ['inherit', 'pipe', 'inherit'],
  });
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    await new Promise((resolve, reject) => {
      const server = createServer().listen(port, '127.0.0.1', () => server.close(resolve));
      server.on('error', () =>
        reject(new Error(`Port ${port} is in use. Stop the program that listens on it.`)),
      );
    });
  }
}

export function listServerCommands(
  options: StackOptions,
  gunicornOptions = '',
): ConcurrentlyCommandInput[] {
  const celery = 'celery --app sadyba.worker --quiet';
  const modules = {
    api: `gunicorn --bind ${options.bindHost}:${options.basePort} --workers 1 --graceful-timeout 1 --log-level warning ${gunicornOptions} sadyba.wsgi:app`,
    worker: `${celery} worker --pool threads --concurrency 8`,
    emergency: `${celery} worker --queues emergency --hostname emergency@%h --pool threads --concurrency 4`,
    beat: `${celery} beat --schedule "${getDataDirectory(options.name)}/beat-schedule"`,
    sia: `flask sia listen --bind ${options.bindHost}:${getPorts(options.basePort).sia}`,
    'stand-ins': 'dev.server',
  };
  return Object.entries(modules).map(([name, module]) => ({
    name,
    command: `${PYTHON} -m ${module}`,
    cwd: SERVER_DIRECTORY,
  }));
}

/** Runs `commands` until one of them exits or the user presses Ctrl-C, then stops them all. */
export async function runCommands(
  environment: NodeJS.ProcessEnv,
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  Object.assign(process.env, environment);
  await concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefix: 'name',
    prefixColors: 'auto',
  }).result;
}

export function exitWithError(error: unknown): never {
  // A child process has already printed its own error.
  if (error instanceof Error && !('status' in error)) {
    console.error(error.message);
  }
  process.exit(1);
}
