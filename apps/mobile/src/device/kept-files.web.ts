import { createStore, del, get, set } from 'idb-keyval';
import type { KeptFiles } from '@/offline/ports';

const store = createStore('roundbook-files', 'files');
const objectUrls = new Map<string, string>();

export const keptFiles: KeptFiles = {
  async copyIn(name, sourceUri) {
    // Asks the browser not to clear unsent work when the disk runs low.
    void navigator.storage?.persist();
    const source = await fetch(sourceUri);
    await keptFiles.write(name, new Uint8Array(await source.arrayBuffer()));
  },
  write: (name, bytes) => set(name, bytes, store),
  read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  async uriOf(name) {
    const bytes = !objectUrls.has(name) && (await get<Uint8Array<ArrayBuffer>>(name, store));
    if (bytes) objectUrls.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
    return objectUrls.get(name) ?? null;
  },
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
