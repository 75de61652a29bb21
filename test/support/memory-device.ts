import type { KeptFiles, KeyValueStorage } from '@/offline/ports';

/** A phone's storage and documents folder, which outlive the app that uses them. */
export class MemoryDevice {
  readonly values = new Map<string, string>();
  readonly documents = new Map<string, Uint8Array>();
  full = false;

  readonly storage: KeyValueStorage = {
    getAllKeys: async () => [...this.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]),
    multiSet: async (pairs) => {
      this.checkRoom();
      for (const [key, value] of pairs) this.values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => this.values.delete(key)),
  };

  /** `copyIn` takes a base64 `data:` address. */
  readonly files: KeptFiles = {
    copyIn: (name, uri) => this.files.write(name, Buffer.from(uri.split(',')[1], 'base64')),
    write: async (name, bytes) => {
      this.checkRoom();
      this.documents.set(name, bytes);
    },
    read: async (name) => this.documents.get(name) ?? null,
    uriOf: async (name) => (this.documents.has(name) ? `file:///documents/${name}` : null),
    remove: async (name) => void this.documents.delete(name),
  };

  private checkRoom(): void {
    if (this.full) throw new Error('The disk is full');
  }
}
