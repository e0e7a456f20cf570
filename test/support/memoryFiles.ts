/** The app's `FileStorage`, in memory, with a disk that a test can fill or move. */
import { createHash } from 'node:crypto';

export function createMemoryFileStorage() {
  const disk = { files: new Map(), documentsPath: '/documents', isFull: false, sharedNames: [] };

  const directory = {
    listNames: async () => [...disk.files.keys()],
    async findFile(name) {
      const bytes = disk.files.get(name);
      return bytes ? { uri: `file://${disk.documentsPath}/${name}`, byteCount: bytes.length } : null;
    },
    readFile: async (name) => disk.files.get(name),
    async writeFile(name, bytes) {
      disk.files.set(name, disk.isFull ? bytes.slice(0, 1) : bytes);
      if (disk.isFull) throw new Error('no space left on device');
    },
    deleteFile: async (name) => disk.files.delete(name),
    shareFile: async (_name, copy) => disk.sharedNames.push(copy.name),
  };

  return {
    disk,
    openDirectory: () => directory,
    computeSha256: async (bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
  };
}
