import type { Saving } from './types';

/** Long enough for any browser to have started the download. */
const KEPT_MS = 60_000;

export const saving: Saving = {
  saveFile: async (download, href) => Object.assign(document.createElement('a'), { download, href }).click(),
  saveDownload: (name, url) => saving.saveFile(name, url),
  async saveBytes(name, bytes, type) {
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    setTimeout(() => URL.revokeObjectURL(uri), KEPT_MS);
    await saving.saveFile(name, uri);
  },
};
