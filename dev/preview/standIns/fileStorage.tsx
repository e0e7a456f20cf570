/** A stand-in for the documents directory, in the browser's origin private file system. */
import { Card } from '@planeside/mobile/src/components/ui/Card';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import type { FileDirectory, FileStorage } from '@planeside/mobile/src/platform/fileStorage';
import { Image } from 'react-native';
import { getDeviceSetting } from './storage';
import { setSystemSheet } from './systemSheet';

function mapNotFoundToNull(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/**
 * `device.documents` names the documents directory, which iOS moves on an update. With `device.disk` set
 * to `full`, a write fails and leaves an empty file.
 */
function openDirectory(directoryName: string): FileDirectory {
  const uriByFileVersion = new Map<string, string>();

  async function getDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    const documentsName = getDeviceSetting('documents') ?? 'documents';
    const documents = await root.getDirectoryHandle(documentsName, { create: true });
    return documents.getDirectoryHandle(directoryName, { create: true });
  }

  async function getFile(name: string): Promise<File> {
    const handle = await (await getDirectory()).getFileHandle(name);
    return handle.getFile();
  }

  /** Like a path on a phone, the URI stays the same for as long as the file does. */
  function getUri(file: File): string {
    const fileVersion = `${file.name}:${file.lastModified}`;
    const uri = uriByFileVersion.get(fileVersion) ?? URL.createObjectURL(file);
    uriByFileVersion.set(fileVersion, uri);
    return uri;
  }

  return {
    async listNames() {
      const names: string[] = [];
      for await (const name of (await getDirectory()).keys()) names.push(name);
      return names;
    },
    async findFile(name) {
      const file = await getFile(name).catch(mapNotFoundToNull);
      return file && { uri: getUri(file), byteCount: file.size };
    },
    readFile: async (name) => new Uint8Array(await (await getFile(name)).arrayBuffer()),
    async writeFile(name, bytes) {
      const handle = await (await getDirectory()).getFileHandle(name, { create: true });
      if (getDeviceSetting('disk') === 'full') throw new Error('no space left on device');
      await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
    },
    async deleteFile(name) {
      await (await getDirectory()).removeEntry(name).catch(mapNotFoundToNull);
    },
    async shareFile(name, copy) {
      const uri = getUri(await getFile(name));
      const content = (
        <Card>
          <Image aria-hidden source={{ uri }} resizeMode="contain" style={{ height: 220 }} />
          <Text variant="bodyStrong" align="center">
            {copy.name}
          </Text>
        </Card>
      );
      setSystemSheet({ title: 'Share', content });
    },
  };
}

export const fileStorage: FileStorage = {
  openDirectory,
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};
