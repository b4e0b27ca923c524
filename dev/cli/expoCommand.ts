import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo CLI needs no account, sends no telemetry and leaves tsconfig.json alone.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

function getProcessOptions(projectDirectory: string, environment: Record<string, string>) {
  return { cwd: projectDirectory, env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment } };
}

/** Runs an Expo CLI command to its end. A failure's message includes the command's stderr. */
export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const options = getProcessOptions(projectDirectory, { NODE_ENV: 'production' });
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], options);
}

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string>,
) {
  const options = getProcessOptions(projectDirectory, environment);
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], { ...options, stdio: 'inherit' });
}
