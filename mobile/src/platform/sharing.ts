import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports';

const A4_POINTS = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

/** The file holds a family's data, so it does not outlive the share sheet. */
const shareOnce = (file: File, UTI: string) => shareAsync(file.uri, { UTI }).finally(() => file.delete());

export const sharing: Sharing = {
  async text(message) {
    await Share.share({ message });
  },

  async json(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareOnce(file, 'public.json');
  },

  async page(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    // expo-print names its file with a UUID, which is what the doctor would receive.
    const file = new File(uri);
    await file.move(new File(Paths.cache, fileName), { overwrite: true });
    await shareOnce(file, 'com.adobe.pdf');
  },
};
