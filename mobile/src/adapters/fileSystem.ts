import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystemAdapter } from '../types/adapters';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

/** `exists` is false for an entry of the other type, so both have to be tried. */
function findEntry(path: string): File | Directory | undefined {
  return [getFile(path), getDirectory(path)].find((entry) => entry.exists);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const fileSystemAdapter: FileSystemAdapter = {
  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  async writeBytes(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },
  exists: async (path) => findEntry(path) !== undefined,
  async move(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    createParentDirectory(destination);
    await getFile(sourcePath).move(destination, { overwrite: true });
  },
  remove: async (path) => findEntry(path)?.delete(),
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  getAbsolutePath: (path) => decodeURIComponent(new URL(getFile(path).uri).pathname),
};
