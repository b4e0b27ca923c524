import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';
import type { SharingAdapter } from '../types/adapters';

export const sharingAdapter: SharingAdapter = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async composeSms(phoneNumbers, message) {
    await sendSMSAsync(phoneNumbers, message);
  },
};
