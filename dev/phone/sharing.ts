import type { Sharing } from '@daily-play/mobile/src/ports';
import { ask } from './sheet';

const urlOf = (text: string, type: string) => URL.createObjectURL(new Blob([text], { type }));

export const sharing: Sharing = {
  async text(message) {
    if ((await ask(`Stand-in share sheet: ${message}`, ['Copy', 'Close'])) === 'Copy')
      await navigator.clipboard.writeText(message);
  },
  json: async (download, text) =>
    Object.assign(document.createElement('a'), { download, href: urlOf(text, 'application/json') }).click(),
  page: async (_, html) => void window.open(urlOf(html, 'text/html')),
};
