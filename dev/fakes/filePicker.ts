import type { FilePickerAdapter } from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

export function createFakeFilePicker() {
  const queuedFiles: { name: string; bytes: Uint8Array }[] = [];

  return {
    /** Sets what the rider picks next. With nothing queued, the rider cancels. */
    queueFile(name: string, bytes: Uint8Array) {
      queuedFiles.push({ name, bytes });
    },
    createAdapter: (process: AppProcess): FilePickerAdapter => ({
      pickFile: process.guardAsync(() => {
        const file = queuedFiles.shift();
        if (!file) return null;
        return { name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes };
      }),
    }),
  };
}
