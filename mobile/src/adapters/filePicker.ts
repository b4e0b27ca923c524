import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePickerAdapter } from '../types/adapters';

export const filePickerAdapter: FilePickerAdapter = {
  async pickFile() {
    // Providers give GPX files various MIME types, so a filter would hide some of them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
