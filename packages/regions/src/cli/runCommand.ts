import path from 'node:path';
import { RegionError } from '../regionError';

const DEFAULT_REGION_DIRECTORY = 'regions';

export function getRegionDirectory(): string {
  return path.resolve(process.env.REGION_DIRECTORY || DEFAULT_REGION_DIRECTORY);
}

/** Errors of system calls name the call and the path, as in "EACCES: permission denied, mkdir". */
function isSystemError(error: unknown): error is Error {
  return error instanceof Error && 'syscall' in error;
}

/** Runs `command`. An expected failure prints one message and sets exit code 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof RegionError || isSystemError(error))) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
