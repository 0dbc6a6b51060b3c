import type { Saving } from './types';

/** Long enough for any browser to have started the download. */
const KEPT_MS = 60_000;

export const saving: Saving = {
  saveFile: async (download, href) => Object.assign(document.createElement('a'), { download, href }).click(),
  saveDownload: (name, url) => saving.saveFile(name, url),
  async saveCsv(name, bytes) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    setTimeout(() => URL.revokeObjectURL(uri), KEPT_MS);
    await saving.saveFile(name, uri);
  },
};
