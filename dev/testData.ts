import { existsSync } from 'node:fs';
import path from 'node:path';

/** Resolves `relativePath` under TEST_DATA_DIRECTORY, and throws if it does not exist. */
export function getTestDataPath(relativePath: string): string {
  const directory = process.env.TEST_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      'TEST_DATA_DIRECTORY is not set; docs/development.md lists the files it holds.',
    );
  }
  const filePath = path.resolve(directory, relativePath);
  if (!existsSync(filePath)) {
    throw new Error(`TEST_DATA_DIRECTORY=${directory} does not contain ${relativePath}.`);
  }
  return filePath;
}
