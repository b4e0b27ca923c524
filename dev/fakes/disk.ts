import type { Database } from 'sql.js';
import type {
  DeviceAdapters,
  FileSystemAdapter,
  KeyValueStorage,
  SqlDatabase,
  SqlValue,
} from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';
import { exportDatabase, isInTransaction, queryRows, type LoadSqlJs } from './sqlite';

export type StoreName = 'storage' | 'secureStorage' | 'sqlite' | 'fileSystem';

/** Everything that survives the app's process. */
export interface StoredData {
  storage: Record<string, string>;
  secureStorage: Record<string, string>;
  /** Database files by name. */
  sqlite: Record<string, Uint8Array>;
  /** File contents by path. */
  fileSystem: Record<string, Uint8Array>;
}

export interface DiskAccess {
  store: StoreName;
  type: 'read' | 'write';
  /** The key, the path or the SQL text. */
  subject: string;
  /** Length of the written value or SQL parameters; 0 for a read. */
  byteCount: number;
}

/** Runs before an access. It may throw (the access fails), wait, or kill the app. */
export type DiskInterceptor = (access: DiskAccess) => void | Promise<void>;

type RunAccess = <Result>(
  access: Omit<DiskAccess, 'store'>,
  operation: () => Result | Promise<Result>,
) => Promise<Result>;

const describeRead = (subject: string) => ({ type: 'read' as const, subject, byteCount: 0 });
const describeWrite = (subject: string, byteCount = 0) => ({
  type: 'write' as const,
  subject,
  byteCount,
});

function createKeyValueStorage(items: Map<string, string>, runAccess: RunAccess): KeyValueStorage {
  return {
    getItem: (key) => runAccess(describeRead(key), () => items.get(key) ?? null),
    setItem: (key, value) =>
      runAccess(describeWrite(key, value.length), () => void items.set(key, value)),
    removeItem: (key) => runAccess(describeWrite(key), () => void items.delete(key)),
  };
}

function createFileSystem(files: Map<string, Uint8Array>, runAccess: RunAccess): FileSystemAdapter {
  const listTree = (root: string) =>
    [...files.keys()].filter((path) => path === root || path.startsWith(`${root}/`));
  const removeTree = (root: string) => listTree(root).forEach((path) => files.delete(path));

  function moveTree(sourcePath: string, destinationPath: string) {
    const paths = listTree(sourcePath);
    if (paths.length === 0) throw new Error(`sourcePath "${sourcePath}" does not exist.`);
    removeTree(destinationPath);
    for (const path of paths) {
      files.set(destinationPath + path.slice(sourcePath.length), files.get(path)!);
      files.delete(path);
    }
  }

  function listEntryNames(directory: string) {
    const names = listTree(directory).map((path) => path.slice(directory.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  return {
    readBytes: (path) => runAccess(describeRead(path), () => files.get(path)?.slice() ?? null),
    writeBytes: (path, bytes) =>
      runAccess(
        describeWrite(path, bytes.length),
        () => void files.set(path, new Uint8Array(bytes)),
      ),
    exists: (path) =>
      runAccess(describeRead(path), () => files.has(path) || listTree(path).length > 0),
    move: (sourcePath, destinationPath) =>
      runAccess(describeWrite(destinationPath), () => moveTree(sourcePath, destinationPath)),
    remove: (path) => runAccess(describeWrite(path), () => removeTree(path)),
    listDirectory: (path) => runAccess(describeRead(path), () => listEntryNames(path)),
    getAbsolutePath: (path) => `/documents/${path}`,
  };
}

function createSqlDatabase(database: Database, runAccess: RunAccess): SqlDatabase {
  return {
    execute: (sql) => runAccess(describeWrite(sql), () => void database.exec(sql)),
    run: (sql, parameters) =>
      runAccess(
        describeWrite(sql, parameters.join('').length),
        () => void database.run(sql, parameters),
      ),
    query: <Row>(sql: string, parameters: SqlValue[]) =>
      runAccess(describeRead(sql), () => queryRows<Row>(database, sql, parameters)),
  };
}

export function createFakeDisk(storedData: Partial<StoredData>, loadSqlJs: LoadSqlJs) {
  const storage = new Map(Object.entries(storedData.storage ?? {}));
  const secureStorage = new Map(Object.entries(storedData.secureStorage ?? {}));
  const files = new Map(Object.entries(storedData.fileSystem ?? {}));
  const databases = new Map<string, Database>();
  const interceptors = new Set<DiskInterceptor>();

  async function openDatabase(name: string) {
    const sqlJs = await loadSqlJs();
    const database = databases.get(name) ?? new sqlJs.Database(storedData.sqlite?.[name]);
    databases.set(name, database);
    return database;
  }

  function intercept(interceptor: DiskInterceptor) {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  const failAccesses = (type: DiskAccess['type'], message: string) => (store?: StoreName) =>
    intercept((access) => {
      if (access.type === type && (!store || access.store === store)) throw new Error(message);
    });

  function createAdapters(process: AppProcess): Pick<DeviceAdapters, StoreName> {
    const createRunAccess =
      (store: StoreName): RunAccess =>
      (access, operation) =>
        process.guardAsync(async () => {
          for (const interceptor of interceptors) await interceptor({ ...access, store });
          return process.guardAsync(operation)();
        })();
    const runSqlAccess = createRunAccess('sqlite');

    return {
      storage: createKeyValueStorage(storage, createRunAccess('storage')),
      secureStorage: createKeyValueStorage(secureStorage, createRunAccess('secureStorage')),
      fileSystem: createFileSystem(files, createRunAccess('fileSystem')),
      sqlite: {
        openDatabase: (name) =>
          runSqlAccess(describeRead(name), async () =>
            createSqlDatabase(await openDatabase(name), runSqlAccess),
          ),
      },
    };
  }

  const getOpenTransactions = () => [...databases.values()].filter(isInTransaction);

  return {
    storage,
    secureStorage,
    files,
    /** Each of these three returns a function that removes the fault. */
    intercept,
    failReads: failAccesses('read', 'Input/output error'),
    failWrites: failAccesses('write', 'No space left on device'),
    hasOpenTransaction: () => getOpenTransactions().length > 0,
    rollBackOpenTransactions() {
      getOpenTransactions().forEach((database) => database.exec('ROLLBACK'));
    },
    /** Discards any open transaction; check `hasOpenTransaction` while the app runs. */
    exportStoredData: (): StoredData => ({
      storage: Object.fromEntries(storage),
      secureStorage: Object.fromEntries(secureStorage),
      fileSystem: Object.fromEntries(files),
      sqlite: {
        ...storedData.sqlite,
        ...Object.fromEntries([...databases].map(([name, each]) => [name, exportDatabase(each)])),
      },
    }),
    /** Frees the databases' memory, which sql.js does not garbage-collect. */
    closeDatabases() {
      databases.forEach((database) => database.close());
      databases.clear();
    },
    createAdapters,
  };
}
