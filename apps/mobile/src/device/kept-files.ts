import { File, Paths } from 'expo-file-system';
import type { KeptFiles } from '@/offline/ports';

// Looked up each time, since iOS moves the documents folder when the app is updated.
function fileNamed(name: string): File {
  return new File(Paths.document, name);
}

function existing(name: string): File | null {
  const file = fileNamed(name);
  return file.exists ? file : null;
}

export const keptFiles: KeptFiles = {
  copyIn: async (name, sourceUri) => new File(sourceUri).copy(fileNamed(name)),
  async write(name, bytes) {
    const file = fileNamed(name);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  read: async (name) => existing(name)?.bytes() ?? null,
  uriOf: async (name) => existing(name)?.uri ?? null,
  remove: async (name) => existing(name)?.delete(),
};
