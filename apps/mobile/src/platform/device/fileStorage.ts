/** The documents directory, through expo-file-system. */
/* eslint-disable @typescript-eslint/require-await -- `async` turns the library's synchronous throws into rejections */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDirectory, FileStorage } from '../fileStorage';

function openDirectory(directoryName: string): FileDirectory {
  const getDirectory = () => new Directory(Paths.document, directoryName);
  const getFile = (name: string) => new File(getDirectory(), name);

  return {
    async listNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async findFile(name) {
      const file = getFile(name);
      return file.exists ? { uri: file.uri, byteCount: file.size } : null;
    },
    readFile: async (name) => getFile(name).bytes(),
    async writeFile(name, bytes) {
      getDirectory().create({ idempotent: true });
      getFile(name).write(bytes);
    },
    async deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    async shareFile(name, copy) {
      // The receiving app may read the copy after `shareAsync` resolves, so the next share deletes it.
      const shareDirectory = new Directory(Paths.cache, 'share');
      if (shareDirectory.exists) shareDirectory.delete();
      shareDirectory.create();
      const sharedFile = new File(shareDirectory, copy.name);
      await getFile(name).copy(sharedFile);
      await shareAsync(sharedFile.uri, { mimeType: copy.mimeType });
    },
  };
}

export const fileStorage: FileStorage = {
  openDirectory,
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
