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

  async page(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    await shareOnce(new File(uri), 'com.adobe.pdf');
  },
};
