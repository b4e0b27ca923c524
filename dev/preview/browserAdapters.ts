import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { BundledRegionAdapter, FilePickerAdapter } from '../../mobile/src/types/adapters';

export function loadWasmSqlJs() {
  return initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
}

/** A message arrives as a new task without the 4 ms clamp of nested timeouts. */
export function waitForMessageTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createFetchedRegion(archiveUrl: string): BundledRegionAdapter {
  return {
    getArchiveHash: async () => archiveUrl.split('/').at(-1)!,
    readArchive: async () => new Uint8Array(await (await fetch(archiveUrl)).arrayBuffer()),
  };
}

export const browserFilePicker: FilePickerAdapter = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files!;
        const readBytes = async () => new Uint8Array(await file.arrayBuffer());
        resolve({ name: file.name, sizeBytes: file.size, readBytes });
      };
      input.click();
    }),
};
