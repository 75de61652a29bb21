import type { Api } from '@roundbook/contract';

/** The part of AsyncStorage that offline work uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Files that outlive a restart, known by a relative name. */
export interface KeptFiles {
  copyIn(name: string, sourceUri: string): Promise<void>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}

export interface DeviceClock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export interface OfflinePorts {
  api: Api;
  storage: KeyValueStorage;
  files: KeptFiles;
  clock: DeviceClock;
  newId(): string;
}
