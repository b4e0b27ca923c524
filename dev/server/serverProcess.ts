import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { findFreePort } from './freePort';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
/** Inside the workspace, where its dependencies resolve; git and ESLint ignore any dist/. */
const BUILD_PARENT_DIRECTORY = path.join(REPOSITORY_ROOT, 'server/.cache/dist');
const START_POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Null if a signal ended the process. */
  exitCode: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Makes a production build in a new directory, which the caller removes. */
export async function buildServer(): Promise<string> {
  await mkdir(BUILD_PARENT_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(BUILD_PARENT_DIRECTORY, 'build-'));
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/build.ts', buildDirectory],
    { cwd: REPOSITORY_ROOT },
  );
  return buildDirectory;
}

/** Runs the build with `environment` as its only variables, apart from a free port and defaults. */
export async function spawnServer(
  buildDirectory: string,
  environment: Partial<NodeJS.ProcessEnv>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [path.join(buildDirectory, 'main.js')], {
    env: {
      NODE_ENV: 'production',
      PORT: String(port),
      PUBLIC_URL: url,
      MAIL_FROM: 'alarm@hoofway.test',
      ...environment,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return {
    url,
    child,
    exitCode,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Like `spawnServer`, but resolves once `/health` answers. */
export async function startServerProcess(
  buildDirectory: string,
  environment: Partial<NodeJS.ProcessEnv>,
): Promise<ServerProcess> {
  const server = await spawnServer(buildDirectory, environment);
  while (server.child.exitCode === null && server.child.signalCode === null) {
    const response = await fetch(`${server.url}/health`).catch(() => null);
    if (response?.ok) return server;
    await sleep(START_POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited during startup:\n${server.getOutput()}`);
}
